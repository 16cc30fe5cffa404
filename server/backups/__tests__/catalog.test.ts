import { selectSurplusBackups, type Backup } from '../catalog';

it('thins 400 days of hourly backups to a day of hours, two weeks of days and a year of months', () => {
  let backups: Backup[] = [];
  for (let hour = 0; hour <= 400 * 24; hour++) {
    const createdAt = new Date(Date.UTC(2027, 0, 1, hour)).toISOString();
    backups.unshift({ directory: createdAt, createdAt, reason: 'routine' });
    const surplus = selectSurplusBackups(backups, createdAt);
    backups = backups.filter((backup) => !surplus.includes(backup));
  }

  const countSince = (instant: string) => backups.filter((backup) => backup.createdAt >= instant).length;
  expect([countSince('2028-02-04'), countSince('2028-01-22'), backups.length]).toEqual([25, 38, 50]);
  expect(backups.at(-1)?.createdAt).toBe('2027-02-28T23:00:00.000Z');
});
