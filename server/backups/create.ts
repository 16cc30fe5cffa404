import { existsSync, fdatasyncSync } from 'node:fs';
import { copyFile, link, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY_MS, type Instant } from '@contract/rules/calendar';

import { getDatabaseFile, getPhotoDirectory } from '../dataFiles';
import { connectDatabase, hasErrorCode } from '../db/database';

import { buildBackupName, listBackups, selectSurplusBackups, type BackupReason } from './catalog';

/** Holds the instant before which the backup has every write. */
export const CUT_OFF_FILE_NAME = 'cut-off.txt';

const PARTIAL_SUFFIX = '.partial';
const PAGES_PER_STEP = 500;

async function copyDatabase(sourceFile: string, targetFile: string): Promise<void> {
  const source = connectDatabase(sourceFile, { fileMustExist: true });
  const target = await open(targetFile, 'w');

  /** One flush at the end would hold up the server's commits on the same disk. */
  function flushStep(): number {
    fdatasyncSync(target.fd);
    return PAGES_PER_STEP;
  }

  try {
    // An open read transaction pins one snapshot. Without it, each write by the server restarts the copy.
    source.connection.exec('BEGIN; SELECT count(*) FROM sqlite_schema');
    await source.connection.backup(targetFile, { progress: flushStep });
  } finally {
    source.connection.close();
    await target.close();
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
