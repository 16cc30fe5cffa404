import type { Booking } from '@contract/models/bookings';
import { ALL_DATES, type CalendarDate, type DateRange } from '@contract/rules/calendar';
import { getDeadline } from '@contract/rules/schoolTime';
import type { Allergen, BookingStatus } from '@contract/vocabulary';

import type { Database } from '../database';
import { buildPage, PAGE_LIMIT, type Page } from '../paging';

type BookingRow = Omit<Booking, 'acceptedAllergens' | 'flaggedAllergens' | 'deadline'> & {
  acceptedAllergens: string;
  flaggedAllergens: string;
};

const SELECT_BOOKING = `SELECT bookings.id, booked_by_id AS bookedById,
  (SELECT coalesce(merged_into_id, id) FROM people WHERE id = diner_id) AS dinerId,
  dish_option_id AS dishOptionId, (SELECT name FROM dish_options WHERE id = dish_option_id) AS dishName, date,
  price_cents AS priceCents, reference, status, source, accepted_allergens AS acceptedAllergens,
  flagged_allergens AS flaggedAllergens, cancel_reason AS cancelReason, created_at AS createdAt,
  cancelled_at AS cancelledAt, served_at AS servedAt`;

function parseBookingRow(row: BookingRow): Booking {
  return {
    ...row,
    acceptedAllergens: JSON.parse(row.acceptedAllergens) as Allergen[],
    flaggedAllergens: JSON.parse(row.flaggedAllergens) as Allergen[],
    deadline: getDeadline(row.date),
  };
}

function selectBookings(db: Database, condition: string, ...parameters: unknown[]): Booking[] {
  return db
    .getRows<BookingRow>(`${SELECT_BOOKING} FROM bookings WHERE ${condition}`, ...parameters)
    .map(parseBookingRow);
}

/** Returns false when the reference is already taken. */
export function insertBooking(db: Database, booking: Booking): boolean {
  const rowCount = db.execute(
    `INSERT INTO bookings (id, diner_id, booked_by_id, dish_option_id, date, price_cents, reference, status, source,
       created_at, accepted_allergens)
     VALUES (@id, @dinerId, @bookedById, @dishOptionId, @date, @priceCents, @reference, 'booked', @source,
       @createdAt, ?)
     ON CONFLICT (reference) DO NOTHING`,
    booking,
    JSON.stringify(booking.acceptedAllergens),
  );
  return rowCount === 1;
}

export function saveBookingStatus(db: Database, booking: Booking): void {
  db.execute(
    `UPDATE bookings SET status = @status, cancelled_at = @cancelledAt, cancel_reason = @cancelReason,
       served_at = @servedAt
     WHERE id = @id`,
    booking,
  );
}

export function saveBookingAllergens(db: Database, booking: Booking): void {
  db.execute(
    'UPDATE bookings SET accepted_allergens = ?, flagged_allergens = ? WHERE id = ?',
    JSON.stringify(booking.acceptedAllergens),
    JSON.stringify(booking.flaggedAllergens),
    booking.id,
  );
}

export function findBooking(db: Database, id: string): Booking | undefined {
  return selectBookings(db, 'id = ?', id)[0];
}

export function findBookingByReference(db: Database, reference: string): Booking | undefined {
  return selectBookings(db, 'reference = ?', reference)[0];
}

export function findLiveBooking(db: Database, dinerId: string, date: CalendarDate): Booking | undefined {
  return selectBookings(db, `date = ? AND diner_id = ? AND status <> 'cancelled'`, date, dinerId)[0];
}

/** Cancelled bookings count. */
export function hasAnyBooking(db: Database, dinerId: string, date: CalendarDate): boolean {
  return db.getValue('SELECT 1 FROM bookings WHERE diner_id = ? AND date = ?', dinerId, date) === 1;
}

/** Earliest first. */
export function listLiveBookingsFrom(db: Database, dinerId: string, from: CalendarDate): Booking[] {
  return selectBookings(db, `diner_id = ? AND date >= ? AND status <> 'cancelled' ORDER BY date`, dinerId, from);
}

export function listDishBookings(db: Database, date: CalendarDate, dishOptionId: string): Booking[] {
  return selectBookings(db, `date = ? AND status <> 'cancelled' AND dish_option_id = ?`, date, dishOptionId);
}

/** Leaves out erased diners, who have no account left that a refund could be paid out from. */
export function listUnservedBookings(db: Database, { from, to }: DateRange): Booking[] {
  return selectBookings(
    db,
    `date BETWEEN ? AND ? AND status <> 'cancelled' AND status <> 'served'
       AND (SELECT closed_at FROM people WHERE id = diner_id) IS NULL`,
    from,
    to,
  );
}

/** Oldest first. */
export function listOverdueBookings(db: Database, lastDate: CalendarDate, limit: number): Booking[] {
  return selectBookings(db, `status = 'booked' AND date <= ? ORDER BY date LIMIT ?`, lastDate, limit);
}

/** Statuses of the diner's latest meals that were served or missed, newest first. */
export function listRecentOutcomes(db: Database, dinerId: string, after: CalendarDate, limit: number): BookingStatus[] {
  return db.getValues(
    `SELECT status FROM bookings WHERE diner_id = ? AND date > ? AND status IN ('served', 'missed')
     ORDER BY date DESC LIMIT ?`,
    dinerId,
    after,
    limit,
  );
}

export type HistoryFilter = { status?: BookingStatus; range?: DateRange; cursor?: string | null };

/** Takes one page from each record's index and merges them, so the cost is independent of history. */
export function listBookingHistory(
  db: Database,
  dinerIds: string[],
  { status, range, cursor }: HistoryFilter,
): Page<Booking> {
  const rows = db.getRows<BookingRow>(
    `${SELECT_BOOKING} FROM json_each(@dinerIds) AS diner
     JOIN bookings ON bookings.sequence IN (
       SELECT sequence FROM bookings
       WHERE diner_id = diner.value AND (@status IS NULL OR status = @status)
         AND date BETWEEN @from AND coalesce((SELECT date FROM bookings WHERE id = @cursor), @to)
         AND (@cursor IS NULL OR (date, sequence) < (SELECT date, sequence FROM bookings WHERE id = @cursor))
       ORDER BY date DESC, sequence DESC ${PAGE_LIMIT})
     ORDER BY date DESC, sequence DESC ${PAGE_LIMIT}`,
    { dinerIds: JSON.stringify(dinerIds), status: status ?? null, cursor: cursor ?? null, ...(range ?? ALL_DATES) },
  );
  return buildPage(rows.map(parseBookingRow));
}
