import type { Input, Output } from '@contract/endpoints';

import type { Actor, Transaction } from '../../context';
import { deleteFreeMealPeriod, insertFreeMealPeriod, listFreeMealPeriods } from '../../db/repositories/freeMeals';
import { createId } from '../../secrets';
import { requireFound, requirePupil } from '../access';
import { logActivity } from '../activityLog';
import { pushToFamily } from '../pushes';

export function grantFreeMeals(
  tx: Transaction,
  actor: Actor,
  { id, from, to }: Input<'grantFreeMeals'>,
): Output<'grantFreeMeals'> {
  const pupil = requirePupil(tx.db, id);
  const period = { id: createId(), from, to };
  insertFreeMealPeriod(tx.db, pupil.id, period);
  logActivity(tx, actor, 'freeMealsGranted', pupil.id, { date: from, endDate: to });
  pushToFamily(tx, pupil.id, 'me');
  return { period };
}

export function revokeFreeMeals(
  tx: Transaction,
  actor: Actor,
  { id, periodId }: Input<'revokeFreeMeals'>,
): Output<'revokeFreeMeals'> {
  const period = requireFound(listFreeMealPeriods(tx.db, id).find((candidate) => candidate.id === periodId));
  deleteFreeMealPeriod(tx.db, period.id);
  logActivity(tx, actor, 'freeMealsRevoked', id, { date: period.from, endDate: period.to });
  pushToFamily(tx, id, 'me');
  return {};
}
