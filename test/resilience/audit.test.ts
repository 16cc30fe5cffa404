import { auditDatabase } from '../../server/operations/office/audit';
import { requireOk } from '../support/apiClient';
import { startSchool, TODAY, TOMORROW, type School } from '../support/school';

import { createLedgerFixture, createPupils, type RecordIds } from './support/fixtures';
import { createRowEditor, type RowEditor } from './support/rowEditor';

let school: School;
let ids: RecordIds;
let editor: RowEditor;

beforeEach(async () => {
  school = await startSchool();
  ids = await createLedgerFixture(school);
  editor = createRowEditor(school.db);
  editor.removeConstraints();
});
afterEach(() => school.stop());

/** Makes the balances match the edited ledger first, so that only the check under test can fail. */
function auditWithMatchingBalances() {
  school.db.execute(
    'UPDATE accounts SET balance_cents = (SELECT total(amount_cents) FROM ledger_entries WHERE account_id = accounts.id)',
  );
  return auditDatabase(school.db);
}

test('a consistent database passes', async () => {
  expect(await auditDatabase(school.db)).toEqual([]);
});

describe('the balance check reports', () => {
  test.each([3549, 3551])('a balance of %i cents when the entries sum to 3550', async (balanceCents) => {
    editor.updateRow('accounts', ids.account, { balance_cents: balanceCents });
    expect(await auditDatabase(school.db)).toEqual([{ check: 'balance', recordId: ids.account }]);
  });

  test('a negative balance that equals the sum of its entries', async () => {
    editor.insertCopy('ledger_entries', ids.charge, { type: 'cafeteria', booking_id: null, amount_cents: -3551 });
    expect(await auditWithMatchingBalances()).toEqual([{ check: 'balance', recordId: ids.account }]);
  });

  test('every wrong account, beyond the first page of the scan', async () => {
    const accountIds = (await createPupils(school, 7)).map((pupil) => pupil.id).sort();
    for (const id of accountIds) editor.updateRow('accounts', id, { balance_cents: 1 });
    expect(await auditDatabase(school.db)).toEqual(accountIds.map((recordId) => ({ check: 'balance', recordId })));
  });
});

test.each([
  ['a count above the live bookings', { booked_count: 2 }],
  ['a count below the live bookings', { booked_count: 0 }],
  ['a correct count above the capacity', { capacity: 0 }],
])('the seats check reports %s', async (_description, changes) => {
  editor.updateRow('dish_options', ids.dish, changes);
  expect(await auditDatabase(school.db)).toEqual([{ check: 'seats', recordId: ids.dish }]);
});

test('the doubleBooking check reports both live bookings of one diner and day', async () => {
  const duplicateId = editor.insertCopy('bookings', ids.liveBooking, { reference: 'AAAAAAAA' });
  editor.insertCopy('ledger_entries', ids.charge, { booking_id: duplicateId });
  editor.updateRow('dish_options', ids.dish, { booked_count: 2 });

  const expectedFailures = [ids.liveBooking, duplicateId]
    .sort()
    .map((recordId) => ({ check: 'doubleBooking', recordId }));
  expect(await auditWithMatchingBalances()).toEqual(expectedFailures);
});

describe.each([
  { check: 'charge', record: 'liveBooking', wrongCents: -449 },
  { check: 'refund', record: 'cancelledBooking', wrongCents: 449 },
  { check: 'credit', record: 'payment', wrongCents: 2001 },
] as const)('the $check check reports', ({ check, record, wrongCents }) => {
  test('a missing entry', async () => {
    editor.deleteRow('ledger_entries', ids[check]);
    expect(await auditWithMatchingBalances()).toEqual([{ check, recordId: ids[record] }]);
  });

  test('a second entry, even of 0 cents', async () => {
    editor.insertCopy('ledger_entries', ids[check], { amount_cents: 0 });
    expect(await auditWithMatchingBalances()).toEqual([{ check, recordId: ids[record] }]);
  });

  test('an entry that is wrong by one cent', async () => {
    editor.updateRow('ledger_entries', ids[check], { amount_cents: wrongCents });
    expect(await auditWithMatchingBalances()).toEqual([{ check, recordId: ids[record] }]);
  });
});

test('the refund check reports a refund of a live booking', async () => {
  editor.insertCopy('ledger_entries', ids.refund, { booking_id: ids.liveBooking, reverses_id: ids.charge });
  expect(await auditWithMatchingBalances()).toEqual([{ check: 'refund', recordId: ids.liveBooking }]);
});

test('the refund check reports a refund that reverses no charge', async () => {
  const refundId = editor.insertCopy('ledger_entries', ids.refund, { reverses_id: ids.credit });
  expect(await auditWithMatchingBalances()).toEqual([{ check: 'refund', recordId: refundId }]);
});

test.each(['pending', 'failed', 'expired'])(
  'the credit check reports a credited payment that is %s',
  async (status) => {
    editor.updateRow('payments', ids.payment, { status });
    expect(await auditDatabase(school.db)).toEqual([{ check: 'credit', recordId: ids.payment }]);
  },
);

describe('the nightly audit', () => {
  const getOfficeAudit = async () => (await requireOk(school.manager.get('/office'))).audit;

  beforeEach(async () => {
    await school.setTime(TODAY, '07:00:00');
    editor.updateRow('accounts', ids.account, { balance_cents: 1 });
  });

  test('does not run again before 03:00', async () => {
    await school.setTime(TOMORROW, '02:59:59');
    expect(await getOfficeAudit()).toEqual({ finishedAt: '2027-01-07T06:00:00.000Z', failures: [] });
  });

  test('shows a failure in the Office at 03:00', async () => {
    await school.setTime(TOMORROW, '03:00:00');
    expect(await getOfficeAudit()).toEqual({
      finishedAt: '2027-01-08T02:00:00.000Z',
      failures: [{ check: 'balance', recordId: ids.account }],
    });
  });

  test('clears the failure in the night after a repair', async () => {
    await school.setTime(TOMORROW, '03:00:00');
    editor.updateRow('accounts', ids.account, { balance_cents: 3550 });
    await school.setTime('2027-01-09', '03:00:00');
    expect(await getOfficeAudit()).toEqual({ finishedAt: '2027-01-09T02:00:00.000Z', failures: [] });
  });
});
