import type { FreeMealPeriod } from '@contract/models/people';

import type { Database } from '../database';

export function listFreeMealPeriods(db: Database, dinerId: string): FreeMealPeriod[] {
  return db.getRows(
    'SELECT id, from_date AS "from", to_date AS "to" FROM free_meal_periods WHERE diner_id = ? ORDER BY from_date',
    dinerId,
  );
}

export function insertFreeMealPeriod(db: Database, dinerId: string, period: FreeMealPeriod): void {
  db.execute(
    'INSERT INTO free_meal_periods (diner_id, id, from_date, to_date) VALUES (?, @id, @from, @to)',
    dinerId,
    period,
  );
}

export function deleteFreeMealPeriod(db: Database, id: string): void {
  db.execute('DELETE FROM free_meal_periods WHERE id = ?', id);
}
