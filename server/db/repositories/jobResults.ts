import type { AuditResult } from '@contract/endpoints/office';
import type { Instant } from '@contract/rules/calendar';
import type { PaymentMethod } from '@contract/vocabulary';

import type { Database } from '../database';

type JobResults = {
  audit: AuditResult;
  terminalMethods: { checkedAt: Instant; methods: PaymentMethod[] };
};

export function findJobResult<Name extends keyof JobResults>(db: Database, name: Name): JobResults[Name] | undefined {
  const json = db.getValue<string | undefined>('SELECT result FROM job_results WHERE name = ?', name);
  return json === undefined ? undefined : (JSON.parse(json) as JobResults[Name]);
}

export function saveJobResult<Name extends keyof JobResults>(db: Database, name: Name, result: JobResults[Name]): void {
  db.execute('REPLACE INTO job_results (name, result) VALUES (?, ?)', name, JSON.stringify(result));
}
