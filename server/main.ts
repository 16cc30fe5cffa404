import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { destination, pino } from 'pino';

import { createApp, type App } from './app';
import { createBackupJob } from './jobs/backupJob';
import { createProductionDependencies, runEntryPoint } from './production';
import { parseSettings } from './settings';
import { waitForStopSignal } from './stopSignal';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const REQUEST_TIMEOUT_MS = 120_000;
/** Above the 60 s for which reverse proxies keep idle connections. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const LISTEN_BACKLOG = 4096;

async function shutDown(server: Server, app: App): Promise<void> {
  // A keep-alive connection becomes idle only once its request has been answered.
  setInterval(() => server.closeIdleConnections(), 50);
  const stopped = Promise.all([once(server.close(), 'close'), app.stopBackgroundWork()]);
  await Promise.race([stopped, sleep(SHUTDOWN_TIMEOUT_MS)]);
  app.services.db.connection.close();
}

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const logger = pino({ level: settings.LOG_LEVEL, base: null }, destination({ sync: false }));
  const backupJob = createBackupJob({
    cliFile: join(__dirname, 'cli.js'),
    backupDirectory: settings.BACKUP_DIR,
    intervalMinutes: settings.BACKUP_INTERVAL_MINUTES,
  });
  const app = createApp(await createProductionDependencies(settings, logger), [backupJob]);

  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app.handleRequest,
  );
  server.on('upgrade', app.handleUpgrade);
  await once(server.listen({ host: settings.HOST, port: settings.PORT, backlog: LISTEN_BACKLOG }), 'listening');
  app.startJobs();
  logger.info({ host: settings.HOST, port: settings.PORT }, 'listening');

  logger.info({ signal: await waitForStopSignal() }, 'stopping');
  await shutDown(server, app);
  process.exit(0);
}

runEntryPoint(runServer);
