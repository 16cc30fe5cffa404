import { addToBalance, describeBalance, PredictedRefusal, requireAccess, type Model, type Person } from './state';

export function adjustBalance(model: Model, actor: Person, diner: Person, kind: string, requestedCents: number) {
  requireAccess(actor, diner);
  const amountCents = kind === 'chargeback' ? Math.max(requestedCents, -diner.balanceCents) : requestedCents;
  const shortfallCents = amountCents - requestedCents;
  addToBalance(diner, amountCents);
  if (shortfallCents > 0) model.recordEvent('chargeback shortfall');
  return { transaction: { kind, amountCents, shortfallCents }, ...describeBalance(diner) };
}

export function transferBalance(actor: Person, sender: Person, recipient: Person, amountCents: number) {
  requireAccess(actor, sender);
  const sharesGuardian = sender.guardians.some((guardian) => recipient.guardians.includes(guardian));
  if (sender === recipient || !sharesGuardian) throw new PredictedRefusal('not_siblings');
  addToBalance(sender, -amountCents);
  addToBalance(recipient, amountCents);
  return { transaction: { amountCents: -amountCents }, ...describeBalance(sender) };
}
