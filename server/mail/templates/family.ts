import type { Allergen } from '@contract/vocabulary';

import type { FamilyMailTemplate } from '../template';

// Changes to who has access to a child, and to what protects them. These have no switch.

export const guardianAddedMail: FamilyMailTemplate<{ guardianName: string }> = {
  en: ({ name, guardianName }) => ({
    subject: `A guardian was linked to ${name}`,
    paragraphs: [
      `${guardianName} used a code from the school and can now manage meals and balance for ${name}.`,
      'If that is not right, tell the canteen through Support in the app.',
    ],
  }),
  fr: ({ name, guardianName }) => ({
    subject: `Un parent a été associé à ${name}`,
    paragraphs: [
      `${guardianName} a utilisé un code de l’école et peut désormais gérer les repas et le solde pour ${name}.`,
      'En cas d’erreur, prévenez la cantine via l’assistance de l’application.',
    ],
  }),
  de: ({ name, guardianName }) => ({
    subject: `Ein Elternteil wurde mit ${name} verknüpft`,
    paragraphs: [
      `${guardianName} hat einen Code der Schule verwendet und kann jetzt Essen und Guthaben für ${name} verwalten.`,
      'Falls das nicht stimmt, schreiben Sie der Kantine über den Support in der App.',
    ],
  }),
};

export const loginAddedMail: FamilyMailTemplate = {
  en: ({ name }) => ({
    subject: `${name} now has a login`,
    paragraphs: [
      `A pupil's login has been connected to the canteen account of ${name}.`,
      `If that was not ${name}, tell the canteen through Support in the app.`,
    ],
  }),
  fr: ({ name }) => ({
    subject: `${name} a maintenant un accès`,
    paragraphs: [
      `Un accès élève a été relié à ce compte de cantine : ${name}.`,
      `Si ce n’était pas ${name}, prévenez la cantine via l’assistance de l’application.`,
    ],
  }),
  de: ({ name }) => ({
    subject: `${name} hat jetzt einen Zugang`,
    paragraphs: [
      `Mit dem Kantinenkonto von ${name} wurde ein Schülerzugang verbunden.`,
      `Falls das nicht ${name} war, schreiben Sie der Kantine über den Support in der App.`,
    ],
  }),
};

export const allergyRemovedMail: FamilyMailTemplate<{ allergens: Allergen[] }> = {
  en: ({ name, allergens }, { formatAllergens }) => ({
    subject: `An allergy was removed for ${name}`,
    paragraphs: [
      `Bookings for ${name} are no longer checked for: ${formatAllergens(allergens)}.`,
      'If that is not right, record it again under Profile.',
    ],
  }),
  fr: ({ name, allergens }, { formatAllergens }) => ({
    subject: `Une allergie a été retirée pour ${name}`,
    paragraphs: [
      `Les réservations pour ${name} ne sont plus contrôlées pour : ${formatAllergens(allergens)}.`,
      'En cas d’erreur, enregistrez-la à nouveau dans le profil.',
    ],
  }),
  de: ({ name, allergens }, { formatAllergens }) => ({
    subject: `Für ${name} wurde eine Allergie entfernt`,
    paragraphs: [
      `Buchungen für ${name} werden nicht mehr geprüft auf: ${formatAllergens(allergens)}.`,
      'Falls das nicht stimmt, tragen Sie die Allergie im Profil wieder ein.',
    ],
  }),
};
