import type { Services } from '../../context';
import { deleteExpiredRows, RETENTION_RULES } from '../../db/repositories/pruning';

export async function pruneExpiredRows(services: Services): Promise<void> {
  for (const rule of RETENTION_RULES) {
    let deletedCount = Infinity;
    while (deletedCount > 0 && !services.shutdownSignal.aborted) {
      deletedCount = await services.runWrite((tx) => deleteExpiredRows(tx.db, rule, tx.now));
    }
  }
}
