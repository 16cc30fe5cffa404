import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listBackups } from '../../server/backups/catalog';
import { getDatabaseFile } from '../../server/dataFiles';
import { connectDatabase } from '../../server/db/database';
import { sendRawRequest } from '../access/rawClient';
import { encodeRequest, type Fields } from '../access/requestEncoding';
import { readTables } from '../access/restorableSchool';
import { requireOk } from '../support/apiClient';
import { createInstallation, type Installation } from '../support/installation';
import { waitUntil } from '../support/processes';
import { IS_FULL_SIZE } from '../support/proofSize';
import { startSchool } from '../support/school';

export const MEGABYTE = 1024 * 1024;
const HEAP_CAP_MEGABYTES = 256;
/** Also covers buffers, image decoding and the import worker, which the heap cap does not. */
const RESIDENT_CAP_MEGABYTES = 768;

/** Uses the system clock, like the production server that must accept the tokens. */
async function seedDatabase(databaseFile: string) {
  const school = await startSchool({ databaseFile, now: undefined });
  const pupils = await Promise.all(Array.from({ length: 4 }, () => school.createPupil()));
  // Background mail delivery would change the outbox between two reads of the state.
  await requireOk(pupils[0]!.put('/alerts/supportReply', { enabled: false }));
  await school.stop();
  return { managerToken: school.manager.token, pupilToken: pupils[0]!.token, pupils };
}

function readFileTables(databaseFile: string) {
  const db = connectDatabase(databaseFile, { readonly: true });
  const tables = readTables(db);
  db.connection.close();
  return tables;
}

/** Only Linux reports another process's peak. Elsewhere the heap cap alone applies. */
function readPeakResidentMegabytes(pid: number) {
  if (process.platform !== 'linux') return 0;
  return Math.round(Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))![1]) / 1024);
}

async function startCappedServer(installation: Installation) {
  const { url, environment } = installation;
  mkdirSync(environment.DATA_DIR);
  const databaseFile = getDatabaseFile(environment.DATA_DIR);
  const backupDirectory = join(installation.directory, 'backups');
  const users = await seedDatabase(databaseFile);
  const { child, getOutput } = await installation.startServer({
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MEGABYTES}`,
    LOG_LEVEL: 'error',
    BACKUP_DIR: backupDirectory,
  });

  // The first backup is a child process, which would outlive a killed server.
  await waitUntil(() => listBackups(backupDirectory).length > 0);

  return {
    ...users,
    url,
    pid: child.pid!,
    getOutput,
    sendFields: (token: string, requestName: string, fields: Fields) =>
      sendRawRequest(url, { ...encodeRequest(requestName, fields), token }),

    /** Without the tables that background jobs write on their own. */
    readState() {
      const { job_results, booking_reminders, ...tables } = readFileTables(databaseFile);
      return tables;
    },
  };
}

/** Runs the production build under a memory cap for a test file, and checks after each test that it still answers. */
export function registerCappedServer() {
  const server = {} as Awaited<ReturnType<typeof startCappedServer>>;
  let installation: Installation;
  let peakMegabytes = 0;

  beforeAll(async () => {
    installation = await createInstallation();
    Object.assign(server, await startCappedServer(installation));
  });
  afterEach(async () => {
    expect(server.getOutput()).not.toContain('request failed');
    expect((await server.sendFields(server.pupilToken, 'GET /wallet', {})).status).toBe(200);
    peakMegabytes = readPeakResidentMegabytes(server.pid);
    expect(peakMegabytes).toBeLessThan(RESIDENT_CAP_MEGABYTES);
  });
  afterAll(async () => {
    await installation.remove();
    if (IS_FULL_SIZE) console.log(`Peak resident memory of the server: ${peakMegabytes} MB`);
  });

  return server;
}
