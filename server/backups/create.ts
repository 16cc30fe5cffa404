import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS, type Instant } from '@contract/rules/calendar';

import { getDatabaseFile, getPhotoDirectory } from '../dataFiles';
import { connectDatabase, hasErrorCode } from '../db/database';

import { buildBackupName, listBackups, selectSurplusBackups, type BackupReason } from './catalog';

/** Holds the instant before which the backup has every write. */
export const CUT_OFF_FILE_NAME = 'cut-off.txt';

const PARTIAL_SUFFIX = '.partial';
const ALL_PAGES = 0x7fffffff;

async function copyDatabase(sourceFile: string, targetFile: string): Promise<void> {
  const source = connectDatabase(sourceFile, { fileMustExist: true });
  try {
    // One step reads one snapshot. Smaller steps would restart after every write by the server.
    await source.connection.backup(targetFile, { progress: () => ALL_PAGES });
  } finally {
    source.connection.close();
  }
  // Without WAL the copy is a single file, which also opens on read-only media.
  const copy = connectDatabase(targetFile);
  copy.connection.pragma('journal_mode = DELETE');
  copy.connection.close();
}

async function copyPhoto(sourceFile: string, targetFile: string): Promise<void> {
  try {
    await copyFile(sourceFile, targetFile);
  } catch (error) {
    // An erasure may delete the photo while the backup runs.
    if (!hasErrorCode(error, ['ENOENT'])) throw error;
  }
}

/** Photos never change, so those in the previous backup are hard-linked where the file system allows. */
async function copyPhotos(
  sourceDirectory: string,
  targetDirectory: string,
  previousDirectory: string | undefined,
): Promise<void> {
  await mkdir(targetDirectory);
  for (const name of existsSync(sourceDirectory) ? await readdir(sourceDirectory) : []) {
    const copyFromSource = (): Promise<void> => copyPhoto(join(sourceDirectory, name), join(targetDirectory, name));
    if (previousDirectory) await link(join(previousDirectory, name), join(targetDirectory, name)).catch(copyFromSource);
    else await copyFromSource();
  }
}

async function deleteOldBackups(backupDirectory: string, now: Instant): Promise<void> {
  for (const backup of selectSurplusBackups(listBackups(backupDirectory), now)) {
    await rm(backup.directory, { recursive: true, force: true });
  }
  for (const name of (await readdir(backupDirectory)).filter((entry) => entry.endsWith(PARTIAL_SUFFIX))) {
    const directory = join(backupDirectory, name);
    const isAbandoned = Date.parse(now) - (await stat(directory)).mtimeMs > DAY_MS;
    if (isAbandoned) await rm(directory, { recursive: true, force: true });
  }
}

/** Safe while the server is writing. The backup gets its final name only when it is complete. Returns its directory. */
export async function createBackup(
  dataDirectory: string,
  backupDirectory: string,
  now: Instant,
  reason: BackupReason,
): Promise<string> {
  const [previous] = listBackups(backupDirectory);
  const directory = join(backupDirectory, buildBackupName(now, reason));
  const partialDirectory = directory + PARTIAL_SUFFIX;
  await mkdir(partialDirectory, { recursive: true });
  try {
    await copyDatabase(getDatabaseFile(dataDirectory), getDatabaseFile(partialDirectory));
    // After the database: a photo is saved before its row, so every row in the copy has its file.
    await copyPhotos(
      getPhotoDirectory(dataDirectory),
      getPhotoDirectory(partialDirectory),
      previous && getPhotoDirectory(previous.directory),
    );
    await writeFile(join(partialDirectory, CUT_OFF_FILE_NAME), now);
    await rename(partialDirectory, directory);
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
  await deleteOldBackups(backupDirectory, now);
  return directory;
}
