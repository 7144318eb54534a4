import sql from 'sql-template-tag';
import { buildBookingConditions } from '../bookings/listQuery.js';

const TOP_AGENCY_COUNT = 5;

function buildPeriodConditions(agencyId, period) {
  return buildBookingConditions({ agencyId, dateField: 'createdAt', ...period });
}

/**
 * Aggregates the bookings created in `period`, in one snapshot and one scan. A status or date
 * without bookings is absent from `countsByStatus` or `countsByDate`.
 */
export function findBookingTotals(db, { agencyId, period, previousPeriod }) {
  // In each row of `totals`, the columns of the other grouping sets are null.
  const statement = sql`
    WITH totals AS (
      SELECT created_on, status, agency_id, count(*) AS booking_count, sum(charged_amount) AS revenue
      FROM bookings
      WHERE ${buildPeriodConditions(agencyId, period)}
      GROUP BY GROUPING SETS (created_on, status, agency_id)
    ),
    top_agencies AS (
      SELECT agency_id, booking_count, revenue FROM totals
      WHERE agency_id IS NOT NULL AND revenue > 0
      ORDER BY revenue DESC, agency_id
      LIMIT ${TOP_AGENCY_COUNT}
    )
    SELECT
      (
        SELECT coalesce(json_object_agg(status, booking_count), '{}')
        FROM totals WHERE status IS NOT NULL
      ) AS counts_by_status,
      (
        SELECT coalesce(json_object_agg(created_on, booking_count), '{}')
        FROM totals WHERE created_on IS NOT NULL
      ) AS counts_by_date,
      (SELECT coalesce(sum(revenue), 0.00) FROM totals WHERE status IS NOT NULL) AS revenue,
      (
        SELECT coalesce(sum(charged_amount), 0.00)
        FROM bookings WHERE ${buildPeriodConditions(agencyId, previousPeriod)}
      ) AS previous_revenue,
      (
        SELECT coalesce(json_agg(json_build_object(
          'agencyId', agency_id::text, 'name', name,
          'revenue', revenue::text, 'bookingCount', booking_count
        ) ORDER BY revenue DESC, agency_id), '[]')
        FROM top_agencies JOIN agencies ON agencies.id = agency_id
      ) AS top_agencies`;
  return db.queryRow(statement, { isPrepared: false });
}

/** `hasFinanceUser` also counts an invite that is still valid at `now`. */
export function findSetupProgress(db, now) {
  return db.queryRow(sql`
    SELECT
      EXISTS (SELECT FROM bookings) AS has_booking,
      EXISTS (SELECT FROM hotels) AS has_hotel,
      EXISTS (SELECT FROM agencies) AS has_agency,
      EXISTS (SELECT FROM users WHERE role = 'finance' AND status = 'active')
        OR EXISTS (
          SELECT FROM invites WHERE role = 'finance' AND status = 'pending' AND expires_at > ${now}
        ) AS has_finance_user`);
}
