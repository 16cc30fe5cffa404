import type { StandingFailure } from '@contract/endpoints/preferences';
import type { CalendarDate, Instant } from '@contract/rules/calendar';

import type { Database } from '../database';

/** A standing order has the id of its diner. */
export type StandingOrder = {
  id: string;
  weekdays: number[];
  setById: string;
  setAt: Instant;
  pausedAt: Instant | null;
};

function selectOrders(db: Database, condition: string, ...parameters: unknown[]): StandingOrder[] {
  const rows = db.getRows<Omit<StandingOrder, 'weekdays'> & { weekdays: string }>(
    `SELECT diner_id AS id, weekdays, set_by_id AS setById, set_at AS setAt, paused_at AS pausedAt
     FROM standing_orders WHERE ${condition}`,
    ...parameters,
  );
  return rows.map((row) => ({ ...row, weekdays: JSON.parse(row.weekdays) as number[] }));
}

export function findStandingOrder(db: Database, dinerId: string): StandingOrder | undefined {
  return selectOrders(db, 'diner_id = ?', dinerId)[0];
}

export function listActiveStandingOrders(db: Database, afterId: string, limit: number): StandingOrder[] {
  return selectOrders(db, 'diner_id > ? AND paused_at IS NULL ORDER BY diner_id LIMIT ?', afterId, limit);
}

export function saveStandingOrder(db: Database, order: StandingOrder): void {
  db.execute(
    `INSERT INTO standing_orders (diner_id, set_by_id, set_at, paused_at, weekdays)
     VALUES (@id, @setById, @setAt, @pausedAt, ?)
     ON CONFLICT DO UPDATE SET set_by_id = @setById, set_at = @setAt, paused_at = @pausedAt, weekdays = excluded.weekdays`,
    order,
    JSON.stringify(order.weekdays),
  );
}

export function deleteStandingOrder(db: Database, dinerId: string): boolean {
  return db.execute('DELETE FROM standing_orders WHERE diner_id = ?', dinerId) > 0;
}

/** Failures on dates from `from` on that nobody has booked or cancelled since. */
export function listStandingFailures(db: Database, dinerId: string, from: CalendarDate): StandingFailure[] {
  return db.getRows(
    `SELECT date, code FROM standing_failures AS failure
     WHERE diner_id = ? AND date >= ?
       AND NOT EXISTS (SELECT 1 FROM bookings WHERE diner_id = failure.diner_id AND date = failure.date)
     ORDER BY date`,
    dinerId,
    from,
  );
}

export function saveStandingFailure(db: Database, dinerId: string, failure: StandingFailure): void {
  db.execute('REPLACE INTO standing_failures (diner_id, date, code) VALUES (?, @date, @code)', dinerId, failure);
}
