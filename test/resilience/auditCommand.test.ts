import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { getDatabaseFile } from '../../server/dataFiles';
import { createInstallation, type Installation } from '../support/installation';
import { startSchool, type School } from '../support/school';

import { createLedgerFixture, type RecordIds } from './support/fixtures';
import { createRowEditor } from './support/rowEditor';

let installation: Installation;
let school: School;
let ids: RecordIds;

beforeEach(async () => {
  installation = await createInstallation();
  mkdirSync(installation.environment.DATA_DIR);
  school = await startSchool({ databaseFile: getDatabaseFile(installation.environment.DATA_DIR) });
  ids = await createLedgerFixture(school);
});

afterEach(async () => {
  await school.stop();
  await installation.remove();
});

test('admin audit exits with 0 on a consistent database', async () => {
  expect(await installation.runAdmin(['audit'])).toEqual({
    exitCode: 0,
    output: expect.stringContaining('Audit passed.'),
  });
});

test('admin audit exits with 1 and names the failed check and its record', async () => {
  createRowEditor(school.db).updateRow('accounts', ids.account, { balance_cents: 1 });

  expect(await installation.runAdmin(['audit'])).toEqual({
    exitCode: 1,
    output: expect.stringContaining(`balance ${ids.account}`),
  });
});

test('admin audit exits with 1 when DATA_DIR holds no database', async () => {
  expect(await installation.runAdmin(['audit'], { DATA_DIR: join(installation.directory, 'mistyped') })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('Check DATA_DIR'),
  });
});
