import sql from 'sql-template-tag';
import { joinConditions, queryPage } from '../../database/statements.js';
import { buildSearchPattern } from './search.js';

const DATE_COLUMNS = { checkIn: sql`bookings.check_in`, createdAt: sql`bookings.created_on` };

/** The WHERE condition of a booking filter. The list, the dashboard and the reports share it. */
export function buildBookingConditions({
  agencyId,
  status,
  search,
  dateField,
  startDate,
  endDate,
}) {
  return joinConditions([
    agencyId && sql`bookings.agency_id = ${agencyId}`,
    status && sql`bookings.status = ${status}`,
    search && sql`bookings.search_text LIKE ${buildSearchPattern(search)}`,
    startDate && sql`${DATE_COLUMNS[dateField]} >= ${startDate}`,
    endDate && sql`${DATE_COLUMNS[dateField]} <= ${endDate}`,
  ]);
}

/** Returns a page of bookings, newest first. */
export function findBookingPage(db, { cursor, limit, ...filter }) {
  const conditions = joinConditions([
    buildBookingConditions(filter),
    cursor && sql`(created_on, id) < (SELECT created_on, id FROM bookings WHERE id = ${cursor})`,
  ]);
  const statement = sql`
    SELECT *,
      (SELECT name FROM agencies WHERE agencies.id = agency_id) AS agency_name,
      (SELECT refund_amount FROM cancellations WHERE booking_id = bookings.id)
    FROM bookings
    WHERE ${conditions}
    ORDER BY created_on DESC, id DESC`;
  return queryPage(db, statement, limit);
}
