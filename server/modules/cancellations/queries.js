import sql from 'sql-template-tag';

/** Returns the booking's cancellation, or null. */
export async function findCancellation(db, bookingId) {
  return (
    (await db.queryRow(sql`SELECT * FROM cancellations WHERE booking_id = ${bookingId}`)) ?? null
  );
}

export function updateCancellationRefund(db, bookingId, { penalty, refundAmount }) {
  return db.queryRows(sql`
    UPDATE cancellations SET penalty = ${penalty}, refund_amount = ${refundAmount}
    WHERE booking_id = ${bookingId}`);
}
