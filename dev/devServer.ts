import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { pino } from 'pino';

import type { Instant } from '@contract/rules/calendar';
import { ROLES } from '@contract/vocabulary';

import { createPhotoFileStore } from '../server/adapters/photoFiles';
import { createSaferpayProvider } from '../server/adapters/saferpay';
import { createApp, type App } from '../server/app';
import type { Dependencies } from '../server/context';
import { openDatabase } from '../server/db/open';
import { createImportParser } from '../server/imports/importParser';
import { sendDueMail } from '../server/mail/delivery';
import { pushToRoles } from '../server/operations/pushes';

import { createSettableClock, type SettableClock } from './clock';
import { startListening, stopListening } from './listen';
import { createMailbox, type Mailbox } from './mailbox';
import { attachNetworkGate, type NetworkGate } from './networkGate';
import { startPaymentStandIn, type PaymentStandIn } from './payments/standIn';

const IMPORT_WORKER_FILE = join(__dirname, '../server/imports/importWorker.ts');

export type DevServerOptions = {
  port?: number;
  publicHost?: string;
  /** In memory when absent. */
  databaseFile?: string;
  /** Holds the clock at this instant. */
  now?: Instant;
  webDirectory?: string;
  mailbox?: Mailbox;
  overrides?: Partial<Dependencies>;
};

export type DevServer = NetworkGate & {
  url: string;
  app: App;
  clock: SettableClock;
  provider: PaymentStandIn;
  /** Holds the clock and runs the jobs that fell due. */
  setClock: (now: Instant | null) => Promise<void>;
  /** Sends what is due, then lists the mailbox. */
  readMail: (to?: string) => Promise<ReturnType<Mailbox['listMail']>>;
  stop: () => Promise<void>;
};

/** The real server, with a stand-in handed in for the clock, the provider, mail and the network. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { port, publicHost, databaseFile, webDirectory, mailbox = createMailbox() } = options;
  const clock = createSettableClock();
  clock.holdAt(options.now ?? null);
  const db = await openDatabase(databaseFile ?? ':memory:');
  const provider = await startPaymentStandIn(clock, publicHost);
  const photoDirectory = databaseFile ? `${databaseFile}.photos` : mkdtempSync(join(tmpdir(), 'forschett-photos-'));
  const server = createServer({ keepAliveTimeout: 65_000 });
  const url = await startListening(server, port, publicHost);

  const app = createApp({
    db,
    clock,
    payments: createSaferpayProvider(provider.settings),
    mail: mailbox,
    photos: createPhotoFileStore(photoDirectory),
    parseImport: createImportParser(IMPORT_WORKER_FILE, ['--require', 'tsx/cjs']),
    settings: { publicUrl: url, paymentMethods: ['card', 'payconiq'], trustedProxies: [], webDirectory },
    logger: pino({ level: 'warn', base: null }),
    ...options.overrides,
  });

  return {
    ...attachNetworkGate(server, app),
    url,
    app,
    clock,
    provider,
    async setClock(now) {
      clock.holdAt(now);
      await app.runDueJobs();
      // Open apps take the server's time from their overview.
      await app.services.runWrite((tx) => pushToRoles(tx, ROLES, 'me'));
    },
    async readMail(to) {
      await sendDueMail(app.services);
      return mailbox.listMail(to);
    },
    async stop() {
      await Promise.all([app.stopBackgroundWork(), stopListening(server), provider.stop()]);
      db.connection.close();
      if (!databaseFile) rmSync(photoDirectory, { recursive: true, force: true });
    },
  };
}
