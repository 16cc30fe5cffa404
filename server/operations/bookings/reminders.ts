import { addDays, getWeekStart } from '@contract/rules/calendar';
import { getSchoolDate, getSchoolInstant } from '@contract/rules/schoolTime';

import type { Services } from '../../context';
import { listUncheckedDiners, saveBookingReminder } from '../../db/repositories/alerts';
import { listLiveBookingsFrom } from '../../db/repositories/bookings';
import { queueFamilyMail } from '../../mail/queue';
import { nothingBookedMail } from '../../mail/templates/alerts';
import { JOB_BATCH_SIZE, writeInBatches } from '../batches';

import { listOpenDays, readWindowMenus } from './openDays';

/** Friday is the first day on which all of the next week can be booked. */
const FRIDAY_REMINDER_TIME = '15:00';
/** A diner "usually eats" with at least MIN_RECENT_MEALS in the RECENT_DAYS before that week. */
const RECENT_DAYS = 28;
const MIN_RECENT_MEALS = 2;

/** From Friday afternoon to Sunday, mails once those who usually eat and have nothing booked for next week. */
export async function sendBookingReminders(services: Services): Promise<void> {
  const now = services.clock.getNow();
  const nextWeekStart = addDays(getWeekStart(getSchoolDate(now)), 7);
  if (now < getSchoolInstant(addDays(nextWeekStart, -3), FRIDAY_REMINDER_TIME)) return;

  await writeInBatches(services, (tx, afterId) => {
    const menus = readWindowMenus(tx);
    const diners = listUncheckedDiners(tx.db, nextWeekStart, afterId, JOB_BATCH_SIZE);
    for (const diner of diners) {
      const canBookNextWeek = listOpenDays(menus, diner.className).some((day) => day.date >= nextWeekStart);
      if (!canBookNextWeek) continue;

      saveBookingReminder(tx.db, diner.id, nextWeekStart);
      const bookings = listLiveBookingsFrom(tx.db, diner.id, addDays(nextWeekStart, -RECENT_DAYS));
      if (bookings.length >= MIN_RECENT_MEALS && bookings.every((booking) => booking.date < nextWeekStart)) {
        queueFamilyMail(tx, diner, nothingBookedMail, { weekStart: nextWeekStart });
      }
    }
    return diners;
  });
}
