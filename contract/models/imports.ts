import { z } from 'zod';

/** What can be wrong with an imported file, with its cause and cure. The app translates from the code. */
export const IMPORT_PROBLEMS = {
  wrong_encoding: 'The file is not UTF-8 text. Save it as "CSV UTF-8" or .xlsx.',
  unreadable_file: 'The file is neither CSV nor a readable .xlsx workbook. Save it as .xlsx, without a password.',
  broken_quotes: 'A quotation mark is opened and not closed. Close or remove it.',
  file_too_large: 'The workbook unpacks to more than 50 MB or has too many cells. Copy only the list into a new file.',
  too_many_rows: 'The file has more than 20,000 rows. Split it.',
  header_missing: 'No header row was found. Start from the template.',
  print_layout: 'This is a print layout with days side by side. Use one row per dish, as in the template.',
  several_sheets: 'More than one sheet holds a list. Put all rows on one sheet.',
  column_missing: 'This column is missing from the header. Add it.',
  column_repeated: 'Two columns have this meaning. Remove or rename one.',
  no_rows: 'There are no rows below the header.',
  extra_cells: 'The row has more cells than the header. Put quotation marks around values that contain the separator.',
  value_missing: 'The cell has no value. Fill it in.',
  value_invalid: 'The text is too long or holds control characters. Shorten or retype it.',
  number_shortened:
    'A spreadsheet has shortened this number or dropped its leading zeros. Format the column as text and enter it again.',
  number_reused:
    "This number belongs to a leaver with another name. Use a new number, or erase the leaver's record first.",
  card_invalid: 'A card number has 10 digits.',
  card_taken: 'This card is linked to someone else. Correct the number or clear the cell.',
  duplicate: 'An earlier row has the same value. Remove or correct one of them.',
  date_invalid: 'This is not a full date. Write it as 31/01/2027 or 2027-01-31.',
  date_month_first: 'This date has the month first. Write all dates day first (31/01/2027) or as 2027-01-31.',
  date_weekday_mismatch: 'The weekday does not fit the date. Correct one of them.',
  date_ambiguous: 'Read day first, the dates are a month apart; they may be month first. Write them as 2027-01-31.',
  price_invalid: 'This is not a price between 0 and 100 euros. Write it as 4,50 or 4.50.',
  capacity_invalid: 'Capacity is a whole number, such as 120.',
  allergen_unknown: 'This is not one of the 14 EU allergens. Correct or remove it.',
  allergen_numbers:
    'Caterers number allergens differently. Confirm that the file follows the EU numbering, or use names.',
  too_many_dishes: 'A day can have at most 12 dishes.',
};
export type ImportProblemCode = keyof typeof IMPORT_PROBLEMS;

export const importProblemSchema = z.object({
  /** The file's first line is 1. */
  line: z.int(),
  /** The header as written in the file. */
  column: z.string().nullable(),
  value: z.string().nullable(),
  code: z.enum(Object.keys(IMPORT_PROBLEMS) as ImportProblemCode[]),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;
