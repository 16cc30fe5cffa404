import type { Profile } from '@contract/models/people';
import type { CalendarDate } from '@contract/rules/calendar';
import type { AlertKind } from '@contract/vocabulary';

import type { Database } from '../database';

import type { Recipient } from './outbox';
import { PROFILE_COLUMNS } from './people';

/** Undefined for a person without a login, or who has switched `alertKind` off. */
export function findRecipient(db: Database, personId: string, alertKind: AlertKind | null): Recipient | undefined {
  return db.getRow(
    `SELECT email, language FROM logins JOIN people ON people.id = person_id
     WHERE person_id = ? AND NOT EXISTS (SELECT 1 FROM muted_alerts WHERE person_id = people.id AND alert_kind = ?)`,
    personId,
    alertKind,
  );
}

export function listMutedAlerts(db: Database, personId: string): AlertKind[] {
  return db.getValues('SELECT alert_kind FROM muted_alerts WHERE person_id = ?', personId);
}

export function muteAlert(db: Database, personId: string, kind: AlertKind): void {
  db.execute('INSERT OR IGNORE INTO muted_alerts (person_id, alert_kind) VALUES (?, ?)', personId, kind);
}

export function unmuteAlert(db: Database, personId: string, kind: AlertKind): void {
  db.execute('DELETE FROM muted_alerts WHERE person_id = ? AND alert_kind = ?', personId, kind);
}

/** Current diners not yet checked for the week of `weekStart`, in id order. */
export function listUncheckedDiners(db: Database, weekStart: CalendarDate, afterId: string, limit: number): Profile[] {
  return db.getRows(
    `SELECT ${PROFILE_COLUMNS} FROM people
     WHERE id > ? AND role IN ('student', 'staff') AND +closed_at IS NULL AND roster_status <> 'left'
       AND NOT EXISTS (SELECT 1 FROM booking_reminders WHERE diner_id = people.id AND week_start = ?)
     ORDER BY id LIMIT ?`,
    afterId,
    weekStart,
    limit,
  );
}

export function saveBookingReminder(db: Database, dinerId: string, weekStart: CalendarDate): void {
  db.execute('REPLACE INTO booking_reminders (diner_id, week_start) VALUES (?, ?)', dinerId, weekStart);
}
