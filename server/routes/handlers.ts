import type { ENDPOINTS, EndpointName, Input, Output } from '@contract/endpoints';

import type { Caller, FileResult, Reader, RequestExtras, Services, Transaction } from '../context';
import { runOnce } from '../operations/idempotency';

type Result<Name extends EndpointName> = (typeof ENDPOINTS)[Name]['output'] extends string ? FileResult : Output<Name>;

export type PublicHandler<In, Out> = (services: Services, input: In) => Promise<Out>;
export type Handler<In, Out> = (
  services: Services,
  caller: Caller,
  input: In,
  extras: RequestExtras,
) => Out | Promise<Out>;

/** One handler per endpoint: a missing or mistyped one does not compile. */
export type HandlerTable = {
  [Name in EndpointName]: (typeof ENDPOINTS)[Name]['access'] extends 'public'
    ? PublicHandler<Input<Name>, Result<Name>>
    : Handler<Input<Name>, Result<Name>>;
};

export function wrapRead<In, Out>(operation: (reader: Reader, caller: Caller, input: In) => Out): Handler<In, Out> {
  return ({ db, clock, settings }, caller, input) => operation({ db, settings, now: clock.getNow() }, caller, input);
}

/** Runs the operation in one transaction, at most once per idempotency key. */
export function wrapWrite<In, Out>(operation: (tx: Transaction, caller: Caller, input: In) => Out): Handler<In, Out> {
  return (services, caller, input, { idempotencyKey }) =>
    services.runWrite((tx) => runOnce(tx, idempotencyKey, () => operation(tx, caller, input)));
}
