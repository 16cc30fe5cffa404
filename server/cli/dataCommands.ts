import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { FORMATTERS } from '@contract/formatting';

import { listBackups } from '../backups/catalog';
import { createBackup } from '../backups/create';
import { restoreBackup } from '../backups/restore';
import { systemClock } from '../context';
import { getDatabaseFile } from '../dataFiles';
import { runAudit } from '../operations/office/audit';
import type { Settings } from '../settings';

import { openServices } from './services';

function requireDatabase(settings: Settings): void {
  const file = getDatabaseFile(settings.DATA_DIR);
  if (!existsSync(file)) throw new Error(`${file} does not exist. Check DATA_DIR.`);
}

export async function runBackupCommand(settings: Settings): Promise<void> {
  requireDatabase(settings);
  console.log(
    `Backup written to ${await createBackup(settings.DATA_DIR, settings.BACKUP_DIR, systemClock.getNow(), 'routine')}`,
  );
}

export async function runRestoreCommand(settings: Settings, [source]: string[]): Promise<void> {
  const backups = listBackups(settings.BACKUP_DIR).map((backup) => backup.directory);
  const directory = source === 'latest' ? backups[0] : source;
  if (!directory)
    throw new Error(
      [`Name a backup's directory, or "latest". ${settings.BACKUP_DIR} has ${backups.length}:`, ...backups].join('\n'),
    );

  const { cutOff, replacedDirectory } = await restoreBackup(
    resolve(directory),
    settings.DATA_DIR,
    systemClock.getNow(),
  );
  console.log(`Restored. Cut-off: ${cutOff} (${FORMATTERS.en.formatDateTime(cutOff)} in Luxembourg).`);
  if (replacedDirectory) console.log(`The replaced data is kept in ${replacedDirectory}`);
  console.log(
    'Everyone is signed out. Later bookings and top-ups are missing: see "After a restore" in docs/server.md.',
  );
}

export async function runAuditCommand(settings: Settings): Promise<void> {
  requireDatabase(settings);
  const failures = await runAudit(await openServices(settings));
  if (failures.length > 0) {
    throw new Error(['Audit failed:', ...failures.map(({ check, recordId }) => `  ${check} ${recordId}`)].join('\n'));
  }
  console.log('Audit passed.');
}
