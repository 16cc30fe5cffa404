import type { Allergen, Language } from './vocabulary';

/** Screens, mail, printed lists and the menu import all use these names. */
export const ALLERGEN_NAMES: Record<Allergen, Record<Language, string>> = {
  gluten: { en: 'Gluten', fr: 'Gluten', de: 'Gluten' },
  crustaceans: { en: 'Crustaceans', fr: 'Crustacés', de: 'Krebstiere' },
  eggs: { en: 'Eggs', fr: 'Œufs', de: 'Eier' },
  fish: { en: 'Fish', fr: 'Poisson', de: 'Fisch' },
  peanuts: { en: 'Peanuts', fr: 'Arachides', de: 'Erdnüsse' },
  soy: { en: 'Soy', fr: 'Soja', de: 'Soja' },
  milk: { en: 'Milk', fr: 'Lait', de: 'Milch' },
  nuts: { en: 'Tree nuts', fr: 'Fruits à coque', de: 'Schalenfrüchte' },
  celery: { en: 'Celery', fr: 'Céleri', de: 'Sellerie' },
  mustard: { en: 'Mustard', fr: 'Moutarde', de: 'Senf' },
  sesame: { en: 'Sesame', fr: 'Sésame', de: 'Sesam' },
  sulphites: { en: 'Sulphites', fr: 'Sulfites', de: 'Sulfite' },
  lupin: { en: 'Lupin', fr: 'Lupin', de: 'Lupinen' },
  molluscs: { en: 'Molluscs', fr: 'Mollusques', de: 'Weichtiere' },
};
