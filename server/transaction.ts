import type { Dependencies, RunWrite, Transaction } from './context';
import { createCommitQueue } from './db/groupCommit';
import type { RealtimeHub } from './realtime/hub';

/** Builds the one function through which every write passes. */
export function createWriteRunner(
  { db, clock, settings }: Pick<Dependencies, 'db' | 'clock' | 'settings'>,
  hub: RealtimeHub,
): RunWrite {
  const enqueueCommit = createCommitQueue(db);

  return async (work) => {
    const deferredSteps = new Map<string, () => void>();
    const notifications: ((hub: RealtimeHub) => void)[] = [];

    const result = await enqueueCommit(() => {
      const tx: Transaction = {
        db,
        settings,
        // Read under the write lock, so that a queued request cannot slip past a deadline.
        now: clock.getNow(),
        deferOnce: (key, step) => {
          if (!deferredSteps.has(key)) deferredSteps.set(key, step);
        },
        afterCommit: (notify) => notifications.push(notify),
      };
      const workResult = work(tx);
      for (const step of deferredSteps.values()) step();
      return workResult;
    });

    for (const notify of notifications) notify(hub);
    return result;
  };
}
