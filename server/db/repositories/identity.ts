import type { Database } from '../database';

// A new table that refers to a person needs a statement in each of these two lists.

/** `OR IGNORE` keeps the target's row where both records have one. */
const MOVE_STATEMENTS = [
  'UPDATE logins SET person_id = @targetId WHERE person_id = @sourceId',
  'UPDATE sessions SET person_id = @targetId WHERE person_id = @sourceId',
  'UPDATE OR IGNORE idempotency_keys SET caller_id = @targetId WHERE caller_id = @sourceId',
  'UPDATE OR IGNORE muted_alerts SET person_id = @targetId WHERE person_id = @sourceId',
  'UPDATE OR IGNORE parent_links SET child_id = @targetId WHERE child_id = @sourceId',
  'UPDATE cards SET diner_id = @targetId WHERE diner_id = @sourceId',
  'UPDATE OR REPLACE allergies SET diner_id = @targetId WHERE diner_id = @sourceId AND set_by_guardian',
  'UPDATE OR IGNORE allergies SET diner_id = @targetId WHERE diner_id = @sourceId',
  'UPDATE free_meal_periods SET diner_id = @targetId WHERE diner_id = @sourceId',
  'UPDATE standing_orders SET set_by_id = @targetId WHERE diner_id = @sourceId AND set_by_id = @sourceId',
  'UPDATE OR IGNORE standing_orders SET diner_id = @targetId WHERE diner_id = @sourceId',
  // Where both records were served on one day, the source's booking stays and is read through `merged_into_id`.
  'UPDATE OR IGNORE bookings SET diner_id = @targetId WHERE diner_id = @sourceId',
  'UPDATE payments SET account_id = @targetId WHERE account_id = @sourceId',
  'UPDATE payments SET payer_id = @targetId WHERE payer_id = @sourceId',
  `UPDATE support_messages SET thread_owner_id = @targetId, author_id = iif(author_id = @sourceId, @targetId, author_id)
   WHERE thread_owner_id = @sourceId`,
  'UPDATE activity_log SET person_id = @targetId WHERE person_id = @sourceId',
];

const DELETE_STATEMENTS = [
  'DELETE FROM outbox WHERE recipient = (SELECT email FROM logins WHERE person_id = @id)',
  'DELETE FROM logins WHERE person_id = @id',
  'DELETE FROM sessions WHERE person_id = @id',
  'DELETE FROM idempotency_keys WHERE caller_id = @id',
  // The counter's and till's stored answers name the diner. Their keys stay, so that a retry is still a replay.
  `UPDATE idempotency_keys SET response = json_replace(response, '$.diner.firstName', '', '$.diner.lastName', '',
     '$.diner.className', NULL, '$.allergyMatches', json('[]'))
   WHERE response ->> '$.diner.id' = @id`,
  'DELETE FROM muted_alerts WHERE person_id = @id',
  'DELETE FROM parent_links WHERE child_id = @id OR parent_id = @id',
  'DELETE FROM pupil_codes WHERE diner_id = @id',
  'DELETE FROM cards WHERE diner_id = @id',
  'DELETE FROM allergies WHERE diner_id = @id',
  'DELETE FROM free_meal_periods WHERE diner_id = @id',
  'DELETE FROM standing_orders WHERE diner_id = @id',
  'DELETE FROM booking_reminders WHERE diner_id = @id',
  'DELETE FROM support_messages WHERE thread_owner_id = @id',
  `UPDATE bookings SET accepted_allergens = '[]', flagged_allergens = '[]' WHERE diner_id = @id`,
  `UPDATE activity_log SET details = json_remove(details, '$.label') WHERE person_id = @id`,
];

export function movePersonalRows(db: Database, parameters: { sourceId: string; targetId: string }): void {
  for (const sql of MOVE_STATEMENTS) db.execute(sql, parameters);
}

export function deletePersonalRows(db: Database, id: string): void {
  for (const sql of DELETE_STATEMENTS) db.execute(sql, { id });
}
