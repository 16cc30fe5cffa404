import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { buildSync } from 'esbuild';

import { addMilliseconds, MINUTE_MS } from '@contract/rules/calendar';

import { startPaymentStandIn } from '../../../dev/payments/standIn';
import { connectDatabase, type Database } from '../../../server/db/database';
import { createApiClient } from '../../support/apiClient';
import { startProcess, waitUntil } from '../../support/processes';
import { startSchool, TODAY, type School } from '../../support/school';

const START_INSTANT = `${TODAY}T06:00:00.000Z`;
const ULIMIT_BLOCK_BYTES = 512;

/** Packages without native code are bundled too, which shortens each start. */
function bundleServer(outputDirectory: string) {
  const bundleFile = join(outputDirectory, 'server.js');
  buildSync({
    entryPoints: [join(__dirname, 'serverEntry.ts')],
    outfile: bundleFile,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3', 'sharp', '@node-rs/argon2'],
  });
  cpSync('server/db/migrations', join(outputDirectory, 'migrations'), { recursive: true });
  return bundleFile;
}

function limitFileSize(command: string[], maxFileBytes: number) {
  return ['sh', '-c', `ulimit -f ${maxFileBytes / ULIMIT_BLOCK_BYTES} && exec "$@"`, 'sh', ...command];
}

/** One database file and one payment stand-in, for any number of server processes. */
export async function createCluster() {
  const directory = mkdtempSync(join(tmpdir(), 'forschett-cluster-'));
  const databaseFile = join(directory, 'forschett.db');
  const command = [process.execPath, bundleServer(directory)];
  const provider = await startPaymentStandIn({ getNow: () => START_INSTANT });
  const processes: ReturnType<typeof startProcess>[] = [];

  return {
    provider,

    /** Closes its connection afterwards: while one stays open, a restart skips WAL recovery. */
    async populateDatabase<Fixture>(createFixture: (school: School) => Promise<Fixture>) {
      const school = await startSchool({ databaseFile });
      try {
        return await createFixture(school);
      } finally {
        await school.stop();
      }
    },

    async readDatabase<Result>(read: (db: Database) => Result | Promise<Result>) {
      const db = connectDatabase(databaseFile, { readonly: true });
      try {
        return await read(db);
      } finally {
        db.connection.close();
      }
    },

    /** The server's clock is held `elapsedMinutes` after 07:00 on TODAY. */
    async startServer({ elapsedMinutes = 0, maxFileBytes }: { elapsedMinutes?: number; maxFileBytes?: number } = {}) {
      const now = addMilliseconds(START_INSTANT, elapsedMinutes * MINUTE_MS);
      const server = startProcess(maxFileBytes ? limitFileSize(command, maxFileBytes) : command, {
        NODE_PATH: resolve('node_modules'),
        SERVER_OPTIONS: JSON.stringify({ databaseFile, now, providerSettings: provider.settings }),
      });
      processes.push(server);
      const url = await waitUntil(() => {
        if (server.child.exitCode !== null) throw new Error(`The server exited at start: ${server.getOutput()}`);
        return /Listening on (\S+)\n/.exec(server.getOutput())?.[1];
      });
      return {
        url,
        createClient: (user: { token: string }) => createApiClient(url, user.token),
        /** Resolves with the exit code, which is null unless the process had ended by itself. */
        kill: () => server.stop('SIGKILL'),
      };
    },

    async remove() {
      await Promise.all(processes.map((server) => server.stop('SIGKILL')));
      await provider.stop();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof createCluster>>;
export type ServerProcess = Awaited<ReturnType<Cluster['startServer']>>;
