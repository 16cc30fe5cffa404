import type { StandingFailure } from '@contract/endpoints/preferences';
import { capitalizeFirstLetter, type Formatter } from '@contract/formatting';
import { DEADLINE_TIME } from '@contract/rules/schoolTime';

import type { FamilyMailTemplate } from '../template';

function listFailureLines(
  failures: StandingFailure[],
  format: Formatter,
  causes: Record<StandingFailure['code'], string>,
): string[] {
  return failures.map(
    ({ date, code }) => `${capitalizeFirstLetter(format.formatDate(date, 'long'))} · ${causes[code]}`,
  );
}

export const standingOrderFailedMail: FamilyMailTemplate<{ failures: StandingFailure[] }> = {
  en: ({ name, failures }, format) => ({
    subject: `The standing order for ${name} could not book`,
    paragraphs: [
      ...listFailureLines(failures, format, {
        insufficient_balance: 'Insufficient balance',
        sold_out: 'Sold out',
        allergen_conflict: 'Every dish with seats matches a recorded allergy',
      }),
      `It keeps trying until ${DEADLINE_TIME} on the day, for instance after a top-up.`,
    ],
  }),
  fr: ({ name, failures }, format) => ({
    subject: `La réservation automatique pour ${name} a échoué`,
    paragraphs: [
      ...listFailureLines(failures, format, {
        insufficient_balance: 'Solde insuffisant',
        sold_out: 'Complet',
        allergen_conflict: 'Chaque plat disponible correspond à une allergie enregistrée',
      }),
      `Elle réessaie jusqu’à ${DEADLINE_TIME} le jour même, par exemple après une recharge.`,
    ],
  }),
  de: ({ name, failures }, format) => ({
    subject: `Die Dauerbuchung für ${name} konnte nicht buchen`,
    paragraphs: [
      ...listFailureLines(failures, format, {
        insufficient_balance: 'Guthaben reicht nicht',
        sold_out: 'Ausverkauft',
        allergen_conflict: 'Jedes verfügbare Gericht enthält ein eingetragenes Allergen',
      }),
      `Sie versucht es bis ${DEADLINE_TIME} am Essenstag weiter, etwa nach einer Aufladung.`,
    ],
  }),
};

export const standingOrderPausedMail: FamilyMailTemplate = {
  en: ({ name }) => ({
    subject: `The standing order for ${name} is paused`,
    paragraphs: [
      `${name} has not collected two meals in a row, so no further days are booked until you resume the order.`,
      `Days that are already booked stay booked. If ${name} is away, cancel them in the app.`,
    ],
  }),
  fr: ({ name }) => ({
    subject: `La réservation automatique pour ${name} est en pause`,
    paragraphs: [
      `${name} n’a pas retiré deux repas de suite. Aucun autre jour ne sera réservé tant que vous ne l’aurez pas relancée.`,
      'Les jours déjà réservés le restent. En cas d’absence, annulez-les dans l’application.',
    ],
  }),
  de: ({ name }) => ({
    subject: `Die Dauerbuchung für ${name} ist pausiert`,
    paragraphs: [
      `${name} hat zwei Essen in Folge nicht abgeholt. Weitere Tage werden erst gebucht, wenn Sie die Dauerbuchung fortsetzen.`,
      'Bereits gebuchte Tage bleiben gebucht. Stornieren Sie diese bei Abwesenheit in der App.',
    ],
  }),
};

export const standingOrderEndedMail: FamilyMailTemplate = {
  en: ({ name }) => ({
    subject: `The standing order for ${name} has ended`,
    paragraphs: [
      `${name} has left the school, or the guardian who set the order is no longer linked. Days that are already booked stay booked.`,
    ],
  }),
  fr: ({ name }) => ({
    subject: `La réservation automatique pour ${name} a pris fin`,
    paragraphs: [
      `${name} a quitté l’école, ou le parent qui l’avait activée n’est plus associé. Les jours déjà réservés le restent.`,
    ],
  }),
  de: ({ name }) => ({
    subject: `Die Dauerbuchung für ${name} ist beendet`,
    paragraphs: [
      `${name} hat die Schule verlassen, oder der Elternteil, der die Dauerbuchung eingerichtet hat, ist nicht mehr verknüpft. Bereits gebuchte Tage bleiben gebucht.`,
    ],
  }),
};
