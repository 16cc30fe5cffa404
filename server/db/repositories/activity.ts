import type { Activity } from '@contract/endpoints/office';

import type { Database } from '../database';
import { buildPage, PAGE_LIMIT, type Page } from '../paging';

export function insertActivity(
  db: Database,
  activity: Omit<Activity, 'actorName' | 'personName'> & { actorId: string; personId: string | null },
): void {
  db.execute(
    `INSERT INTO activity_log (id, actor_id, action, person_id, created_at, details)
     VALUES (@id, @actorId, @action, @personId, @createdAt, ?)`,
    activity,
    JSON.stringify(activity.details),
  );
}

export function listActivities(db: Database, cursor: string | null): Page<Activity> {
  const rows = db.getRows<Omit<Activity, 'details'> & { details: string }>(
    `SELECT activity_log.id, action, details, activity_log.created_at AS createdAt,
       trim(actor.first_name || ' ' || actor.last_name) AS actorName,
       trim(person.first_name || ' ' || person.last_name) AS personName
     FROM activity_log
     JOIN people AS actor ON actor.id = actor_id
     LEFT JOIN people AS person ON person.id = person_id
     WHERE @cursor IS NULL OR sequence < (SELECT sequence FROM activity_log WHERE id = @cursor)
     ORDER BY sequence DESC ${PAGE_LIMIT}`,
    { cursor },
  );
  return buildPage(rows.map((row) => ({ ...row, details: JSON.parse(row.details) as Activity['details'] })));
}
