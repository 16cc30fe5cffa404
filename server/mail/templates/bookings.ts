import { capitalizeFirstLetter, type Formatter } from '@contract/formatting';
import type { Booking } from '@contract/models/bookings';
import { DEADLINE_TIME } from '@contract/rules/schoolTime';

import type { FamilyMailTemplate } from '../template';

export function describeMeal(booking: Booking, format: Formatter): string {
  return `${capitalizeFirstLetter(format.formatDate(booking.date, 'long'))} · ${booking.dishName}`;
}

function listMealLines(bookings: Booking[], referenceLabel: string, format: Formatter): string[] {
  return bookings.map(
    (booking) =>
      `${describeMeal(booking, format)} · ${format.formatMoney(booking.priceCents)} · ${referenceLabel} ${booking.reference}`,
  );
}

export const bookingConfirmedMail: FamilyMailTemplate<{ bookings: Booking[]; balanceCents: number }> = {
  alertKind: 'bookingConfirmation',
  en: ({ name, bookings, balanceCents }, format) => ({
    subject: `Lunch is booked for ${name}`,
    paragraphs: [
      ...listMealLines(bookings, 'reference', format),
      `New balance for ${name}: ${format.formatMoney(balanceCents)}.`,
      `Cancel before ${DEADLINE_TIME} on the day for a full refund. A meal that is not collected is not refunded.`,
    ],
  }),
  fr: ({ name, bookings, balanceCents }, format) => ({
    subject: `Repas réservé pour ${name}`,
    paragraphs: [
      ...listMealLines(bookings, 'référence', format),
      `Nouveau solde pour ${name} : ${format.formatMoney(balanceCents)}.`,
      `Annulez avant ${DEADLINE_TIME} le jour même pour un remboursement complet. Un repas non retiré n’est pas remboursé.`,
    ],
  }),
  de: ({ name, bookings, balanceCents }, format) => ({
    subject: `Mittagessen für ${name} gebucht`,
    paragraphs: [
      ...listMealLines(bookings, 'Referenz', format),
      `Neues Guthaben für ${name}: ${format.formatMoney(balanceCents)}.`,
      `Bei Stornierung vor ${DEADLINE_TIME} am Essenstag wird der volle Preis erstattet. Ein nicht abgeholtes Essen wird nicht erstattet.`,
    ],
  }),
};

export const bookingCancelledMail: FamilyMailTemplate<{ booking: Booking; balanceCents: number }> = {
  alertKind: 'bookingConfirmation',
  en: ({ name, booking, balanceCents }, format) => ({
    subject: `Lunch is cancelled for ${name}`,
    paragraphs: [
      describeMeal(booking, format),
      `Refunded: ${format.formatMoney(booking.priceCents)}. New balance: ${format.formatMoney(balanceCents)}.`,
    ],
  }),
  fr: ({ name, booking, balanceCents }, format) => ({
    subject: `Repas annulé pour ${name}`,
    paragraphs: [
      describeMeal(booking, format),
      `Remboursement : ${format.formatMoney(booking.priceCents)}. Nouveau solde : ${format.formatMoney(balanceCents)}.`,
    ],
  }),
  de: ({ name, booking, balanceCents }, format) => ({
    subject: `Mittagessen für ${name} storniert`,
    paragraphs: [
      describeMeal(booking, format),
      `Erstattet: ${format.formatMoney(booking.priceCents)}. Neues Guthaben: ${format.formatMoney(balanceCents)}.`,
    ],
  }),
};
