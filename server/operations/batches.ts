import type { Services, Transaction } from '../context';

/** Rows per write in a job: small enough that requests are served between batches. */
export const JOB_BATCH_SIZE = 25;

/** Repeats `processBatch`, one write each, continuing after the last id that it returned until it returns no rows. */
export async function writeInBatches(
  services: Services,
  processBatch: (tx: Transaction, afterId: string) => { id: string }[],
): Promise<void> {
  let lastId: string | undefined = '';
  while (lastId !== undefined && !services.shutdownSignal.aborted) {
    const afterId: string = lastId;
    const rows = await services.runWrite((tx) => processBatch(tx, afterId));
    lastId = rows.at(-1)?.id;
  }
}
