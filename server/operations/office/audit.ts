import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { AuditResult } from '@contract/endpoints/office';
import { addMilliseconds, HOUR_MS, type Instant } from '@contract/rules/calendar';
import { getSchoolDate } from '@contract/rules/schoolTime';

import type { Services } from '../../context';
import type { Database } from '../../db/database';
import { AUDIT_SCANS } from '../../db/repositories/audit';
import { findJobResult, saveJobResult } from '../../db/repositories/jobResults';

const MAX_REPORTED_FAILURES = 100;
const NIGHTLY_HOUR = 3;

/** Checks every record in small steps, so that the server keeps answering meanwhile. */
export async function auditDatabase(db: Database, signal?: AbortSignal): Promise<AuditResult['failures']> {
  const failures: AuditResult['failures'] = [];
  for (const scanRecords of AUDIT_SCANS) {
    let cursor: string | undefined = '';
    while (cursor !== undefined && failures.length < MAX_REPORTED_FAILURES) {
      signal?.throwIfAborted();
      const records = scanRecords(db, cursor);
      for (const { recordId, failedCheck } of records) {
        if (failedCheck) failures.push({ check: failedCheck, recordId });
      }
      cursor = records.at(-1)?.recordId;
      await yieldToEventLoop();
    }
  }
  return failures.slice(0, MAX_REPORTED_FAILURES);
}

function getAuditDay(instant: Instant): string {
  return getSchoolDate(addMilliseconds(instant, -NIGHTLY_HOUR * HOUR_MS));
}

export async function runAudit(services: Services): Promise<AuditResult['failures']> {
  const failures = await auditDatabase(services.db, services.shutdownSignal);
  if (failures.length > 0) services.logger.error({ failures }, 'audit failed');
  await services.runWrite((tx) => saveJobResult(tx.db, 'audit', { finishedAt: tx.now, failures }));
  return failures;
}

export async function runNightlyAudit(services: Services): Promise<void> {
  const lastAudit = findJobResult(services.db, 'audit');
  const isDue = !lastAudit || getAuditDay(lastAudit.finishedAt) !== getAuditDay(services.clock.getNow());
  if (isDue) await runAudit(services);
}
