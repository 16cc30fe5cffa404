import { addMilliseconds, DAY_MS } from '@contract/rules/calendar';
import type { PaymentMethod } from '@contract/vocabulary';

import type { Reader, Services } from '../../context';
import { findJobResult, saveJobResult } from '../../db/repositories/jobResults';

/** The configured methods, less those that the terminal last reported as unavailable. */
export function listOfferedMethods({ db, settings }: Pick<Reader, 'db' | 'settings'>): PaymentMethod[] {
  const terminal = findJobResult(db, 'terminalMethods');
  return settings.paymentMethods.filter((method) => terminal?.methods.includes(method) ?? true);
}

/** Asks the terminal once after each start, then daily. */
export async function refreshTerminalMethods(services: Services): Promise<void> {
  const now = services.clock.getNow();
  const checkedAt = findJobResult(services.db, 'terminalMethods')?.checkedAt;
  const isFresh =
    checkedAt !== undefined && checkedAt >= services.startedAt && now < addMilliseconds(checkedAt, DAY_MS);
  if (isFresh) return;

  const methods = await services.payments.listMethods();
  await services.runWrite((tx) => saveJobResult(tx.db, 'terminalMethods', { checkedAt: now, methods }));
}
