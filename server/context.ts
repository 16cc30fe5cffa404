import type { Logger } from 'pino';

import type { Instant } from '@contract/rules/calendar';
import type { PaymentMethod, Role } from '@contract/vocabulary';

import type { PaymentProvider } from './adapters/paymentProvider';
import type { PhotoStore } from './adapters/photoFiles';
import type { MailSender } from './adapters/smtp';
import type { Database } from './db/database';
import type { IdempotencyKey } from './db/repositories/idempotencyKeys';
import type { ImportParser } from './imports/importParser';
import type { KeyedQueue } from './keyedQueue';
import type { RealtimeHub } from './realtime/hub';

export type Clock = { getNow: () => Instant };

export const systemClock: Clock = { getNow: () => new Date().toISOString() };

export type ServerSettings = {
  /** Without a trailing slash. */
  publicUrl: string;
  paymentMethods: PaymentMethod[];
  trustedProxies: string[];
  /** The exported web build, if this server serves one. */
  webDirectory?: string;
};

/** What an entry point hands to the server. */
export type Dependencies = {
  db: Database;
  clock: Clock;
  payments: PaymentProvider;
  mail: MailSender;
  photos: PhotoStore;
  parseImport: ImportParser;
  settings: ServerSettings;
  logger: Logger;
};

export type Reader = { db: Database; now: Instant; settings: ServerSettings };

/** The context of one atomic write. Nothing is awaited inside it. */
export type Transaction = Reader & {
  /** Runs `step` at the end of the write, still inside it. Later calls with the same key are ignored. */
  deferOnce: (key: string, step: () => void) => void;
  /** Runs `notify` once the write is durable. */
  afterCommit: (notify: (hub: RealtimeHub) => void) => void;
};

/** Runs `work` in a transaction and resolves once it is durable. A thrown error rolls it back. */
export type RunWrite = <Result>(work: (tx: Transaction) => Result) => Promise<Result>;

export type Services = Dependencies & {
  startedAt: Instant;
  /** The names of jobs whose latest run threw. */
  failingJobs: Set<string>;
  runWrite: RunWrite;
  /** Serialises work per key within this process. */
  runExclusive: KeyedQueue;
  /** Aborted when the server stops. Long jobs check it between steps. */
  shutdownSignal: AbortSignal;
};

/** Whoever an operation acts as. */
export type Actor = { id: string; role: Role };

/** The signed-in person behind a request. */
export type Caller = Actor & { tokenHash: string };

/** The parts of a request that only asynchronous operations handle themselves. */
export type RequestExtras = { file?: Buffer; idempotencyKey?: IdempotencyKey };

/** The result of an endpoint whose output is a media type. With `fileName` it is a download. */
export type FileResult = { body: string | Buffer | AsyncIterable<string>; fileName?: string };
