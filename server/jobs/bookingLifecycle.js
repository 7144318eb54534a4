import sql from 'sql-template-tag';
import { BATCH_SIZE, runBatches } from './batches.js';

// Each batch is one statement that skips locked rows, so any number of processes can run these
// jobs at once. Neither job moves money, so neither locks an agency.

/** Without the ORDER BY, PostgreSQL expects many matches and scans the table instead of an index. */
function buildStatusUpdate({ condition, newStatus, now }) {
  return sql`
    UPDATE bookings SET status = ${newStatus}, version = version + 1, updated_at = ${now}
    WHERE id = ANY (ARRAY(
      SELECT id FROM bookings WHERE ${condition}
      ORDER BY created_on LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING id, agency_id, reference`;
}

/** Completes the confirmed bookings whose check-out date has passed. */
export function completePastStays({ db, now, businessDate }) {
  const condition = sql`status = 'confirmed' AND check_out < ${businessDate}`;
  return runBatches(
    db,
    sql`
      WITH completed AS (${buildStatusUpdate({ condition, newStatus: 'completed', now })})
      INSERT INTO activity_events (agency_id, type, ref_id, summary, at)
      SELECT agency_id, 'booking.completed', id, 'Stay completed for ' || reference, ${now}
      FROM completed
      RETURNING id`,
  );
}

/** Cancels the pending bookings whose check-in date has passed. */
export function expirePendingBookings({ db, now, businessDate }) {
  const condition = sql`status = 'pending' AND check_in < ${businessDate}`;
  return runBatches(
    db,
    sql`
      WITH expired AS (${buildStatusUpdate({ condition, newStatus: 'cancelled', now })}),
      cancellation AS (
        INSERT INTO cancellations
          (booking_id, reason, is_debited, penalty, refund_estimate, refund_amount, at)
        SELECT id, 'Not confirmed by the check-in date', false, 0, 0, 0, ${now} FROM expired
      )
      INSERT INTO activity_events (agency_id, type, ref_id, summary, at)
      SELECT agency_id, 'booking.expired', id, reference || ' expired unconfirmed', ${now}
      FROM expired
      RETURNING id`,
  );
}
