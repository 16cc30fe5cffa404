import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
// The /node entry point depends on ES modules, which Jest does not load.
import writeExcelFile from 'write-excel-file/universal';

import { createCorruptionArbitrary, EDGE_DATES, EDGE_INTEGERS, textArbitrary } from './values';

type Table = (string | number)[][];

const SHEET_ENTRY = 'xl/worksheets/sheet1.xml';

export const VALID_TABLES = {
  roster: [
    ['Student number', 'First name', 'Last name', 'Class', 'Card number'],
    ['N1', 'Mia', 'Faber', '6C1', '4000000900'],
    ['S2', 'Léa', 'Weber', '4C2', ''],
  ],
  menus: [
    ['Date', 'Name', 'Description', 'Allergens', 'Price', 'Capacity'],
    ['2027-01-13', 'Soup', 'Leek', 'milk', '4,50', '80'],
    ['14/01/2027', 'Pasta', '', '1, 3', '4.5', '80'],
  ],
};

const CELL_TEXTS = [
  ...['31/02/2027', '01/13/2027', '1/1/27', '31.12.1999', '01/01/2100', 'lundi 12 janvier 2027', '46400', '99999'],
  ...['-1', '1e9', '4,505', '1.000,00', '100,01 €', 'NaN', '4.00000E+09', '0000000000', '4000000001', '4000 000 002'],
  ...['1 (Blé, Orge), 8', '15', '((((', 'aucun', 'gluten;;', 'OWN1', 'own1', 'R1', 'N1', 'Soup', 'Name', 'Class'],
];
const cellArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(...CELL_TEXTS, ...EDGE_DATES),
  fc.constantFrom(...EDGE_INTEGERS, 4.199999999999999, 1e21),
);

export function buildCsv(table: Table, delimiter = ';', isQuoted = false) {
  const formatCell = (cell: string | number) => (isQuoted ? `"${String(cell).replaceAll('"', '""')}"` : cell);
  return Buffer.from(table.map((row) => row.map(formatCell).join(delimiter)).join('\r\n'));
}

export async function buildWorkbook(table: Table) {
  const blob = await writeExcelFile(table).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

export function readSheetXml(workbook: Buffer) {
  return Buffer.from(unzipSync(workbook)[SHEET_ENTRY]!);
}

export function setArchiveEntry(workbook: Buffer, entryName: string, content: Buffer) {
  return Buffer.from(zipSync({ ...unzipSync(workbook), [entryName]: new Uint8Array(content) }, { level: 1 }));
}

export function replaceSheetXml(workbook: Buffer, sheetXml: Buffer) {
  return setArchiveEntry(workbook, SHEET_ENTRY, sheetXml);
}

/** `table` with up to three cells replaced or appended. */
function createTableArbitrary(table: Table): fc.Arbitrary<Table> {
  const editArbitrary = fc.tuple(fc.nat(table.length - 1), fc.nat(table[0]!.length), cellArbitrary);
  return fc.array(editArbitrary, { maxLength: 3 }).map((edits) => {
    const editedTable = table.map((row) => [...row]);
    for (const [rowIndex, columnIndex, cell] of edits) editedTable[rowIndex]![columnIndex] = cell;
    return editedTable;
  });
}

/** CSV files and workbooks with odd cells, and CSV files with damaged bytes. */
export function createFileArbitrary(table: Table): fc.Arbitrary<Buffer | { workbookTable: Table }> {
  const csvArbitrary = fc
    .tuple(createTableArbitrary(table), fc.constantFrom(';', ',', '\t'), fc.boolean())
    .map((csvArguments) => buildCsv(...csvArguments));

  return fc.oneof(
    { weight: 5, arbitrary: csvArbitrary },
    // Workbooks are written asynchronously, which an arbitrary cannot do.
    { weight: 2, arbitrary: fc.record({ workbookTable: createTableArbitrary(table) }) },
    createCorruptionArbitrary(buildCsv(table)),
  );
}

/** Damages the archive or the sheet's XML. Parsing these needs the import worker's time and memory limits. */
export function createDamagedWorkbookArbitrary(workbook: Buffer) {
  return fc.oneof(
    createCorruptionArbitrary(workbook),
    createCorruptionArbitrary(readSheetXml(workbook)).map((sheetXml) => replaceSheetXml(workbook, sheetXml)),
  );
}
