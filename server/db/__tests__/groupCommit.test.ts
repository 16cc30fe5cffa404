import { connectDatabase } from '../database';
import { createCommitQueue } from '../groupCommit';

function createQueue() {
  const db = connectDatabase(':memory:');
  db.connection.exec(
    'CREATE TABLE numbers (value INTEGER PRIMARY KEY, parent REFERENCES numbers DEFERRABLE INITIALLY DEFERRED)',
  );
  return {
    db,
    enqueueWrite: createCommitQueue(db),
    insertNumber: (value: number, parent: number | null = null) =>
      db.execute('INSERT INTO numbers VALUES (?, ?)', value, parent),
  };
}

it('rolls back a write that throws, and commits the others of its batch', async () => {
  const { db, enqueueWrite, insertNumber } = createQueue();
  await Promise.allSettled([
    enqueueWrite(() => insertNumber(1)),
    enqueueWrite(() => insertNumber(2) + insertNumber(1)),
    enqueueWrite(() => insertNumber(3)),
  ]);
  expect(db.getValues('SELECT value FROM numbers')).toEqual([1, 3]);
});

it('acknowledges no write of a batch whose commit fails', async () => {
  const { db, enqueueWrite, insertNumber } = createQueue();
  const results = await Promise.allSettled([
    enqueueWrite(() => insertNumber(1)),
    enqueueWrite(() => insertNumber(2, 99)),
  ]);
  const acknowledgedCount = results.filter((result) => result.status === 'fulfilled').length;
  expect(results[1]?.status).toBe('rejected');
  expect(db.getValue('SELECT count(*) FROM numbers')).toBe(acknowledgedCount);
});
