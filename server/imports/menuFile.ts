import type { MenuImportRow } from '@contract/endpoints/imports';
import { dishInputSchema } from '@contract/endpoints/menus';
import { MAX_DISHES_PER_DAY } from '@contract/limits';
import type { ImportProblem } from '@contract/models/imports';
import { normalizeText } from '@contract/rules/text';

import { parseAllergens } from './allergens';
import { createTextParser, isBlank, parseCapacity, parsePrice } from './cells';
import { areDatesLikelyMonthFirst, parseDate } from './dates';
import { createProblem, type ParsedFile } from './problems';
import { findDuplicates, readTable } from './table';

function findOverfullDays(file: ParsedFile<MenuImportRow>): ImportProblem[] {
  const dishCounts = new Map<string, number>();
  return file.rows.flatMap((row) => {
    const dishCount = (dishCounts.get(row.date) ?? 0) + 1;
    dishCounts.set(row.date, dishCount);
    return dishCount === MAX_DISHES_PER_DAY + 1
      ? [createProblem('too_many_dishes', row.line, file.headers.date, row.date)]
      : [];
  });
}

export async function parseMenuFile(bytes: Uint8Array, usesEuNumbers: boolean): Promise<ParsedFile<MenuImportRow>> {
  const dateTexts = new Set<string>();
  const file = await readTable<MenuImportRow>(bytes, {
    date: {
      names: ['Date', 'Datum'],
      parseCell: (text) => {
        dateTexts.add(text);
        return parseDate(text);
      },
    },
    name: {
      names: ['Name', 'Nom', 'Gericht', 'Dish', 'Dish name', 'Plat', 'Nom du plat', 'Speise', 'Bezeichnung'],
      parseCell: createTextParser(dishInputSchema.shape.name),
    },
    description: {
      names: ['Description', 'Beschreibung'],
      optional: 'column',
      parseCell: createTextParser(dishInputSchema.shape.description),
    },
    allergens: {
      names: ['Allergens', 'Allergènes', 'Allergene', 'Allergen'],
      optional: 'cells',
      parseCell: (text) => parseAllergens(text, usesEuNumbers),
    },
    priceCents: {
      names: ['Price', 'Prix', 'Preis', 'Price EUR', 'Prix EUR', 'Preis EUR', 'Price in €', 'Prix en €', 'Preis in €'],
      parseCell: parsePrice,
    },
    staffPriceCents: {
      names: ['Staff price', 'Prix personnel', 'Personalpreis', 'Prix adulte', 'Preis Personal'],
      optional: 'column',
      parseCell: (text) => (isBlank(text) ? null : parsePrice(text)),
    },
    capacity: {
      names: ['Capacity', 'Capacité', 'Kapazität', 'Kapazitaet', 'Seats', 'Places', 'Plätze', 'Portions', 'Portionen'],
      parseCell: parseCapacity,
    },
  });

  const problems = [
    ...file.problems,
    ...findDuplicates(file, 'name', (row) => row.date + normalizeText(row.name)),
    ...findOverfullDays(file),
  ];
  if (areDatesLikelyMonthFirst([...dateTexts])) {
    problems.push(createProblem('date_ambiguous', file.rows[0]?.line ?? 1, file.headers.date, [...dateTexts][0]));
  }
  return { ...file, problems };
}
