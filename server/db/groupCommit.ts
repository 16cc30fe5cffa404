import type { Database } from './database';

/** Bounds how long one batch blocks the event loop. */
const MAX_BATCH_DURATION_MS = 30;

type PendingWrite = { work: () => unknown; resolve: (value: never) => void; reject: (error: unknown) => void };

export type CommitQueue = <Result>(work: () => Result) => Promise<Result>;

/**
 * Writes that arrive in one event-loop turn share a durable commit. Each runs in its own savepoint,
 * so one that throws is rolled back alone. No promise settles before the commit has.
 */
export function createCommitQueue(db: Database): CommitQueue {
  const queue: PendingWrite[] = [];

  /** Returns the function that settles the write's promise. */
  function runInSavepoint({ work, resolve, reject }: PendingWrite): () => void {
    db.execute('SAVEPOINT single_write');
    try {
      const result = work();
      db.execute('RELEASE single_write');
      return () => resolve(result as never);
    } catch (error) {
      // On a full disk or an I/O error SQLite rolls back the whole transaction, failing the batch.
      if (!db.connection.inTransaction) throw error;
      db.execute('ROLLBACK TO single_write');
      db.execute('RELEASE single_write');
      return () => reject(error);
    }
  }

  function commitBatch(): void {
    const batch = queue.splice(0, 1);
    const settlers: (() => void)[] = [];
    try {
      db.execute('BEGIN IMMEDIATE');
      const deadlineMs = performance.now() + MAX_BATCH_DURATION_MS;
      for (const write of batch) {
        settlers.push(runInSavepoint(write));
        if (performance.now() < deadlineMs) batch.push(...queue.splice(0, 1));
      }
      db.execute('COMMIT');
      for (const settle of settlers) settle();
    } catch (error) {
      for (const write of batch) write.reject(error);
      if (db.connection.inTransaction) db.execute('ROLLBACK');
    }
    if (queue.length > 0) setImmediate(commitBatch);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (queue.length === 0) setImmediate(commitBatch);
      queue.push({ work, resolve, reject });
    });
}
