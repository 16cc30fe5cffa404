import { randomUUID } from 'node:crypto';

import type { PaymentStandIn } from '../../../dev/payments/standIn';
import type { Database } from '../../../server/db/database';
import { requireOk } from '../../support/apiClient';
import type { Pupil, User } from '../../support/school';

import type { ServerProcess } from './cluster';
import { createRandom } from './random';
import { payCheckout, sendNotification } from './topUps';

export const OPENING_BALANCE_CENTS = 100_000;

type Dish = { id: string; priceCents: number };
type Menu = Dish[];
type LiveBooking = { id: string; dish: Dish };
/** Updates the expected state only from replies, and can be repeated with the same `idempotencyKey`. */
type Operation = (server: ServerProcess, idempotencyKey: string) => Promise<void>;
type WorkerOptions = { seed: string; pupil: Pupil; manager: User; menus: Menu[]; provider: PaymentStandIn };

/** Sends one pupil's writes, one at a time, and tracks what the acknowledged ones must have stored. */
export function createLoadWorker({ seed, pupil, manager, menus, provider }: WorkerOptions) {
  const random = createRandom(seed);
  const liveBookings = new Map<Menu, LiveBooking>();
  const bookingStatuses = new Map<string, string>();
  const paymentIds = new Set<string>();
  const entryAmounts = [OPENING_BALANCE_CENTS];
  let pending: { operation: Operation; idempotencyKey: string } | null = null;

  function recordBooking(menu: Menu, booking: LiveBooking) {
    liveBookings.set(menu, booking);
    bookingStatuses.set(booking.id, 'booked');
    entryAmounts.push(-booking.dish.priceCents);
  }

  function recordCancellation(menu: Menu, booking: LiveBooking) {
    liveBookings.delete(menu);
    bookingStatuses.set(booking.id, 'cancelled');
    entryAmounts.push(booking.dish.priceCents);
  }

  function planBooking(menu: Menu): Operation {
    const dish = random.drawItem(menu);
    return async (server, key) => {
      const { booking } = await requireOk(server.createClient(pupil).post('/bookings', { dishOptionId: dish.id }, key));
      recordBooking(menu, { id: booking.id, dish });
    };
  }

  function planCancellation(menu: Menu, booking: LiveBooking): Operation {
    return async (server, key) => {
      await requireOk(server.createClient(pupil).post(`/bookings/${booking.id}/cancel`, {}, key));
      recordCancellation(menu, booking);
    };
  }

  function planDishChange(menu: Menu, original: LiveBooking): Operation {
    const dish = random.drawItem(menu.filter((candidate) => candidate !== original.dish));
    return async (server, key) => {
      const path = `/bookings/${original.id}/change`;
      const { booking } = await requireOk(server.createClient(pupil).post(path, { dishOptionId: dish.id }, key));
      recordCancellation(menu, original);
      recordBooking(menu, { id: booking.id, dish });
    };
  }

  function planMealOperation() {
    const menu = random.drawItem(menus);
    const booking = liveBookings.get(menu);
    if (!booking) return planBooking(menu);
    const planOperation = random.drawItem([planCancellation, planDishChange]);
    return planOperation(menu, booking);
  }

  function planSale(): Operation {
    const sale = { cardNumber: pupil.cardNumber, amountCents: random.drawInteger(50, 500) };
    return async (server, key) => {
      await requireOk(server.createClient(manager).post('/till/sales', sale, key));
      entryAmounts.push(-sale.amountCents);
    };
  }

  function planCashDeposit(): Operation {
    const deposit = { kind: 'cash', reason: 'Cash at the office', amountCents: random.drawInteger(50, 500) };
    return async (server, key) => {
      await requireOk(server.createClient(manager).post(`/diners/${pupil.id}/adjustments`, deposit, key));
      entryAmounts.push(deposit.amountCents);
    };
  }

  function planTopUp(): Operation {
    const topUp = { amountCents: random.drawItem([1000, 1500, 2000]), method: random.drawItem(['card', 'payconiq']) };
    return async (server, key) => {
      const { paymentId, checkoutUrl } = await requireOk(server.createClient(pupil).post('/topups', topUp, key));
      paymentIds.add(paymentId);
      await sendNotification(server.url, await payCheckout(provider, checkoutUrl));
      entryAmounts.push(topUp.amountCents);
    };
  }

  /** Half of the operations concern meals. */
  const planners = [planMealOperation, planMealOperation, planMealOperation, planSale, planCashDeposit, planTopUp];

  async function sendPendingOperation(server: ServerProcess) {
    await pending?.operation(server, pending.idempotencyKey);
    pending = null;
  }

  return {
    sendPendingOperation,
    getPendingKey: () => pending?.idempotencyKey,

    sendNextOperation(server: ServerProcess) {
      const planOperation = random.drawItem(planners);
      pending = { operation: planOperation(), idempotencyKey: randomUUID() };
      return sendPendingOperation(server);
    },

    getExpectedState: () => ({
      entryAmounts,
      bookings: [...bookingStatuses].map(([id, status]) => ({ id, status })),
      payments: [...paymentIds].map((id) => ({ id, status: 'succeeded' })),
    }),

    readStoredState: (db: Database) => ({
      entryAmounts: db.getValues(
        'SELECT amount_cents FROM ledger_entries WHERE account_id = ? ORDER BY sequence',
        pupil.id,
      ),
      bookings: db.getRows('SELECT id, status FROM bookings WHERE diner_id = ? ORDER BY sequence', pupil.id),
      payments: db.getRows('SELECT id, status FROM payments WHERE payer_id = ? ORDER BY sequence', pupil.id),
    }),
  };
}

export type LoadWorker = ReturnType<typeof createLoadWorker>;
