import type { Services } from '../../context';
import { deleteExpiredRows } from '../../db/repositories/pruning';

export async function pruneExpiredRows(services: Services): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await services.runWrite((tx) => deleteExpiredRows(tx.db, tx.now));
  } while (deletedCount > 0 && !services.shutdownSignal.aborted);
}
