import sql from 'sql-template-tag';
import { formatTimestampSql } from '../../database/statements.js';

const GUESTS = sql`
  SELECT json_agg(json_build_object(
    'fullName', full_name, 'nationality', nationality, 'type', type
  ) ORDER BY position)
  FROM guests WHERE booking_id = bookings.id`;

const ADD_ONS = sql`
  SELECT coalesce(json_agg(json_build_object(
    'addOnId', add_on_id::text, 'nameSnapshot', name_snapshot,
    'unitPriceSnapshot', unit_price_snapshot::text, 'unitBasis', unit_basis,
    'stayUnits', stay_units, 'quantity', quantity, 'lineTotal', line_total::text
  ) ORDER BY add_on_id), '[]')
  FROM booking_add_ons WHERE booking_id = bookings.id`;

const CANCELLATION = sql`
  SELECT json_build_object(
    'bookingId', booking_id::text, 'reason', reason, 'isDebited', is_debited,
    'penalty', penalty::text, 'refundEstimate', refund_estimate::text,
    'refundAmount', refund_amount::text, 'byUserId', by_user_id::text,
    'at', ${formatTimestampSql(sql`at`)}
  )
  FROM cancellations WHERE booking_id = bookings.id`;

const HISTORY = sql`
  SELECT coalesce(json_agg(json_build_object(
    'id', id::text, 'type', type, 'summary', summary, 'changes', changes,
    'byUserName', (SELECT display_name FROM users WHERE users.id = by_user_id),
    'at', ${formatTimestampSql(sql`at`)}
  ) ORDER BY id), '[]')
  FROM activity_events WHERE category = 'booking' AND ref_id = bookings.id`;

const WALLET_TRANSACTIONS = sql`
  SELECT coalesce(json_agg(json_build_object(
    'id', id::text, 'type', type, 'amount', amount::text, 'balanceAfter', balance_after::text,
    'note', note, 'createdAt', ${formatTimestampSql(sql`created_at`)}
  ) ORDER BY id), '[]')
  FROM wallet_transactions WHERE booking_id = bookings.id`;

/** Returns a booking with all of its child records, read in one snapshot, or undefined. */
export function findBookingDetail(db, bookingId) {
  return db.queryRow(sql`
    SELECT bookings.*, agencies.name AS agency_name,
      hotels.city AS hotel_city, hotels.stars AS hotel_stars, hotels.address AS hotel_address,
      (SELECT refund_amount FROM cancellations WHERE booking_id = bookings.id),
      (${GUESTS}) AS guests,
      (${ADD_ONS}) AS add_ons,
      (${CANCELLATION}) AS cancellation,
      (${HISTORY}) AS history,
      (${WALLET_TRANSACTIONS}) AS wallet_transactions
    FROM bookings
    JOIN agencies ON agencies.id = bookings.agency_id
    JOIN hotels ON hotels.id = bookings.hotel_id
    WHERE bookings.id = ${bookingId}`);
}
