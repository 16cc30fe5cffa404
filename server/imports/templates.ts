import type { Language } from '@contract/vocabulary';

import type { CsvRow } from '../csv';

import type { ImportRows } from './parseFile';

const EXAMPLE_PUPIL = ['2027001', 'Léa', 'Weber', '5C2', '4021 775 308'];
const EXAMPLE_NUMBERS = [{ cents: 450 }, '120', { cents: 720 }];

/** A header and one example row. */
export const IMPORT_TEMPLATES: Record<keyof ImportRows, Record<Language, CsvRow[]>> = {
  roster: {
    en: [['Student number', 'First name', 'Last name', 'Class', 'Card number'], EXAMPLE_PUPIL],
    fr: [["Numéro d'élève", 'Prénom', 'Nom', 'Classe', 'Numéro de carte'], EXAMPLE_PUPIL],
    de: [['Schülernummer', 'Vorname', 'Nachname', 'Klasse', 'Kartennummer'], EXAMPLE_PUPIL],
  },
  menus: {
    en: [
      ['Date', 'Name', 'Description', 'Allergens', 'Price', 'Capacity', 'Staff price'],
      ['2027-01-25', 'Baked salmon', 'With dill sauce', 'Fish, Milk', ...EXAMPLE_NUMBERS],
    ],
    fr: [
      ['Date', 'Nom', 'Description', 'Allergènes', 'Prix', 'Capacité', 'Prix personnel'],
      ['25/01/2027', 'Saumon au four', 'Sauce à l’aneth', 'Poisson, Lait', ...EXAMPLE_NUMBERS],
    ],
    de: [
      ['Datum', 'Name', 'Beschreibung', 'Allergene', 'Preis', 'Kapazität', 'Personalpreis'],
      ['25.01.2027', 'Ofenlachs', 'Mit Dillsauce', 'Fisch, Milch', ...EXAMPLE_NUMBERS],
    ],
  },
};
