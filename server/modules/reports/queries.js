import sql from 'sql-template-tag';
import { joinConditions } from '../../database/statements.js';
import { buildBookingConditions } from '../bookings/listQuery.js';

/** The best plan depends on the filter's values. */
const QUERY_OPTIONS = { isPrepared: false };

/** 0.00 unless the booking is cancelled, and null while its refund is awaited. */
const REFUND_AMOUNT = sql`
  CASE WHEN bookings.status = 'cancelled'
    THEN (SELECT refund_amount FROM cancellations WHERE booking_id = bookings.id)
    ELSE 0.00
  END`;

/** Returns up to `limit` rows in the order of the bookings list, starting after `previousRow`. */
export function findReportRows(db, filter, { previousRow, limit }) {
  const conditions = joinConditions([
    buildBookingConditions(filter),
    previousRow && sql`(created_on, id) < (${previousRow.createdOn}, ${previousRow.id})`,
  ]);
  const statement = sql`
    SELECT id, reference, created_on, status, hotel_name, room_type_name, lead_guest_name,
      guest_count, check_in, check_out, nights, rooms,
      room_total, add_on_total, grand_total, ${REFUND_AMOUNT} AS refund_amount, charged_amount,
      (SELECT name FROM agencies WHERE agencies.id = agency_id) AS agency_name
    FROM bookings
    WHERE ${conditions}
    ORDER BY created_on DESC, id DESC
    LIMIT ${limit}`;
  return db.queryRows(statement, QUERY_OPTIONS);
}

export function findReportTotals(db, filter) {
  const statement = sql`
    SELECT count(*)::integer AS booking_count, coalesce(sum(charged_amount), 0.00) AS charged_amount
    FROM bookings
    WHERE ${buildBookingConditions(filter)}`;
  return db.queryRow(statement, QUERY_OPTIONS);
}
