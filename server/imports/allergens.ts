import { ALLERGEN_NAMES } from '@contract/allergenNames';
import { sortAllergens } from '@contract/rules/allergies';
import { normalizeText } from '@contract/rules/text';
import { ALLERGENS, type Allergen } from '@contract/vocabulary';

import { isBlank } from './cells';
import { CellProblem } from './problems';

/** Beyond the app's own names: singular forms, and the cereals and nuts that Annex II lists. */
const SYNONYMS: Record<Allergen, string> = {
  gluten:
    'cereals containing gluten, wheat, rye, barley, oat, spelt, kamut, céréales contenant du gluten, blé, froment, seigle, orge, avoine, épeautre, glutenhaltiges getreide, weizen, roggen, gerste, hafer, dinkel',
  crustaceans: 'crustacean, crustacé, krebstier, krustentiere',
  eggs: 'egg, œuf, ei, hühnerei',
  fish: 'fische',
  peanuts: 'peanut, arachide, cacahuète, erdnuss, erdnuesse',
  soy: 'soya, soybean, sojabohnen',
  milk: 'dairy, lactose, laktose, produits laitiers, milchprodukte',
  nuts: 'tree nut, nut, almond, hazelnut, walnut, cashew, pecan, pistachio, macadamia, fruit à coque, noix de cajou, noix de pécan, noix du brésil, noix, amande, noisette, pistache, nüsse, nuesse, schalenfruechte, mandel, mandeln, haselnuss, haselnüsse, walnuss, walnüsse, pistazien',
  celery: 'celeriac',
  mustard: 'mustard seed',
  sesame: 'sesame seed, graines de sésame, sesamsamen',
  sulphites: 'sulphite, sulfite, sulfit, sulphur dioxide, anhydride sulfureux, schwefeldioxid',
  lupin: 'lupine',
  molluscs: 'mollusc, mollusk, mollusque, weichtier',
};

const ALLERGENS_BY_NAME = new Map(
  ALLERGENS.flatMap((allergen) =>
    [...Object.values(ALLERGEN_NAMES[allergen]), ...SYNONYMS[allergen].split(',')].map(
      (name) => [normalizeText(name), allergen] as const,
    ),
  ),
);

// Longest first, so that "noix de cajou" is not read as "noix" and two unknown words.
const NAME_PATTERN = new RegExp(
  `\\b(${[...ALLERGENS_BY_NAME.keys()].sort((first, second) => second.length - first.length).join('|')})s?\\b`,
  'g',
);
/** Traces count as present. Negations such as "sans" are not listed, so they end as unknown words. */
const CONNECTING_WORDS =
  /\b(and|et|und|contains?|contient|enthalt|may|peut contenir|kann|enthalten|traces?|spuren|of|de|von)\b|\bd'/g;
const NONE_DECLARED =
  /^(none|no allergens|aucune?|aucun allergene|sans allergenes?|neant|keine|keines|keine allergene)( (of the|des|der) 14)?\.?$/;
/** A spreadsheet reads "3,10" as a decimal and saves it as "3,1", which would turn mustard into gluten. */
const TRUNCATED_DECIMAL = /^\d+[.,]1$/;

/** Returns null for "not declared". Anything that is not understood is a problem and is never dropped. */
export function parseAllergens(text: string, usesEuNumbers: boolean): Allergen[] | null | CellProblem {
  if (isBlank(text)) return null;
  const normalized = normalizeText(text);
  if (NONE_DECLARED.test(normalized)) return [];

  const namedAllergens = [...normalized.matchAll(NAME_PATTERN)].flatMap(
    ([, name = '']) => ALLERGENS_BY_NAME.get(name) ?? [],
  );
  const otherTokens = normalized
    .replace(NAME_PATTERN, ' ')
    .replace(CONNECTING_WORDS, ' ')
    .split(/[\s,;./|+&()[\]:*·•]+/)
    .filter((token) => !/^[-–]?$/.test(token));

  const unknownWords = otherTokens.filter((token) => !/^\d+$/.test(token));
  if (unknownWords.length > 0) return new CellProblem('allergen_unknown', unknownWords.join(' '));
  if (otherTokens.length > 0 && !usesEuNumbers) return new CellProblem('allergen_numbers');
  if (TRUNCATED_DECIMAL.test(normalized)) return new CellProblem('number_shortened');

  const unknownNumber = otherTokens.find((token) => ALLERGENS[Number(token) - 1] === undefined);
  if (unknownNumber) return new CellProblem('allergen_unknown', unknownNumber);
  const allergens = [...namedAllergens, ...otherTokens.flatMap((token) => ALLERGENS[Number(token) - 1] ?? [])];
  return allergens.length > 0 ? sortAllergens(allergens) : new CellProblem('allergen_unknown');
}
