import sql from 'sql-template-tag';
import { joinConditions, queryPage } from '../../database/statements.js';

const IS_ABOUT_STAFF_USER = sql`(category IN ('user', 'invite') AND agency_id IS NULL)`;

/**
 * Returns a page of events, newest first.
 *
 * `agencyId` is matched as a range and sorted by, so that only the (agency_id, id) index yields the
 * order. With an equality, PostgreSQL scans the primary key for a large agency instead, and reads
 * every other agency's events from before that agency's first event or after its last.
 */
export function findActivityPage(
  db,
  { agencyId, categories, shouldIncludeStaffUsers, cursor, limit },
) {
  const conditions = joinConditions([
    sql`category = ANY (${categories})`,
    !shouldIncludeStaffUsers && sql`NOT ${IS_ABOUT_STAFF_USER}`,
    agencyId && sql`agency_id BETWEEN ${agencyId} AND ${agencyId}`,
    cursor && sql`id < ${cursor}`,
  ]);
  const statement = sql`
    SELECT *,
      (SELECT name FROM agencies WHERE agencies.id = activity_events.agency_id) AS agency_name,
      (SELECT display_name FROM users WHERE users.id = by_user_id) AS by_user_name
    FROM activity_events
    WHERE ${conditions}
    ORDER BY ${agencyId ? sql`agency_id DESC, id DESC` : sql`id DESC`}`;
  return queryPage(db, statement, limit);
}
