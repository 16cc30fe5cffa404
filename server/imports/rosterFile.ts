import type { RosterRow } from '@contract/endpoints/imports';
import { classNameSchema, nameSchema } from '@contract/fields';

import { createTextParser, parseCardNumber, parseStudentNumber } from './cells';
import type { ParsedFile } from './problems';
import { findDuplicates, readTable, type Columns } from './table';

const ROSTER_COLUMNS: Columns<RosterRow> = {
  studentNumber: {
    names: [
      'Student number',
      "Numéro d'élève",
      'Schülernummer',
      'Student no',
      'Student id',
      'Pupil number',
      'Numéro élève',
      "N° d'élève",
      'N° élève',
      'No élève',
      'Matricule',
      'Schuelernummer',
      'Schüler-Nr',
      'Matrikelnummer',
    ],
    parseCell: parseStudentNumber,
  },
  firstName: {
    names: ['First name', 'Prénom', 'Vorname', 'Given name', 'Forename'],
    parseCell: createTextParser(nameSchema),
  },
  lastName: {
    names: ['Last name', 'Nom', 'Nachname', 'Surname', 'Family name', 'Nom de famille', 'Familienname', 'Name'],
    parseCell: createTextParser(nameSchema),
  },
  className: { names: ['Class', 'Classe', 'Klasse', 'Class name'], parseCell: createTextParser(classNameSchema) },
  cardNumber: {
    names: [
      'Card number',
      'Numéro de carte',
      'Kartennummer',
      'Card',
      'Card no',
      'Carte',
      'N° de carte',
      'N° carte',
      'No carte',
      'Numéro carte',
      'Karte',
      'Karten-Nr',
    ],
    optional: 'column',
    detectsShift: true,
    parseCell: parseCardNumber,
  },
};

export async function parseRosterFile(bytes: Uint8Array): Promise<ParsedFile<RosterRow>> {
  const file = await readTable<RosterRow>(bytes, ROSTER_COLUMNS);
  const problems = [
    ...file.problems,
    ...findDuplicates(file, 'studentNumber', (row) => row.studentNumber.toLowerCase()),
    ...findDuplicates(file, 'cardNumber', (row) => row.cardNumber),
  ];
  return { ...file, problems };
}
