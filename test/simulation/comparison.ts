import type { Context } from './context';
import { countSeatsTaken } from './model/bookings';
import { isDiner } from './model/state';

/** Describes the first field of `expected` that `actual` does not match. Jest's matchers are too slow for this. */
function findDifference(actual: any, expected: any): string | undefined {
  if (actual === expected) return undefined;
  if (!actual || !expected || typeof actual !== 'object' || typeof expected !== 'object')
    return `: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`;
  if (actual.length !== expected.length) return `.length: expected ${expected.length}, received ${actual.length}`;
  for (const key in expected) {
    const difference = findDifference(actual[key], expected[key]);
    if (difference) return `.${key}${difference}`;
  }
  return undefined;
}

export function assertMatch(label: string, actual: unknown, expected: unknown) {
  const difference = findDifference(actual, expected);
  if (difference) throw new Error(`${label}${difference}`);
}

/** Reads the database, because no answer lists the bookings that a standing order makes. */
export function copyBookingIds({ model, server }: Context) {
  const knownCount = model.bookings.findLastIndex((booking) => booking.id !== '') + 1;
  const newBookings = model.bookings.slice(knownCount);
  if (newBookings.length === 0) return;
  const rows = server.db.getRows('SELECT id, reference FROM bookings WHERE sequence > ? ORDER BY sequence', knownCount);
  assertMatch('new booking count', rows.length, newBookings.length);
  for (const [index, booking] of newBookings.entries()) Object.assign(booking, rows[index]);
}

/** Compares every account, dish, booking, payment and standing order with the model. */
export function assertSameState({ model, server }: Context) {
  const { db, provider } = server;
  assertMatch('logged error', server.listUnexpectedErrors()[0], undefined);
  assertMatch(
    'accounts',
    db.getRows('SELECT id, balance_cents AS balanceCents, revision AS entryCount FROM accounts ORDER BY id'),
    model.people.filter(isDiner).map(({ id, balanceCents, entryCount }) => ({ id, balanceCents, entryCount })),
  );
  assertMatch(
    'dishes',
    db.getRows('SELECT id, booked_count AS seats FROM dish_options WHERE deleted_at IS NULL ORDER BY date, position'),
    [...model.daysByDate.values()]
      .sort((first, second) => first.date.localeCompare(second.date))
      .flatMap((day) => day.dishes.map((dish) => ({ id: dish.id, seats: countSeatsTaken(dish) }))),
  );
  assertMatch(
    'bookings',
    db.getValues(
      `SELECT concat_ws(' ', status, price_cents, dish_option_id, coalesce(merged_into_id, diner_id), booked_by_id)
       FROM bookings JOIN people ON people.id = diner_id ORDER BY sequence`,
    ),
    model.bookings.map(
      ({ status, priceCents, dish, diner, bookedBy }) =>
        `${status} ${priceCents} ${dish.id} ${diner.id} ${bookedBy.id}`,
    ),
  );
  assertMatch(
    'payments',
    db.getValues('SELECT status FROM payments ORDER BY sequence'),
    model.payments.map((payment) => payment.status),
  );
  assertMatch(
    'checkouts',
    model.payments.map((payment) => provider.getCheckout(payment.id).state),
    model.payments.map((payment) => payment.checkoutState),
  );
  assertMatch(
    'standingOrders',
    db.getRows('SELECT diner_id AS id, paused_at IS NOT NULL AS isPaused FROM standing_orders ORDER BY diner_id'),
    model.people.flatMap(({ id, standingOrder }) =>
      standingOrder ? { id, isPaused: Number(standingOrder.isPaused) } : [],
    ),
  );
}

/** A cheap check after each job run, where a status that changes 1 ms early or late would otherwise go unseen. */
export function assertSameOpenCounts({ model, server: { db } }: Context) {
  assertMatch(
    'pending payment count',
    db.getValue(`SELECT count(*) FROM payments WHERE status = 'pending'`),
    model.payments.filter(({ status }) => status === 'pending').length,
  );
  assertMatch(
    'uncollected booking count',
    db.getValue(`SELECT count(*) FROM bookings WHERE status = 'booked'`),
    model.bookings.filter(({ status }) => status === 'booked').length,
  );
}
