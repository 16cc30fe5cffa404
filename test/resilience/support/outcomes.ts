import type { Reply } from '../../support/apiClient';

/** Counts replies by refusal code. Successful ones count under `ok`. */
export function countOutcomes(replies: Reply[]) {
  const counts: Record<string, number> = {};
  for (const { status, body } of replies) {
    const outcome = status === 200 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
