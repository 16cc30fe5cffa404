import { randomUUID } from 'node:crypto';

import { pino } from 'pino';

import { configureDatabase, connectDatabase, type Database } from '../../server/db/database';
import type { ImportParser } from '../../server/imports/importParser';
import { parseFile } from '../../server/imports/parseFile';
import { startSchool } from '../support/school';

/** Each table's rows as JSON. Throttle counters are left out, because a refused request must count. */
export function readTables(db: Database) {
  const tableNames = db.getValues<string>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'attempt_counters'",
  );
  return Object.fromEntries(tableNames.map((name) => [name, JSON.stringify(db.getRows(`SELECT * FROM ${name}`))]));
}

/** The real parser without its worker thread, whose start-up would dominate thousands of runs. */
const parseImport = ((kind, bytes, usesEuNumbers) => parseFile({ kind, bytes, usesEuNumbers })) as ImportParser;

/** A school whose database, photos and provider checkouts can be compared and rolled back. */
export async function startRestorableSchool() {
  let photoFiles = new Map<string, Buffer>();
  const photos = {
    async savePhoto(bytes: Buffer) {
      const path = `${randomUUID()}.jpg`;
      photoFiles.set(path, bytes);
      return path;
    },
    readPhoto: async (path: string) => photoFiles.get(path)!,
    deletePhoto: async (path: string) => void photoFiles.delete(path),
  };
  const loggedErrors: string[] = [];
  const logger = pino({ level: 'error' }, { write: (line) => loggedErrors.push(line) });
  const school = await startSchool({ overrides: { photos, logger, parseImport } });
  const { db, provider } = school;

  return {
    ...school,
    /** The error log since the last call. */
    drainErrors: () => loggedErrors.splice(0),

    readState: () => ({
      ...readTables(db),
      photos: [...photoFiles.keys()].join(),
      checkouts: JSON.stringify([...provider.state.checkouts]),
    }),

    /** Returns a function that restores the current state. */
    createCheckpoint() {
      const image = db.connection.serialize();
      const savedPhotos = new Map(photoFiles);
      const savedCheckouts = structuredClone(provider.state.checkouts);
      return () => {
        db.connection.close();
        // better-sqlite3 opens a serialized image in place of a file name.
        Object.assign(db, connectDatabase(image as never));
        configureDatabase(db);
        photoFiles = new Map(savedPhotos);
        provider.state.checkouts = structuredClone(savedCheckouts);
      };
    },
  };
}

export type RestorableSchool = Awaited<ReturnType<typeof startRestorableSchool>>;
