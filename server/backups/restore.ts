import { cpSync, existsSync, mkdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { Instant } from '@contract/rules/calendar';

import { getDatabaseFile, getPhotoDirectory } from '../dataFiles';
import { connectDatabase, hasErrorCode } from '../db/database';
import { checkFormatVersion, openDatabase } from '../db/open';
import { deleteAllCredentials } from '../db/repositories/logins';

import { CUT_OFF_FILE_NAME } from './create';

export type RestoreResult = { cutOff: Instant; replacedDirectory: string | null };

function requireDatabaseUnused(file: string): void {
  if (!existsSync(file)) return;
  const { connection } = connectDatabase(file, { timeout: 0 });
  try {
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT');
  } catch (error) {
    // Any other error means a damaged file, which is what a restore is for.
    if (hasErrorCode(error, ['SQLITE_BUSY'])) throw new Error(`${file} is in use. Stop the server, then restore.`);
  } finally {
    connection.close();
  }
}

async function prepareDatabase(file: string): Promise<void> {
  const db = await openDatabase(file);
  try {
    const integrity = db.getValue<string>('PRAGMA quick_check');
    if (integrity !== 'ok') throw new Error(`The backup's database is damaged: ${integrity}`);
    deleteAllCredentials(db);
  } finally {
    db.connection.close();
  }
}

function listDataPaths(directory: string): string[] {
  const file = getDatabaseFile(directory);
  return [getPhotoDirectory(directory), `${file}-wal`, `${file}-shm`, file].filter((path) => existsSync(path));
}

function moveData(sourceDirectory: string, targetDirectory: string): void {
  mkdirSync(targetDirectory, { recursive: true });
  for (const path of listDataPaths(sourceDirectory)) renameSync(path, join(targetDirectory, basename(path)));
}

/** Checks a copy of the backup first, so that a bad one leaves the current data in place. */
export async function restoreBackup(
  backupDirectory: string,
  dataDirectory: string,
  now: Instant,
): Promise<RestoreResult> {
  const cutOffFile = join(backupDirectory, CUT_OFF_FILE_NAME);
  if (!existsSync(cutOffFile) || !existsSync(getDatabaseFile(backupDirectory)))
    throw new Error(`${backupDirectory} is not a complete backup.`);
  const backup = connectDatabase(getDatabaseFile(backupDirectory), { readonly: true });
  try {
    if (checkFormatVersion(backup) === 0) throw new Error(`The database in ${backupDirectory} is empty.`);
  } finally {
    backup.connection.close();
  }
  requireDatabaseUnused(getDatabaseFile(dataDirectory));

  const timestamp = now.replaceAll(':', '-');
  const stagingDirectory = join(dataDirectory, `restoring-${timestamp}`);
  try {
    cpSync(backupDirectory, stagingDirectory, { recursive: true });
    await prepareDatabase(getDatabaseFile(stagingDirectory));

    const replacedDirectory =
      listDataPaths(dataDirectory).length > 0 ? join(dataDirectory, `replaced-${timestamp}`) : null;
    if (replacedDirectory) moveData(dataDirectory, replacedDirectory);
    moveData(stagingDirectory, dataDirectory);
    return { cutOff: readFileSync(cutOffFile, 'utf8').trim(), replacedDirectory };
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
  }
}
