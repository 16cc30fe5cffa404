import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { DAY_MS, type Instant } from '@contract/rules/calendar';

const NAME_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)(-migration)?$/;

export type BackupReason = 'routine' | 'migration';
export type Backup = { directory: string; createdAt: Instant; reason: BackupReason };

export function buildBackupName(createdAt: Instant, reason: BackupReason): string {
  return createdAt.replaceAll(':', '-') + (reason === 'migration' ? '-migration' : '');
}

function parseBackupDirectory(directory: string): Backup | undefined {
  const [, hour, minute, second, migrationSuffix] = NAME_PATTERN.exec(basename(directory)) ?? [];
  if (!hour) return undefined;
  return { directory, createdAt: `${hour}:${minute}:${second}`, reason: migrationSuffix ? 'migration' : 'routine' };
}

/** Complete backups, newest first. */
export function listBackups(backupDirectory: string): Backup[] {
  if (!existsSync(backupDirectory)) return [];
  const names = readdirSync(backupDirectory).sort().reverse();
  return names.flatMap((name) => parseBackupDirectory(join(backupDirectory, name)) ?? []);
}

/** Backups that share a slot are redundant. Null means that the backup is past every retention period. */
function getRetentionSlot({ createdAt, reason }: Backup, now: Instant): string | null {
  const ageDays = (Date.parse(now) - Date.parse(createdAt)) / DAY_MS;
  if (ageDays > 366) return null;
  if (ageDays <= 1 || reason === 'migration') return createdAt;
  return ageDays <= 14 ? createdAt.slice(0, 10) : createdAt.slice(0, 7);
}

/** Keeps all of the last 24 hours, one a day for 14 days, and one a month plus those before migrations for a year. */
export function selectSurplusBackups(newestFirst: Backup[], now: Instant): Backup[] {
  const slots = newestFirst.map((backup) => getRetentionSlot(backup, now));
  return newestFirst.filter((_backup, index) => slots[index] === null || slots.indexOf(slots[index] ?? null) < index);
}
