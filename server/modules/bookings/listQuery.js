import sql from 'sql-template-tag';
import { joinConditions, queryPage } from '../../database/statements.js';
import { buildSearchConditions } from './search.js';

// A filter has two kinds of conditions. A range selects part of an index that is in list order:
// an agency, a status or creation dates. A predicate does not: a search or check-in dates.

const NEWEST_FIRST = sql`ORDER BY created_on DESC, id DESC`;
const MAX_SCANNED_ROWS = 5000;

function buildDateConditions({ dateField, startDate, endDate }) {
  const buildBounds = (column) =>
    joinConditions([
      startDate && sql`${column} >= ${startDate}`,
      endDate && sql`${column} <= ${endDate}`,
    ]);
  if (dateField === 'createdAt') return { range: buildBounds(sql`bookings.created_on`) };
  return {
    // No booking is created after its check-in date.
    range: endDate && sql`bookings.created_on <= ${endDate}`,
    predicate: buildBounds(sql`bookings.check_in`),
  };
}

function splitFilter({ agencyId, status, search, ...dates }) {
  const conditions = [
    agencyId && { range: sql`bookings.agency_id = ${agencyId}` },
    status && { range: sql`bookings.status = ${status}` },
    search && buildSearchConditions(search),
    (dates.startDate || dates.endDate) && buildDateConditions(dates),
  ].filter(Boolean);
  return {
    ranges: conditions.flatMap(({ range }) => range ?? []),
    predicates: conditions.flatMap(({ predicate }) => predicate ?? []),
  };
}

/** The WHERE condition of a booking filter. The list, the dashboard and the reports share it. */
export function buildBookingConditions(filter) {
  const { ranges, predicates } = splitFilter(filter);
  return joinConditions([...ranges, ...predicates]);
}

/** `source` is the rest of a FROM clause, and names its rows `bookings`. */
function queryBookingPage(db, source, limit) {
  const statement = sql`
    SELECT *,
      (SELECT name FROM agencies WHERE agencies.id = agency_id) AS agency_name,
      (SELECT refund_amount FROM cancellations WHERE booking_id = bookings.id)
    FROM ${source} ${NEWEST_FIRST}`;
  return queryPage(db, statement, limit);
}

/** Tests the newest bookings in `ranges` until the page is full. It is fast for frequent matches. */
function scanNewestBookings(db, { ranges, predicates, limit }) {
  const source = sql`
    (SELECT * FROM bookings WHERE ${joinConditions(ranges)} ${NEWEST_FIRST} LIMIT ${MAX_SCANNED_ROWS})
    AS bookings WHERE ${joinConditions(predicates)}`;
  return queryBookingPage(db, source, limit);
}

/** Looks up every match and sorts them. It is fast for rare matches. */
function sortAllMatches(db, { ranges, predicates, limit }) {
  // OFFSET 0 makes PostgreSQL plan the inner query without regard to the order and the limit.
  const source = sql`
    bookings WHERE id = ANY (ARRAY(
      SELECT id FROM (
        SELECT id, created_on FROM bookings
        WHERE ${joinConditions([...ranges, ...predicates])} OFFSET 0
      ) AS matches
      ${NEWEST_FIRST} LIMIT ${limit + 1}
    ))`;
  return queryBookingPage(db, source, limit);
}

/**
 * Returns a page of bookings, newest first. Given a single query, PostgreSQL assumes that matches
 * are spread evenly, and reads the whole table in list order when they are not.
 */
export async function findBookingPage(db, { cursor, limit, ...filter }) {
  const { ranges, predicates } = splitFilter(filter);
  if (cursor) {
    ranges.push(sql`(created_on, id) < (SELECT created_on, id FROM bookings WHERE id = ${cursor})`);
  }
  if (predicates.length === 0) {
    return queryBookingPage(db, sql`bookings WHERE ${joinConditions(ranges)}`, limit);
  }
  const page = await scanNewestBookings(db, { ranges, predicates, limit });
  return page.nextCursor ? page : sortAllMatches(db, { ranges, predicates, limit });
}
