import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Logger } from 'pino';

import type { PaymentProvider } from './adapters/paymentProvider';
import { createPhotoFileStore } from './adapters/photoFiles';
import { createSaferpayProvider } from './adapters/saferpay';
import { createSmtpSender } from './adapters/smtp';
import { listBackups } from './backups/catalog';
import { createBackup } from './backups/create';
import { systemClock, type Dependencies } from './context';
import { getDatabaseFile, getPhotoDirectory } from './dataFiles';
import { openDatabase } from './db/open';
import { createImportParser } from './imports/importParser';
import type { Settings } from './settings';

export function createPaymentProvider(settings: Settings): PaymentProvider {
  return createSaferpayProvider({
    apiUrl: settings.PAYMENT_API_URL,
    customerId: settings.PAYMENT_CUSTOMER_ID,
    terminalId: settings.PAYMENT_TERMINAL_ID,
    apiUser: settings.PAYMENT_API_USER,
    apiPassword: settings.PAYMENT_API_PASSWORD,
  });
}

/** The real adapters, for the server and the operator commands. Paths are relative to the built bundle. */
export async function createProductionDependencies(settings: Settings, logger: Logger): Promise<Dependencies> {
  // An empty database would be backed up at once, and thinning would then delete the good backups.
  if (!existsSync(getDatabaseFile(settings.DATA_DIR)) && listBackups(settings.BACKUP_DIR).length > 0) {
    throw new Error(
      'DATA_DIR has no database, but BACKUP_DIR has backups. Run `npm run admin -- restore latest`, or choose an empty BACKUP_DIR for a new school.',
    );
  }
  mkdirSync(settings.DATA_DIR, { recursive: true });
  const db = await openDatabase(getDatabaseFile(settings.DATA_DIR), () =>
    createBackup(settings.DATA_DIR, settings.BACKUP_DIR, systemClock.getNow(), 'migration'),
  );
  return {
    db,
    logger,
    clock: systemClock,
    payments: createPaymentProvider(settings),
    mail: createSmtpSender(settings.SMTP_URL, settings.MAIL_FROM),
    photos: createPhotoFileStore(getPhotoDirectory(settings.DATA_DIR)),
    parseImport: createImportParser(join(__dirname, 'importWorker.js')),
    settings: {
      publicUrl: settings.PUBLIC_URL,
      paymentMethods: settings.PAYMENT_METHODS,
      trustedProxies: settings.TRUSTED_PROXIES,
      webDirectory: join(__dirname, '..', 'web'),
    },
  };
}

/** Runs an entry point with private file permissions, and exits with 1 and the message if it fails. */
export function runEntryPoint(main: () => Promise<void>): void {
  process.umask(0o077);
  main().catch((error: unknown) => {
    const { message, cause } = error as Error;
    console.error(cause instanceof Error ? `${message}: ${cause.message}` : message);
    process.exit(1);
  });
}
