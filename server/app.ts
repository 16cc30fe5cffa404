import type { RequestListener } from 'node:http';

import express from 'express';

import { Refusal } from '@contract/refusals';

import type { Dependencies, Services } from './context';
import { JOBS } from './jobs/schedule';
import { createScheduler, type Job, type Scheduler } from './jobs/scheduler';
import { createKeyedQueue } from './keyedQueue';
import { createRealtimeHub } from './realtime/hub';
import { createSocketServer, type SocketServer } from './realtime/socketServer';
import { createErrorHandler } from './routes/responses';
import { addApiRoutes } from './routes/router';
import { addWebAppRoutes } from './routes/webApp';
import { createWriteRunner } from './transaction';

export type App = Pick<Scheduler, 'startJobs' | 'runDueJobs'> & {
  services: Services;
  handleRequest: RequestListener;
  handleUpgrade: SocketServer['handleUpgrade'];
  /** Closes the sockets and waits for running jobs. The entry point closes the listener and the database. */
  stopBackgroundWork: () => Promise<void>;
};

function createRequestListener(services: Services): RequestListener {
  const { trustedProxies, webDirectory, publicUrl } = services.settings;
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', trustedProxies);

  addApiRoutes(app, services);
  if (webDirectory) addWebAppRoutes(app, webDirectory, publicUrl);
  app.use((_request, _response, next) => next(new Refusal('not_found')));
  app.use(createErrorHandler(services.logger));
  return app;
}

/** Builds the whole server from what the entry point hands in. */
export function createApp(dependencies: Dependencies, extraJobs: Job[] = []): App {
  const shutdown = new AbortController();
  const hub = createRealtimeHub(dependencies);
  const services: Services = {
    ...dependencies,
    startedAt: dependencies.clock.getNow(),
    failingJobs: new Set(),
    runWrite: createWriteRunner(dependencies, hub),
    runExclusive: createKeyedQueue(),
    shutdownSignal: shutdown.signal,
  };
  const { handleUpgrade, closeSockets } = createSocketServer(dependencies, hub);
  const { startJobs, runDueJobs, waitForJobs } = createScheduler(services, [...JOBS, ...extraJobs]);

  return {
    services,
    handleRequest: createRequestListener(services),
    handleUpgrade,
    startJobs,
    runDueJobs,
    async stopBackgroundWork() {
      shutdown.abort();
      closeSockets();
      await waitForJobs();
    },
  };
}
