import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { addMilliseconds, MINUTE_MS } from '@contract/rules/calendar';

import { listBackups } from '../backups/catalog';

import type { Job } from './scheduler';

type BackupSchedule = { cliFile: string; backupDirectory: string; intervalMinutes: number };

/** Runs the backup command as a child process, because flushing a large copy would block requests. */
export function createBackupJob({ cliFile, backupDirectory, intervalMinutes }: BackupSchedule): Job {
  return {
    name: 'backup',
    intervalMs: Math.min(intervalMinutes, 5) * MINUTE_MS,
    async run({ clock, shutdownSignal }) {
      const [latest] = listBackups(backupDirectory);
      if (latest && clock.getNow() < addMilliseconds(latest.createdAt, intervalMinutes * MINUTE_MS)) return;
      await promisify(execFile)(process.execPath, [cliFile, 'backup'], { signal: shutdownSignal });
    },
  };
}
