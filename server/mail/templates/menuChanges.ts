import type { Booking } from '@contract/models/bookings';
import { DEADLINE_TIME } from '@contract/rules/schoolTime';
import type { Allergen } from '@contract/vocabulary';

import type { FamilyMailTemplate } from '../template';

import { describeMeal } from './bookings';

// These concern safety or money, so they have no switch.

export const dishChangedMail: FamilyMailTemplate<{ booking: Booking; previousName: string; allergens: Allergen[] }> = {
  en: ({ name, booking, previousName, allergens }, format) => ({
    subject: `A dish booked for ${name} has changed`,
    paragraphs: [
      `The canteen has changed “${previousName}”. It is now:`,
      describeMeal(booking, format),
      `Allergens: ${format.formatAllergens(allergens) || 'none of the 14 declared'}.`,
      `You can change or cancel it before ${DEADLINE_TIME} on the day.`,
    ],
  }),
  fr: ({ name, booking, previousName, allergens }, format) => ({
    subject: `Un plat réservé pour ${name} a changé`,
    paragraphs: [
      `La cantine a modifié « ${previousName} ». Il s’agit désormais de :`,
      describeMeal(booking, format),
      `Allergènes : ${format.formatAllergens(allergens) || 'aucun des 14 déclaré'}.`,
      `Vous pouvez changer de plat ou annuler avant ${DEADLINE_TIME} le jour même.`,
    ],
  }),
  de: ({ name, booking, previousName, allergens }, format) => ({
    subject: `Ein für ${name} gebuchtes Gericht wurde geändert`,
    paragraphs: [
      `Die Kantine hat „${previousName}“ geändert. Jetzt gilt:`,
      describeMeal(booking, format),
      `Allergene: ${format.formatAllergens(allergens) || 'keines der 14 angegeben'}.`,
      `Sie können vor ${DEADLINE_TIME} am Essenstag umbuchen oder stornieren.`,
    ],
  }),
};

export const allergyMatchMail: FamilyMailTemplate<{ booking: Booking }> = {
  en: ({ name, booking }, format) => ({
    subject: `Allergy warning for ${name}`,
    paragraphs: [
      describeMeal(booking, format),
      `This booked dish matches an allergy recorded for ${name}: ${format.formatAllergens(booking.flaggedAllergens)}.`,
      booking.status === 'served'
        ? `It has already been served. Check on ${name} now.`
        : `Change or cancel it before ${DEADLINE_TIME} on the day. After that, contact the canteen.`,
    ],
  }),
  fr: ({ name, booking }, format) => ({
    subject: `Alerte allergie pour ${name}`,
    paragraphs: [
      describeMeal(booking, format),
      `Ce plat réservé correspond à une allergie enregistrée pour ${name} : ${format.formatAllergens(booking.flaggedAllergens)}.`,
      booking.status === 'served'
        ? `Il a déjà été servi. Vérifiez tout de suite que ${name} va bien.`
        : `Changez de plat ou annulez avant ${DEADLINE_TIME} le jour même. Passé ce délai, contactez la cantine.`,
    ],
  }),
  de: ({ name, booking }, format) => ({
    subject: `Allergiewarnung für ${name}`,
    paragraphs: [
      describeMeal(booking, format),
      `Dieses gebuchte Gericht enthält ein Allergen, das für ${name} eingetragen ist: ${format.formatAllergens(booking.flaggedAllergens)}.`,
      booking.status === 'served'
        ? `Es wurde bereits ausgegeben. Vergewissern Sie sich sofort, dass es ${name} gut geht.`
        : `Buchen Sie vor ${DEADLINE_TIME} am Essenstag um oder stornieren Sie. Danach wenden Sie sich bitte an die Kantine.`,
    ],
  }),
};

export const mealRefundedMail: FamilyMailTemplate<{ booking: Booking; reason: string }> = {
  en: ({ name, booking, reason }, format) => ({
    subject: `The canteen has cancelled a lunch for ${name}`,
    paragraphs: [
      describeMeal(booking, format),
      `Reason: ${reason}`,
      `${format.formatMoney(booking.priceCents)} is back on the balance.`,
    ],
  }),
  fr: ({ name, booking, reason }, format) => ({
    subject: `La cantine a annulé un repas pour ${name}`,
    paragraphs: [
      describeMeal(booking, format),
      `Motif : ${reason}`,
      `Le solde a été recrédité de ${format.formatMoney(booking.priceCents)}.`,
    ],
  }),
  de: ({ name, booking, reason }, format) => ({
    subject: `Die Kantine hat ein Essen für ${name} abgesagt`,
    paragraphs: [
      describeMeal(booking, format),
      `Grund: ${reason}`,
      `${format.formatMoney(booking.priceCents)} wurden dem Guthaben wieder gutgeschrieben.`,
    ],
  }),
};
