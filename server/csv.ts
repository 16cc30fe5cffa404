import { stringify } from 'csv-stringify/sync';

import { FORMATTERS } from '@contract/formatting';
import type { Language } from '@contract/vocabulary';

/** Without it, Excel reads UTF-8 as Windows-1252. */
export const BYTE_ORDER_MARK = '\uFEFF';

export type CsvRow = (string | { cents: number } | null)[];

/** Uses the separator and decimal mark that a spreadsheet in `language` expects. Text never runs as a formula. */
export function formatCsvRows(rows: CsvRow[], language: Language): string {
  return stringify(rows, {
    delimiter: language === 'en' ? ',' : ';',
    record_delimiter: 'windows',
    // Quoted under either separator, so that another locale's spreadsheet cannot split a formula out of a cell.
    quoted_match: /[,;\t\n]/,
    escape_formulas: true,
    cast: {
      // A negative amount must stay a number.
      object: ({ cents }) => ({ value: FORMATTERS[language].formatDecimal(cents as number), escape_formulas: false }),
    },
  });
}
