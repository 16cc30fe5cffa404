import type { Request } from 'express';
import { pino } from 'pino';

import type { Endpoint } from '@contract/endpoint';
import { ENDPOINTS, type EndpointName } from '@contract/endpoints';
import { Refusal } from '@contract/refusals';

import { createSettableClock } from '../../dev/clock';
import { createApp } from '../../server/app';
import type { Actor, Dependencies } from '../../server/context';
import { openDatabase } from '../../server/db/open';
import type { Handler, PublicHandler } from '../../server/routes/handlers';
import { parseInput, readIdempotencyKey } from '../../server/routes/requests';
import { HANDLERS } from '../../server/routes/table';

import { createProviderStandIn } from './provider';

/** `code` is `ok` or a refusal code. The body of a refusal is its details. */
export type Answer = { code: string; body: any };

/** The real schemas, handlers and jobs on an in-memory database, without HTTP and sessions. */
export async function createInProcessServer(now: string) {
  const clock = createSettableClock();
  clock.holdAt(now);
  const db = await openDatabase(':memory:');
  const provider = createProviderStandIn(clock);
  const errorLogs: string[] = [];
  const dependencies: Omit<Dependencies, 'photos' | 'parseImport'> = {
    db,
    clock,
    payments: provider.adapter,
    mail: { sendMail: async () => {} },
    settings: { publicUrl: 'https://forschett.test', paymentMethods: ['card', 'payconiq'], trustedProxies: [] },
    logger: pino({ level: 'error' }, { write: (line) => errorLogs.push(line) }),
  };
  const { services, runDueJobs, stopBackgroundWork } = createApp(dependencies as Dependencies);

  function runHandler(name: EndpointName, { id, role }: Actor, body: object, key?: string) {
    const endpoint: Endpoint = ENDPOINTS[name];
    const request = { body, headers: { 'idempotency-key': key } } as unknown as Request;
    const input = parseInput(endpoint, request);
    if (endpoint.access === 'public') return (HANDLERS[name] as PublicHandler<object, unknown>)(services, input);
    const caller = { id, role, tokenHash: '' };
    const idempotencyKey = readIdempotencyKey(endpoint, request, caller, input);
    return (HANDLERS[name] as Handler<object, unknown>)(services, caller, input, { idempotencyKey });
  }

  return {
    db,
    clock,
    provider,
    services,
    runDueJobs,
    /** For set-up: rejects on a refusal. */
    requireSuccess: async (name: EndpointName, actor: Actor, input: object): Promise<any> =>
      runHandler(name, actor, input),
    async callEndpoint(name: EndpointName, actor: Actor, input: object, key?: string): Promise<Answer> {
      try {
        return { code: 'ok', body: await runHandler(name, actor, input, key) };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { code: error.code, body: error.details };
      }
    },
    /** Jobs and callbacks log their exceptions instead of throwing them. */
    listUnexpectedErrors: () => errorLogs.filter((line) => !line.includes('Injected provider fault')),
    async stopServer() {
      await stopBackgroundWork();
      db.connection.close();
    },
  };
}

export type InProcessServer = Awaited<ReturnType<typeof createInProcessServer>>;
