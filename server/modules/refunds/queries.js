import sql from 'sql-template-tag';
import { joinConditions, queryPage } from '../../database/statements.js';

const CONDITIONS_BY_STATUS = {
  awaiting: sql`refund_amount IS NULL`,
  settled: sql`refund_amount IS NOT NULL`,
};

/** Returns a page of the cancellations of debited bookings, newest cancellation first. */
export function findRefundPage(db, { status, cursor, limit }) {
  const conditions = joinConditions([
    sql`is_debited`,
    status && CONDITIONS_BY_STATUS[status],
    cursor &&
      sql`(at, booking_id) < (SELECT at, booking_id FROM cancellations WHERE booking_id = ${cursor})`,
  ]);
  const statement = sql`
    SELECT *, (SELECT name FROM agencies WHERE agencies.id = agency_id) AS agency_name
    FROM cancellations
    JOIN bookings ON bookings.id = booking_id
    WHERE ${conditions}
    ORDER BY at DESC, booking_id DESC`;
  return queryPage(db, statement, limit);
}

export async function countAwaitingRefunds(db) {
  const { count } = await db.queryRow(
    sql`SELECT count(*)::integer FROM cancellations WHERE ${CONDITIONS_BY_STATUS.awaiting}`,
  );
  return count;
}
