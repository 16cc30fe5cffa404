import { HOUR_MS, MINUTE_MS } from '@contract/rules/calendar';

import type { Services } from '../context';
import { sendDueMail } from '../mail/delivery';
import { markMissedMeals } from '../operations/bookings/missedMeals';
import { sendBookingReminders } from '../operations/bookings/reminders';
import { fulfilStandingOrders } from '../operations/bookings/standingOrders';
import { refreshTerminalMethods } from '../operations/money/paymentMethods';
import { sweepPayments } from '../operations/money/settlement';
import { runNightlyAudit } from '../operations/office/audit';
import { pruneExpiredRows } from '../operations/office/pruning';

import type { Job } from './scheduler';

/** In this order: missed meals can pause a standing order, whose bookings make a reminder needless. */
async function processMeals(services: Services): Promise<void> {
  await markMissedMeals(services);
  await fulfilStandingOrders(services);
  await sendBookingReminders(services);
}

export const JOBS: Job[] = [
  { name: 'payments', intervalMs: 15_000, run: sweepPayments },
  { name: 'meals', intervalMs: 30_000, run: processMeals },
  { name: 'paymentMethods', intervalMs: 10 * MINUTE_MS, run: refreshTerminalMethods },
  { name: 'audit', intervalMs: 10 * MINUTE_MS, run: runNightlyAudit },
  { name: 'pruning', intervalMs: HOUR_MS, run: pruneExpiredRows },
  { name: 'mail', intervalMs: 1000, run: sendDueMail },
];
