import type { Allergy } from '../models/people';
import { ALLERGENS, type Allergen } from '../vocabulary';

/** Removes duplicates and sorts into EU order. */
export function sortAllergens(allergens: readonly Allergen[]): Allergen[] {
  return ALLERGENS.filter((allergen) => allergens.includes(allergen));
}

/** The dish's allergens that the diner is allergic to, in EU order. */
export function findAllergyMatches(
  dishAllergens: readonly Allergen[] | null,
  allergies: readonly Allergy[],
): Allergen[] {
  return (dishAllergens ?? []).filter((allergen) => allergies.some((allergy) => allergy.allergen === allergen));
}

export function listRecordedAllergens(allergies: readonly Allergy[]): Allergen[] {
  return sortAllergens(allergies.map((allergy) => allergy.allergen));
}

export function listGuardianAllergens(allergies: readonly Allergy[]): Allergen[] {
  return listRecordedAllergens(allergies.filter((allergy) => allergy.setByGuardian));
}

export function isGuardianConfirmationRequired(matches: readonly Allergen[], allergies: readonly Allergy[]): boolean {
  return listGuardianAllergens(allergies).some((allergen) => matches.includes(allergen));
}
