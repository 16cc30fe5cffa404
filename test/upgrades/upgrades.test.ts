import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { listBackups } from '../../server/backups/catalog';
import { getDatabaseFile } from '../../server/dataFiles';
import { connectDatabase } from '../../server/db/database';
import { openDatabase, readMigrations } from '../../server/db/open';
import { auditDatabase } from '../../server/operations/office/audit';
import { createApiClient } from '../support/apiClient';
import { createInstallation } from '../support/installation';
import { PASSWORD, startSchool, TOMORROW } from '../support/school';

const FORMAT_VERSIONS = readMigrations().map((_sql, index) => index + 1);

let directory: string;
beforeEach(() => void (directory = mkdtempSync(join(tmpdir(), 'forschett-upgrade-'))));
afterEach(() => rmSync(directory, { recursive: true }));

function unpackSample(version: number) {
  const file = getDatabaseFile(directory);
  writeFileSync(file, gunzipSync(readFileSync(join(__dirname, `format-${version}.db.gz`))));
  return file;
}

function queryFile(file: string, sql: string) {
  const db = connectDatabase(file);
  const values = db.getValues(sql);
  db.connection.close();
  return values;
}

function countRowsByTable(file: string) {
  const tables = queryFile(file, `SELECT name FROM sqlite_schema WHERE type = 'table'`);
  return Object.fromEntries(tables.map((table) => [table, queryFile(file, `SELECT count(*) FROM ${table}`)[0]]));
}

describe.each(FORMAT_VERSIONS)('a stored database of format %i', (version) => {
  it('keeps the rows of every table', async () => {
    const file = unpackSample(version);
    const rowCounts = countRowsByTable(file);
    (await openDatabase(file)).connection.close();
    expect(Object.values(rowCounts)).not.toContain(0);
    expect(countRowsByTable(file)).toMatchObject(rowCounts);
  });

  it('ends with the schema of a new database, so no released migration was edited', async () => {
    const files = [unpackSample(version), join(directory, 'new.db')];
    for (const file of files) (await openDatabase(file)).connection.close();
    const [upgradedSchema, newSchema] = files.map((file) =>
      queryFile(file, 'SELECT sql FROM sqlite_schema ORDER BY name'),
    );
    expect(upgradedSchema).toEqual(newSchema);
  });

  it("serves a family's login, money, history and allergies, and passes the audit", async () => {
    const school = await startSchool({ databaseFile: unpackSample(version), now: `${TOMORROW}T16:00:00+01:00` });
    const { token } = (await school.anonymous.post('/auth/signin', { email: 'anne@home.test', password: PASSWORD }))
      .body;
    const parent = createApiClient(school.url, token);
    const [child] = (await parent.get('/me')).body.diners;
    const { bookings } = (await parent.get(`/bookings?dinerId=${child.id}`)).body;
    const failures = await auditDatabase(school.db);
    await school.stop();

    expect(child).toMatchObject({
      firstName: 'Léa',
      balanceCents: 450,
      allergies: [{ allergen: 'nuts', setByGuardian: true }],
    });
    expect(bookings).toMatchObject([{ status: 'missed' }, { status: 'served' }, { status: 'cancelled' }]);
    expect(failures).toEqual([]);
  });
});

it('refuses a database from a newer release and leaves it untouched', async () => {
  const file = unpackSample(1);
  const db = connectDatabase(file);
  db.connection.pragma('user_version = 999');
  db.connection.close();
  const bytesBefore = readFileSync(file);

  await expect(openDatabase(file)).rejects.toThrow('format version 999');
  expect(readFileSync(file).equals(bytesBefore)).toBe(true);
});

it('backs the old format up before a release migrates it', async () => {
  const file = unpackSample(1);
  const installation = await createInstallation();
  writeFileSync(join(installation.directory, 'dist/server/migrations/999-next.sql'), 'CREATE TABLE next (value)');

  await (await installation.startServer({ DATA_DIR: directory })).stop();
  await installation.remove();

  const backup = listBackups(join(directory, 'backups')).find(({ reason }) => reason === 'migration')!;
  expect(queryFile(getDatabaseFile(backup.directory), 'PRAGMA user_version')).toEqual([1]);
  expect(queryFile(file, 'PRAGMA user_version')).toEqual([FORMAT_VERSIONS.length + 1]);
});
