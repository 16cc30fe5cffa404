import type { MenuImportRow, RosterRow } from '@contract/endpoints/imports';

import { parseMenuFile } from './menuFile';
import { createFailedFile, FileError, type ParsedFile } from './problems';
import { parseRosterFile } from './rosterFile';

export type ImportRows = { roster: RosterRow; menus: MenuImportRow };
export type ParseRequest = { kind: keyof ImportRows; bytes: Uint8Array; usesEuNumbers: boolean };

export async function parseFile({
  kind,
  bytes,
  usesEuNumbers,
}: ParseRequest): Promise<ParsedFile<RosterRow> | ParsedFile<MenuImportRow>> {
  try {
    const file = await (kind === 'roster' ? parseRosterFile(bytes) : parseMenuFile(bytes, usesEuNumbers));
    file.problems.sort((first, second) => first.line - second.line);
    return file;
  } catch (error) {
    if (error instanceof FileError) return createFailedFile(error.problems);
    throw error;
  }
}
