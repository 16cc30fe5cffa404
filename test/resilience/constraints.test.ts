import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { connectDatabase, type Database } from '../../server/db/database';
import { startSchool } from '../support/school';

import { createLedgerFixture, type RecordIds } from './support/fixtures';
import { createRowEditor, type RowEditor } from './support/rowEditor';

let directory: string;
let db: Database;
let ids: RecordIds;
let editor: RowEditor;

beforeAll(async () => {
  directory = mkdtempSync(join(tmpdir(), 'forschett-constraints-'));
  const databaseFile = join(directory, 'forschett.db');
  const school = await startSchool({ databaseFile });
  ids = await createLedgerFixture(school).finally(school.stop);
  // Without the server's pragmas, so that each refusal comes from the file's own schema.
  db = connectDatabase(databaseFile);
  editor = createRowEditor(db);
});

afterAll(() => {
  db.connection.close();
  rmSync(directory, { recursive: true });
});

beforeEach(() => {
  db.execute('BEGIN');
});

afterEach(() => {
  db.execute('ROLLBACK');
});

describe('the database refuses', () => {
  test('an UPDATE of a ledger entry', () => {
    expect(() => editor.updateRow('ledger_entries', ids.charge, { amount_cents: -1 })).toThrow('cannot be updated');
  });

  test('a DELETE of a ledger entry', () => {
    expect(() => editor.deleteRow('ledger_entries', ids.charge)).toThrow('cannot be deleted');
  });

  test('a DELETE of the whole ledger', () => {
    expect(() => db.execute('DELETE FROM ledger_entries')).toThrow('cannot be deleted');
  });

  test('a DELETE of a booking', () => {
    expect(() => editor.deleteRow('bookings', ids.liveBooking)).toThrow('cannot be deleted');
  });

  test('an overdraft', () => {
    expect(() => editor.updateRow('accounts', ids.account, { balance_cents: -1 })).toThrow(
      'CHECK constraint failed: balance_cents',
    );
  });

  test.each([{ booked_count: 51 }, { capacity: 0 }])('an oversold dish: %j', (changes) => {
    expect(() => editor.updateRow('dish_options', ids.dish, changes)).toThrow('CHECK constraint failed: booked_count');
  });

  test('a second live booking for one diner and day', () => {
    expect(() => editor.insertCopy('bookings', ids.liveBooking, { reference: 'AAAAAAAA' })).toThrow(
      'UNIQUE constraint failed: bookings.date, bookings.diner_id',
    );
  });

  test('a cancelled booking that becomes live beside another', () => {
    expect(() => editor.updateRow('bookings', ids.cancelledBooking, { status: 'booked', cancelled_at: null })).toThrow(
      'UNIQUE constraint failed: bookings.date, bookings.diner_id',
    );
  });

  test.each(['charge', 'refund', 'credit'] as const)('a second %s', (entry) => {
    expect(() => editor.insertCopy('ledger_entries', ids[entry])).toThrow(
      /UNIQUE constraint failed|cannot be replaced/,
    );
  });
});

// REPLACE deletes the row that it conflicts with on any unique key, and by default fires no delete trigger.
describe('the database refuses a REPLACE of a ledger entry', () => {
  const SALE_COLUMNS = { type: 'cafeteria', booking_id: null };

  test.each(['id', 'sequence'])('through its %s', (column) => {
    const value = db.getValue(`SELECT ${column} FROM ledger_entries WHERE id = ?`, ids.charge);
    expect(() => editor.replaceWithCopy('ledger_entries', ids.charge, { ...SALE_COLUMNS, [column]: value })).toThrow(
      'cannot be replaced',
    );
  });

  test.each(['charge', 'refund', 'credit'] as const)('through a second %s', (entry) => {
    expect(() => editor.replaceWithCopy('ledger_entries', ids[entry])).toThrow('cannot be replaced');
  });
});
