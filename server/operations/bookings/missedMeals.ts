import type { Booking } from '@contract/models/bookings';
import { getLastFinishedServiceDate } from '@contract/rules/schoolTime';
import { CANTEEN_ROLES } from '@contract/vocabulary';

import type { Services, Transaction } from '../../context';
import { listOverdueBookings, saveBookingStatus } from '../../db/repositories/bookings';
import { queueBookingMail } from '../../mail/queue';
import { missedMealMail } from '../../mail/templates/alerts';
import { JOB_BATCH_SIZE, writeInBatches } from '../batches';
import { pushToFamily, pushToRoles } from '../pushes';

import { pauseAfterMissedMeals } from './standingOrders';

export function markMealMissed(tx: Transaction, booking: Booking): void {
  saveBookingStatus(tx.db, { ...booking, status: 'missed', servedAt: null });
  queueBookingMail(tx, booking, missedMealMail, {});
  pauseAfterMissedMeals(tx, booking.dinerId);
  pushToFamily(tx, booking.dinerId, 'bookings');
  pushToRoles(tx, CANTEEN_ROLES, 'counter');
}

export function markMissedMeals(services: Services): Promise<void> {
  return writeInBatches(services, (tx) => {
    const bookings = listOverdueBookings(tx.db, getLastFinishedServiceDate(tx.now), JOB_BATCH_SIZE);
    for (const booking of bookings) markMealMissed(tx, booking);
    return bookings;
  });
}
