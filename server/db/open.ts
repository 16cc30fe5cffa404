import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { configureDatabase, connectDatabase, type Database } from './database';

const MIGRATIONS_DIRECTORY = join(__dirname, 'migrations');

/** The format version is the number of migrations applied. */
export function readMigrations(): string[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .sort()
    .map((name) => readFileSync(join(MIGRATIONS_DIRECTORY, name), 'utf8'));
}

/** Returns the stored format version, and throws if it is newer than `latestVersion`. */
export function checkFormatVersion(db: Database, latestVersion = readMigrations().length): number {
  const version = db.getValue<number>('PRAGMA user_version');
  if (version > latestVersion) {
    throw new Error(
      `${db.connection.name} has format version ${version}, and this release reads up to ${latestVersion}. Install the newer release. The file was not changed.`,
    );
  }
  return version;
}

function applyMigrations(db: Database, migrations: string[]): void {
  const applyPending = db.connection.transaction(() => {
    // Read again under the write lock: another process may have migrated in the meantime.
    const version = checkFormatVersion(db, migrations.length);
    for (const sql of migrations.slice(version)) db.connection.exec(sql);
    db.connection.pragma(`user_version = ${migrations.length}`);
  });
  applyPending.immediate();
}

/** Opens or creates the database and brings it to the current format. If `beforeMigration` rejects, nothing is migrated. */
export async function openDatabase(file: string, beforeMigration?: () => Promise<unknown>): Promise<Database> {
  const migrations = readMigrations();
  const db = connectDatabase(file);
  try {
    const version = checkFormatVersion(db, migrations.length);
    configureDatabase(db);
    if (version < migrations.length) {
      if (version > 0) await beforeMigration?.();
      applyMigrations(db, migrations);
    }
    return db;
  } catch (error) {
    db.connection.close();
    throw error;
  }
}
