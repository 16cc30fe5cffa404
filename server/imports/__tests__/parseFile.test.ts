import writeWorkbook from 'write-excel-file/universal';

import { formatCsvRows } from '../../csv';
import { parseAllergens } from '../allergens';
import { parseDate } from '../dates';
import { parseFile } from '../parseFile';
import { IMPORT_TEMPLATES } from '../templates';

const ROSTER_HEADER = 'student number,first name,last name,class,card number';
const MENU_HEADER = 'Date;Nom;Description;Allergènes;Prix;Capacité';
const PUPIL = { studentNumber: '007', firstName: 'Léa', lastName: 'Weber', className: '5C2', cardNumber: '4021775308' };

function parseContent(kind: 'roster' | 'menus', content: string | Buffer) {
  return parseFile({ kind, bytes: Buffer.from(content), usesEuNumbers: true });
}

it.each([
  ['commas', `${ROSTER_HEADER}\n007,Léa,Weber,5C2,4021775308`, 2],
  [
    'French headers, a byte order mark and CRLF',
    '\uFEFFNuméro d’élève;Prénom;Nom;Classe;Numéro de carte\r\n007;Léa;Weber;5C2;4021 775 308\r\n',
    2,
  ],
  [
    'German headers in another order and case, with tabs',
    'KLASSE\tNACHNAME\tVORNAME\tKARTENNUMMER\tSCHÜLERNUMMER\n5C2\tWeber\tLéa\t4021775308\t007',
    2,
  ],
  [
    'a title, empty rows and an extra column',
    `Lycée; list, 2027\n\n,,,,,\n${ROSTER_HEADER},notes\n\n 007 , Léa ,Weber,5C2,4021775308,"two\nlines"\n,,,,,`,
    6,
  ],
  ['a header repeated on the next page', `${ROSTER_HEADER}\n007,Léa,Weber,5C2,4021775308\n${ROSTER_HEADER}`, 2],
])('reads a roster with %s', async (_description, content, line) => {
  expect(await parseContent('roster', content)).toMatchObject({ rows: [{ ...PUPIL, line }], problems: [] });
});

it('reads dates, numbers and row numbers from a workbook', async () => {
  const dateCell = { value: new Date('2027-02-01'), type: Date, format: 'mm/dd/yyyy' };
  const workbook = await writeWorkbook([
    ['Menus'],
    [],
    MENU_HEADER.split(';'),
    [dateCell, 'Quiche', null, 7, 4.2, 80],
  ]).toBlob();
  expect((await parseContent('menus', Buffer.from(await workbook.arrayBuffer()))).rows).toMatchObject([
    { line: 4, date: '2027-02-01', allergens: ['milk'], priceCents: 420, capacity: 80 },
  ]);
});

it.each([
  ['wrong_encoding', 2, 'roster', Buffer.from(`${ROSTER_HEADER}\n1,Léa,Weber,5C2,`, 'latin1')],
  ['wrong_encoding', 1, 'roster', Buffer.from(ROSTER_HEADER, 'utf16le')],
  ['number_shortened', 2, 'roster', `${ROSTER_HEADER}\n1,A,B,5C,4.02178E+09`],
  ['number_shortened', 2, 'roster', `${ROSTER_HEADER}\n1,A,B,5C,21775308`],
  ['duplicate', 3, 'roster', `${ROSTER_HEADER}\na1,A,B,5C,\nA1,C,D,5C,`],
  ['broken_quotes', 2, 'roster', `${ROSTER_HEADER}\n1,"A,B,5C,\n2,C,D,5C,`],
  ['column_missing', 1, 'roster', 'student number,first name,last name\n1,A,B'],
  ['header_missing', 1, 'roster', '1,A,B,5C'],
  ['print_layout', 2, 'menus', 'Semaine 2\n;Lundi;Mardi;Mercredi\nPlat;Quiche;Moules;Dal'],
  ['date_month_first', 2, 'menus', `${MENU_HEADER}\n01/25/2027;Quiche;;;4;9`],
  ['date_ambiguous', 2, 'menus', `${MENU_HEADER}\n02/01/2027;Quiche;;;4;9\n02/02/2027;Dal;;;4;9`],
  ['extra_cells', 2, 'menus', 'Date,Name,Allergens,Price,Capacity\n2027-01-25,Quiche,,4,50,80'],
  ['extra_cells', 2, 'menus', 'Date,Name,Price,Capacity,Allergens,Notes\n2027-01-25,Quiche,4,80,gluten, nuts,'],
  ['column_missing', 1, 'menus', 'Date;Nom;Liste des allergènes;Prix;Capacité\n2027-01-25;Quiche;noix;4;80'],
  ['capacity_invalid', 2, 'menus', `${MENU_HEADER}\n25/01/2027;Quiche;;;4;12,5`],
] as const)('reports %s on line %i', async (code, line, kind, content) => {
  expect((await parseContent(kind, content)).problems).toMatchObject([{ code, line }]);
});

describe.each(['roster', 'menus'] as const)('the %s template', (kind) => {
  it.each(['en', 'fr', 'de'] as const)('reads without a problem in %s', async (language) => {
    expect(await parseContent(kind, formatCsvRows(IMPORT_TEMPLATES[kind][language], language))).toMatchObject({
      rows: [{ line: 2 }],
      problems: [],
    });
  });
});

describe('parseDate', () => {
  it.each([
    '2027-03-08',
    '8/3/2027',
    '08.03.27',
    '2027-03-08 00:00:00',
    'lundi 8 mars 2027',
    'Mo., 8. März 2027',
    'Mar 8, 2027',
    '08-Mar-27',
    '46454',
  ])('reads "%s"', (text) => {
    expect(parseDate(text)).toBe('2027-03-08');
  });

  it.each([
    ['30/02/2027', 'date_invalid'],
    ['08/03', 'date_invalid'],
    ['mardi 08/03/2027', 'date_weekday_mismatch'],
  ])('refuses "%s" with %s', (text, code) => {
    expect(parseDate(text)).toMatchObject({ code });
  });
});

describe('parseAllergens', () => {
  it.each([
    ['1 (Blé, Orge), 8', ['gluten', 'nuts']],
    ['MILCH und Eier / Erdnüsse', ['eggs', 'peanuts', 'milk']],
    ['fruits a coque; traces de sésame', ['nuts', 'sesame']],
    ['Gluten (lait)', ['gluten', 'milk']],
    ['1.3.10', ['gluten', 'eggs', 'mustard']],
    ['aucun', []],
    ['', null],
    ['-', null],
  ])('reads "%s" as %j', (text, allergens) => {
    expect(parseAllergens(text, true)).toEqual(allergens);
  });

  it.each(['lait, phosphate', '15', 'sans gluten', 'noix de coco', '1a'])(
    'never drops the unknown part of "%s"',
    (text) => {
      expect(parseAllergens(text, true)).toMatchObject({ code: 'allergen_unknown' });
    },
  );

  it('refuses numbers until the numbering is confirmed', () => {
    expect(parseAllergens('gluten, 8', false)).toMatchObject({ code: 'allergen_numbers' });
  });

  it('refuses "3,1", which a spreadsheet makes of "3,10"', () => {
    expect(parseAllergens('3,1', true)).toMatchObject({ code: 'number_shortened' });
  });
});
