import { parse } from 'csv-parse/sync';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { MAX_IMPORT_ROWS, MAX_IMPORT_UNPACKED_BYTES } from '@contract/limits';

import { createProblem, FileError } from './problems';

/** The header must be among this many non-empty rows at the top. */
export const MAX_HEADER_ROW = 30;

const CSV_DELIMITERS = [';', '\t', ',', '|'];
const MAX_RECORD_CHARACTERS = 100_000;
/** The workbook reader takes any row or cell reference as an index, and allocates every cell before it. */
const INVALID_REFERENCE_PATTERN = /<(?:\w+:)?(?:c|row)\b[^<>]*?\sr\s*=\s*["'](?![A-Z]{0,3}\d{1,7}["'])/;

/** A row with at least one non-empty cell. */
export type SheetRow = { line: number; cells: string[] };

function cleanCell(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
      .replace(/[！-～]/g, (fullWidth) => fullWidth.normalize('NFKC'))
      .replace(/[^\S\n]+/g, ' ')
      .trim()
      // Spreadsheets mark a cell as text with ="…" or a leading apostrophe.
      .replace(/^="(.*)"$/, '$1')
      .replace(/^'(?=[\d=+@-])/, '')
  );
}

function isFilled(row: SheetRow): boolean {
  return row.cells.some((cell) => cell !== '');
}

function parseCsv(text: string, delimiter: string, maxRowCount: number): { rows: SheetRow[]; brokenLine?: number } {
  const rows: SheetRow[] = [];
  let previousEndLine = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      max_record_size: MAX_RECORD_CHARACTERS,
      to: maxRowCount,
      on_record: (cells, { lines }) => {
        const innerLineBreakCount = cells.join('').split('\n').length - 1;
        rows.push({ line: lines - innerLineBreakCount, cells: cells.map(cleanCell) });
        previousEndLine = lines;
        return null;
      },
    });
    return { rows: rows.filter(isFilled) };
  } catch {
    return { rows, brokenLine: previousEndLine + 1 };
  }
}

function decodeText(file: Uint8Array): string {
  const text = new TextDecoder().decode(file).replace(/\r\n?/g, '\n');
  // Undecodable bytes, the NULs of UTF-16, and "Ã©" from an earlier wrong decoding would all corrupt names.
  const index = text.search(/[\ufffd\0]|Ã[\u0080-\u00bf]/);
  if (index >= 0) throw new FileError(createProblem('wrong_encoding', text.slice(0, index).split('\n').length));
  return text;
}

/** The separator is the one under which the most column names are recognised. */
function readCsv(file: Uint8Array, scoreHeader: (rows: SheetRow[]) => number): SheetRow[] {
  const text = decodeText(file);
  const scores = CSV_DELIMITERS.map((delimiter) => scoreHeader(parseCsv(text, delimiter, MAX_HEADER_ROW).rows));
  const delimiter = CSV_DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ';';
  const { rows, brokenLine } = parseCsv(text, delimiter, MAX_HEADER_ROW + MAX_IMPORT_ROWS + 1);
  if (brokenLine !== undefined) throw new FileError(createProblem('broken_quotes', brokenLine));
  return rows;
}

/** Unpacks within the size limit and repacks uncompressed, so that the workbook reader inflates nothing. */
function repackWorkbook(file: Uint8Array): Buffer {
  let unpackedBytes = 0;
  const entries = unzipSync(file, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_IMPORT_UNPACKED_BYTES) throw new FileError(createProblem('file_too_large', 1));
      return true;
    },
  });
  if (Object.values(entries).some((xml) => INVALID_REFERENCE_PATTERN.test(new TextDecoder().decode(xml)))) {
    throw new FileError(createProblem('unreadable_file', 1));
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}

function formatWorkbookCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Removes binary noise such as 4.199999999999999.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return cleanCell(String(value ?? ''));
}

async function readXlsx(file: Uint8Array): Promise<SheetRow[][]> {
  try {
    const sheets = await readWorkbook(repackWorkbook(file));
    return sheets.map(({ data }) =>
      data.map((values, index) => ({ line: index + 1, cells: values.map(formatWorkbookCell) })).filter(isFilled),
    );
  } catch (error) {
    throw error instanceof FileError ? error : new FileError(createProblem('unreadable_file', 1));
  }
}

/** The sheets of a workbook, or a CSV file as one sheet. */
export async function readSheets(file: Uint8Array, scoreHeader: (rows: SheetRow[]) => number): Promise<SheetRow[][]> {
  const isZip = Buffer.from(file.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'));
  return isZip ? readXlsx(file) : [readCsv(file, scoreHeader)];
}
