import type { Input, Output } from '@contract/endpoints';
import type { WalletEntry } from '@contract/endpoints/wallet';
import { getMonth, getMonthRange } from '@contract/rules/calendar';
import { getInstantRange, getSchoolDate } from '@contract/rules/schoolTime';

import type { Actor, Reader } from '../../context';
import type { Database } from '../../db/database';
import type { Page } from '../../db/paging';
import { getBalance } from '../../db/repositories/accounts';
import { listWalletRows, sumSpending } from '../../db/repositories/ledger';
import { listPendingPayments } from '../../db/repositories/payments';
import { listRecordIds } from '../../db/repositories/people';
import { requireVisibleDiner } from '../access';

import { listOfferedMethods } from './paymentMethods';

/** Hides how somebody else paid: guardians never see each other's payment details. */
export function listWalletEntries(
  db: Database,
  actor: Actor,
  accountIds: string[],
  cursor: string | null,
): Page<WalletEntry> {
  const { rows, nextCursor } = listWalletRows(db, accountIds, cursor);
  const entries = rows.map(({ payerId, ...entry }) => {
    const isPaymentVisible = payerId === null || payerId === actor.id || actor.role === 'manager';
    return isPaymentVisible ? entry : { ...entry, paymentId: null, method: null };
  });
  return { rows: entries, nextCursor };
}

export function getWallet(reader: Reader, actor: Actor, input: Input<'getWallet'>): Output<'getWallet'> {
  const { db, now } = reader;
  const diner = requireVisibleDiner(db, actor, input.dinerId);
  const accountIds = listRecordIds(db, diner.id);
  const { rows, nextCursor } = listWalletEntries(db, actor, accountIds, input.cursor ?? null);
  const currentMonth = getMonthRange(getMonth(getSchoolDate(now)));
  return {
    ...getBalance(db, diner.id),
    transactions: rows,
    nextCursor,
    monthTotals: sumSpending(db, accountIds, getInstantRange(currentMonth)),
    pendingPayments: listPendingPayments(db, actor.id, diner.id),
    paymentMethods: listOfferedMethods(reader),
  };
}
