import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Input } from '@contract/endpoints';
import { DINER_ROLES } from '@contract/vocabulary';

import type { Actor, FileResult, Services } from '../../context';
import type { Page } from '../../db/paging';
import { getBalance } from '../../db/repositories/accounts';
import { listMutedAlerts } from '../../db/repositories/alerts';
import { listBookingHistory } from '../../db/repositories/bookings';
import { listCards } from '../../db/repositories/cards';
import { listFreeMealPeriods } from '../../db/repositories/freeMeals';
import { listChildren } from '../../db/repositories/links';
import { findLogin } from '../../db/repositories/logins';
import { listPaymentsOfPayer } from '../../db/repositories/payments';
import { listRecordIds } from '../../db/repositories/people';
import { listMessages } from '../../db/repositories/support';
import { requireVisiblePerson } from '../access';
import { commitAttempt } from '../attempts';
import { listWalletEntries } from '../money/wallet';

import { getPreferences } from './preferences';

async function readAllPages<Row>(readPage: (cursor: string | null) => Page<Row>): Promise<Row[]> {
  let page = readPage(null);
  const rows = [...page.rows];
  while (page.nextCursor !== null) {
    await yieldToEventLoop();
    page = readPage(page.nextCursor);
    rows.push(...page.rows);
  }
  return rows;
}

async function collectDinerData({ db, clock, settings }: Services, actor: Actor, id: string): Promise<object> {
  const recordIds = listRecordIds(db, id);
  return {
    ...getBalance(db, id),
    ...getPreferences({ db, settings, now: clock.getNow() }, actor, { id }),
    cards: listCards(db, id),
    freeMealPeriods: listFreeMealPeriods(db, id),
    bookings: await readAllPages((cursor) => listBookingHistory(db, recordIds, { cursor })),
    transactions: await readAllPages((cursor) => listWalletEntries(db, actor, recordIds, cursor)),
  };
}

async function collectLoginData({ db }: Services, id: string): Promise<object> {
  return {
    email: findLogin(db, id)?.email ?? null,
    mutedAlerts: listMutedAlerts(db, id),
    children: listChildren(db, id),
    payments: listPaymentsOfPayer(db, id),
    supportMessages: await readAllPages((cursor) => listMessages(db, id, cursor)),
  };
}

/** A guardian gets a child's canteen records, but not the child's address, payments or support thread. */
export async function exportPersonalData(
  services: Services,
  actor: Actor,
  { id }: Input<'exportPersonalData'>,
): Promise<FileResult> {
  const profile = requireVisiblePerson(services.db, actor, id);
  await commitAttempt(services, 'dataExport', actor.id);
  const data = {
    exportedAt: services.clock.getNow(),
    profile,
    ...(DINER_ROLES.includes(profile.role) ? await collectDinerData(services, actor, id) : {}),
    ...(actor.id === id || actor.role === 'manager' ? await collectLoginData(services, id) : {}),
  };
  return { body: JSON.stringify(data, null, 2), fileName: 'forschett-data.json' };
}
