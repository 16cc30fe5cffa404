import { markMissedMeals } from './counter';
import { pruneKeys } from './idempotency';
import { sweepPayments } from './payments';
import { fulfilStandingOrder } from './standingOrders';
import type { Model } from './state';

export function applyDueJobs(model: Model) {
  sweepPayments(model);
  markMissedMeals(model);
  // When seats are scarce, the oldest record's standing order comes first.
  for (const person of model.people) {
    fulfilStandingOrder(model, person);
    pruneKeys(model, person);
  }
}
