import { USER_STATUSES } from '@wakala/domain/schemas/users';
import { normalizeSearchText } from '@wakala/domain/search';
import sql from 'sql-template-tag';
import { escapeLikePattern, joinConditions, queryPage } from '../../database/statements.js';

/** Users and pending invitees. `record_id` is the id in the row's own table. */
const USERS_AND_INVITEES = sql`
  SELECT id::text, id AS record_id, email, display_name, search_text AS sort_text, role, agency_id,
    status, created_at, NULL AS invite_id, NULL AS expires_at
  FROM users
  UNION ALL
  SELECT 'invited-' || id, id, email, NULL, email, role, agency_id,
    'invited', created_at, id, expires_at
  FROM invites WHERE status = 'pending'`;

function buildSearchCondition(search) {
  const namePattern = `%${escapeLikePattern(normalizeSearchText(search))}%`;
  const emailPattern = `%${escapeLikePattern(search.toLowerCase())}%`;
  return sql`(entries.sort_text LIKE ${namePattern} OR entries.email LIKE ${emailPattern}
    OR agencies.search_text LIKE ${namePattern})`;
}

function buildStatusPosition(status) {
  return sql`array_position(${USER_STATUSES}::text[], ${status})`;
}

const SORT_KEY = sql`${buildStatusPosition(sql`entries.status`)}, sort_text, record_id`;

/** The cursor holds the status, so paging is unaffected if its user is deactivated meanwhile. */
function buildCursorCondition(cursor) {
  const [status, recordId] = cursor.split('-');
  const sortText =
    status === 'invited'
      ? sql`SELECT email FROM invites WHERE id = ${recordId}`
      : sql`SELECT search_text FROM users WHERE id = ${recordId}`;
  return sql`(${SORT_KEY}) > (${buildStatusPosition(status)}, (${sortText}), ${recordId})`;
}

export async function findUserPage(
  db,
  { agencyId, shouldExcludeStaff, isStaff, status, search, cursor, limit, now },
) {
  const conditions = joinConditions([
    agencyId && sql`agency_id = ${agencyId}`,
    shouldExcludeStaff && sql`agency_id IS NOT NULL`,
    isStaff !== undefined && sql`(agency_id IS NULL) = ${isStaff}`,
    status && sql`entries.status = ${status}`,
    search && buildSearchCondition(search),
    cursor && buildCursorCondition(cursor),
  ]);
  const { items, nextCursor } = await queryPage(
    db,
    sql`
      SELECT entries.*, agencies.name AS agency_name,
        (expires_at <= ${now}) IS TRUE AS is_invite_expired
      FROM (${USERS_AND_INVITEES}) AS entries LEFT JOIN agencies ON agencies.id = agency_id
      WHERE ${conditions}
      ORDER BY ${SORT_KEY}`,
    limit,
  );
  const lastItem = items.at(-1);
  return { items, nextCursor: nextCursor && `${lastItem.status}-${lastItem.recordId}` };
}

/** The lock is released when the transaction ends. */
export function acquireAccountsLock(db) {
  return db.queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('accounts'))`);
}

export function findOtherActiveStaffAdmin(db, userId) {
  return db.queryRow(sql`
    SELECT id FROM users WHERE role = 'staffAdmin' AND status = 'active' AND id <> ${userId} LIMIT 1`);
}
