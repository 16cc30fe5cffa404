import type { Input, Output } from '@contract/endpoints';

import { getOrderId } from '../../adapters/paymentProvider';
import type { Actor, Services, Transaction } from '../../context';
import { findJobResult } from '../../db/repositories/jobResults';
import { deleteFailingMail, listMailProblems, rescheduleFailingMail } from '../../db/repositories/outbox';
import { findPayment, listPaymentProblems, savePaymentState } from '../../db/repositories/payments';
import { countClosureRequests } from '../../db/repositories/people';
import { requireFound } from '../access';
import { logActivity } from '../activityLog';
import { settlePayment } from '../money/settlement';

export async function getHealth({ db }: Services): Promise<Output<'getHealth'>> {
  // Any table read throws if the database is unusable.
  countClosureRequests(db);
  return { status: 'ok' };
}

export function getOfficeStatus({ db, failingJobs }: Services): Output<'getOfficeStatus'> {
  return {
    paymentProblems: listPaymentProblems(db).map((problem) => ({ ...problem, orderId: getOrderId(problem.id) })),
    mailProblems: listMailProblems(db),
    audit: findJobResult(db, 'audit') ?? null,
    failingJobs: [...failingJobs],
    closureRequestCount: countClosureRequests(db),
  };
}

export async function recheckPayment(
  services: Services,
  _actor: Actor,
  { id }: Input<'recheckPayment'>,
): Promise<Output<'recheckPayment'>> {
  await settlePayment(services, id);
  return {};
}

export function dismissPaymentProblem(
  tx: Transaction,
  actor: Actor,
  { id }: Input<'dismissPaymentProblem'>,
): Output<'dismissPaymentProblem'> {
  const payment = requireFound(findPayment(tx.db, id));
  if (payment.problem === null) return {};

  // No further check is scheduled: the manager may have credited the money by hand.
  const status = payment.status === 'pending' ? 'expired' : payment.status;
  savePaymentState(tx.db, { ...payment, status, problem: null, nextCheckAt: null, dismissedAt: tx.now });
  logActivity(tx, actor, 'paymentDismissed', payment.accountId, { amountCents: payment.amountCents });
  return {};
}

export function resolveMailProblem(
  { db, now }: Transaction,
  _actor: Actor,
  { recipient, action }: Input<'resolveMailProblem'>,
): Output<'resolveMailProblem'> {
  if (action === 'retry') rescheduleFailingMail(db, recipient, now);
  else deleteFailingMail(db, recipient);
  return {};
}
