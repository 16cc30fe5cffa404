import type { Booking } from '@contract/models/bookings';
import type { CalendarDate } from '@contract/rules/calendar';
import { DEADLINE_TIME } from '@contract/rules/schoolTime';

import type { FamilyMailTemplate, MailTemplate } from '../template';

import { describeMeal } from './bookings';

export const lowBalanceMail: FamilyMailTemplate<{ balanceCents: number; thresholdCents: number }> = {
  alertKind: 'lowBalance',
  en: ({ name, balanceCents, thresholdCents }, { formatMoney }) => ({
    subject: `Low balance for ${name}`,
    paragraphs: [
      `${name} has ${formatMoney(balanceCents)} left, which is below ${formatMoney(thresholdCents)}. You can top up in the Wallet.`,
    ],
  }),
  fr: ({ name, balanceCents, thresholdCents }, { formatMoney }) => ({
    subject: `Solde bas pour ${name}`,
    paragraphs: [
      `Il reste ${formatMoney(balanceCents)} à ${name}, soit moins de ${formatMoney(thresholdCents)}. Vous pouvez recharger dans l’onglet Solde.`,
    ],
  }),
  de: ({ name, balanceCents, thresholdCents }, { formatMoney }) => ({
    subject: `Niedriges Guthaben für ${name}`,
    paragraphs: [
      `${name} hat noch ${formatMoney(balanceCents)}, also weniger als ${formatMoney(thresholdCents)}. Aufladen können Sie unter „Guthaben“.`,
    ],
  }),
};

export const missedMealMail: FamilyMailTemplate<{ booking: Booking }> = {
  alertKind: 'missedMeal',
  en: ({ name, booking }, format) => ({
    subject: `${name} missed a booked lunch`,
    paragraphs: [
      describeMeal(booking, format),
      `${name} did not collect this meal, and it is not refunded. During an absence, cancel before ${DEADLINE_TIME} on the day.`,
    ],
  }),
  fr: ({ name, booking }, format) => ({
    subject: `${name} a manqué un repas réservé`,
    paragraphs: [
      describeMeal(booking, format),
      `${name} n’a pas retiré ce repas, qui n’est pas remboursé. En cas d’absence, annulez avant ${DEADLINE_TIME} le jour même.`,
    ],
  }),
  de: ({ name, booking }, format) => ({
    subject: `${name} hat ein gebuchtes Essen verpasst`,
    paragraphs: [
      describeMeal(booking, format),
      `${name} hat dieses Essen nicht abgeholt; es wird nicht erstattet. Stornieren Sie bei Abwesenheit vor ${DEADLINE_TIME} am Essenstag.`,
    ],
  }),
};

export const nothingBookedMail: FamilyMailTemplate<{ weekStart: CalendarDate }> = {
  alertKind: 'nothingBooked',
  en: ({ name, weekStart }, { formatDate }) => ({
    subject: `Nothing booked for ${name} next week`,
    paragraphs: [
      `${name} has no lunch booked for the week of ${formatDate(weekStart, 'long')}. The menus are in the app.`,
    ],
  }),
  fr: ({ name, weekStart }, { formatDate }) => ({
    subject: `Rien de réservé pour ${name} la semaine prochaine`,
    paragraphs: [
      `${name} n’a aucun repas réservé pour la semaine du ${formatDate(weekStart, 'long')}. Les menus sont dans l’application.`,
    ],
  }),
  de: ({ name, weekStart }, { formatDate }) => ({
    subject: `Für ${name} ist nächste Woche nichts gebucht`,
    paragraphs: [
      `${name} hat für die Woche ab ${formatDate(weekStart, 'long')} kein Essen gebucht. Die Menüs stehen in der App.`,
    ],
  }),
};

export const supportReplyMail: MailTemplate<object> = {
  alertKind: 'supportReply',
  en: () => ({
    subject: 'The canteen has replied',
    paragraphs: ['Read the reply in the app, under Profile and then Support.'],
  }),
  fr: () => ({
    subject: 'La cantine vous a répondu',
    paragraphs: ['Lisez la réponse dans l’application, sous Profil puis Assistance.'],
  }),
  de: () => ({
    subject: 'Die Kantine hat geantwortet',
    paragraphs: ['Sie finden die Antwort in der App unter „Profil“ und dann „Support“.'],
  }),
};
