import { MAX_IMPORT_ROWS } from '@contract/limits';
import type { ImportProblem } from '@contract/models/imports';
import { compactText } from '@contract/rules/text';

import { isDayHeading } from './dates';
import { CellProblem, createProblem, FileError, type ParsedFile } from './problems';
import { MAX_HEADER_ROW, readSheets, type SheetRow } from './sheets';

const MIN_HEADER_MATCHES = 2;
const MIN_PRINT_LAYOUT_DAYS = 3;

export type Column<Value> = {
  /** Accepted headers. Case, accents and punctuation are ignored. Messages quote the first three, one per language. */
  names: [string, ...string[]];
  /** Whether its cells may be empty, or the whole column absent. The parser then gets ''. */
  optional?: 'cells' | 'column';
  /** Its parser refuses whatever a shifted row would put there. */
  detectsShift?: boolean;
  parseCell: (text: string) => Value | CellProblem;
};

export type Columns<Row> = { [Field in Exclude<keyof Row, 'line'>]: Column<Row[Field]> };

type AnyColumns = Record<string, Column<unknown>>;

/** The field of each cell, or undefined where the cell names none. */
function matchFields(row: SheetRow, columns: AnyColumns): (string | undefined)[] {
  const fieldsByName = new Map(
    Object.entries(columns).flatMap(([field, column]) => column.names.map((name) => [compactText(name), field])),
  );
  // "Prix (€)" and "Card number (optional)" name the same columns as without the remark.
  return row.cells.map(
    (cell) => fieldsByName.get(compactText(cell)) ?? fieldsByName.get(compactText(cell.split(/[([]/)[0] ?? '')),
  );
}

function findHeader(rows: SheetRow[], columns: AnyColumns): { index: number; matchCount: number } {
  const matchCounts = rows
    .slice(0, MAX_HEADER_ROW)
    .map((row) => new Set(matchFields(row, columns).filter(Boolean)).size);
  const matchCount = Math.max(0, ...matchCounts);
  return { index: matchCounts.indexOf(matchCount), matchCount };
}

/** The rows of the one sheet that holds the list, starting with its header. */
function selectTable(sheets: SheetRow[][], columns: AnyColumns): [SheetRow, ...SheetRow[]] {
  const candidates = sheets.map((rows) => ({ rows, ...findHeader(rows, columns) }));
  const bestMatchCount = Math.max(MIN_HEADER_MATCHES, ...candidates.map((candidate) => candidate.matchCount));
  const tables = candidates
    .filter((candidate) => candidate.matchCount === bestMatchCount)
    .map(({ rows, index }) => rows.slice(index));
  if (tables.length > 1) throw new FileError(createProblem('several_sheets', 1));

  const [header, ...rows] = tables[0] ?? [];
  const topRows = sheets
    .flatMap((sheet) => sheet.slice(0, MAX_HEADER_ROW))
    .filter((row) => !header || row.line <= header.line);
  const dayRow = topRows.find((row) => row.cells.filter(isDayHeading).length >= MIN_PRINT_LAYOUT_DAYS);
  const requiredCount = Object.values(columns).filter((column) => column.optional !== 'column').length;
  if (dayRow && bestMatchCount < requiredCount) throw new FileError(createProblem('print_layout', dayRow.line));
  if (!header) throw new FileError(createProblem('header_missing', 1));
  return [header, ...rows];
}

function checkHeader(header: SheetRow, fields: (string | undefined)[], columns: AnyColumns): void {
  const problems = Object.entries(columns).flatMap(([field, column]) => {
    const lastIndex = fields.lastIndexOf(field);
    if (lastIndex < 0)
      return column.optional === 'column'
        ? []
        : [createProblem('column_missing', header.line, column.names.slice(0, 3).join(' / '))];
    return fields.indexOf(field) === lastIndex
      ? []
      : [createProblem('column_repeated', header.line, header.cells[lastIndex])];
  });
  if (problems.length > 0) throw new FileError(...problems);
}

/**
 * An unquoted "4,50" in a comma-separated file shifts every later cell. An empty surplus cell is a
 * harmless trailing separator only if the last column would have exposed a shift.
 */
function mayBeShifted(row: SheetRow, header: SheetRow, lastColumn: Column<unknown> | undefined): boolean {
  const surplusCells = row.cells.slice(header.cells.length);
  const wouldExposeShift = lastColumn && (!lastColumn.optional || lastColumn.detectsShift);
  return wouldExposeShift ? surplusCells.some((cell) => cell !== '') : surplusCells.length > 0;
}

function parseRow(
  row: SheetRow,
  header: SheetRow,
  fields: (string | undefined)[],
  columns: AnyColumns,
): { values: object; problems: ImportProblem[] } {
  if (mayBeShifted(row, header, columns[fields.at(-1) ?? '']))
    return { values: {}, problems: [createProblem('extra_cells', row.line)] };

  const values: Record<string, unknown> = { line: row.line };
  const problems: ImportProblem[] = [];
  for (const [field, column] of Object.entries(columns)) {
    const index = fields.indexOf(field);
    const text = row.cells[index] ?? '';
    const value = text === '' && !column.optional ? new CellProblem('value_missing') : column.parseCell(text);
    if (value instanceof CellProblem)
      problems.push(createProblem(value.code, row.line, header.cells[index], value.value ?? text));
    values[field] = value;
  }
  return { values, problems };
}

/** The one reader behind every import. Throws FileError when the file as a whole is unusable. */
export async function readTable<Row>(file: Uint8Array, typedColumns: Columns<Row>): Promise<ParsedFile<Row>> {
  const columns = typedColumns as AnyColumns;
  const sheets = await readSheets(file, (rows) => findHeader(rows, columns).matchCount);
  const [header, ...rowsBelow] = selectTable(sheets, columns);
  const fields = matchFields(header, columns);
  checkHeader(header, fields, columns);

  const firstSurplusRow = rowsBelow[MAX_IMPORT_ROWS];
  if (firstSurplusRow) throw new FileError(createProblem('too_many_rows', firstSurplusRow.line));
  // Exports made for printing repeat the header on every page.
  const dataRows = rowsBelow.filter((row) => row.cells.join() !== header.cells.join());
  if (dataRows.length === 0) throw new FileError(createProblem('no_rows', header.line));

  const parsedRows = dataRows.map((row) => parseRow(row, header, fields, columns));
  return {
    rows: parsedRows.filter((row) => row.problems.length === 0).map((row) => row.values as Row),
    problems: parsedRows.flatMap((row) => row.problems),
    headers: Object.fromEntries(
      Object.keys(columns).map((field) => [field, header.cells[fields.indexOf(field)]]),
    ) as ParsedFile<Row>['headers'],
  };
}

/** A `duplicate` problem for each row whose key an earlier row has. A null key is never a duplicate. */
export function findDuplicates<Row extends { line: number }>(
  file: ParsedFile<Row>,
  field: keyof Row,
  getKey: (row: Row) => string | null,
): ImportProblem[] {
  const seenKeys = new Set<string>();
  return file.rows.flatMap((row) => {
    const key = getKey(row);
    if (key === null) return [];
    if (seenKeys.has(key)) return [createProblem('duplicate', row.line, file.headers[field], String(row[field]))];
    seenKeys.add(key);
    return [];
  });
}
