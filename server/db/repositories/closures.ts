import type { ClassClosure, Holiday } from '@contract/models/menus';
import type { CalendarDate, DateRange } from '@contract/rules/calendar';

import type { Database } from '../database';

export function listHolidaysInRange(db: Database, { from, to }: DateRange): Holiday[] {
  return db.getRows(
    `SELECT id, name, from_date AS "from", to_date AS "to" FROM holidays
     WHERE to_date >= ? AND from_date <= ? ORDER BY to_date`,
    from,
    to,
  );
}

export function insertHoliday(db: Database, holiday: Holiday): void {
  db.execute('INSERT INTO holidays (id, name, from_date, to_date) VALUES (@id, @name, @from, @to)', holiday);
}

export function deleteHoliday(db: Database, id: string): Holiday | undefined {
  return db.getRow('DELETE FROM holidays WHERE id = ? RETURNING id, name, from_date AS "from", to_date AS "to"', id);
}

export function saveClassClosure(db: Database, date: CalendarDate, closure: ClassClosure): void {
  db.execute('REPLACE INTO class_closures (date, class_name, reason) VALUES (?, @className, @reason)', date, closure);
}

export function deleteClassClosure(db: Database, date: CalendarDate, className: string): void {
  db.execute('DELETE FROM class_closures WHERE date = ? AND class_name = ?', date, className);
}

export function setOptionClosure(db: Database, id: string, reason: string | null): void {
  db.execute('UPDATE dish_options SET closure_reason = ? WHERE id = ?', reason, id);
}
