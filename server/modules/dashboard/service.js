import { BOOKING_STATUSES } from '@wakala/domain/bookingStatus';
import { getPeriod } from '@wakala/domain/dashboard';
import { addDaysToDate } from '@wakala/domain/dates';
import { hasPermission } from '@wakala/domain/permissions';
import { findBookingTotals, findSetupProgress } from './queries.js';

/** Returns undefined unless the user is a staff admin who still has to set up the database. */
async function getFirstSteps({ db, user, now }) {
  if (!hasPermission(user, 'editAgencies')) return undefined;
  const { hasBooking, ...firstSteps } = await findSetupProgress(db, now);
  const isSetUp = hasBooking || Object.values(firstSteps).every(Boolean);
  return isSetUp ? undefined : firstSteps;
}

/** Summarizes the bookings created in the last `days` business dates, today included. */
export async function getDashboard(context, { days }) {
  const { db, user, businessDate } = context;
  const period = getPeriod(businessDate, days);
  const previousPeriod = getPeriod(addDaysToDate(period.startDate, -1), days);
  const totals = await findBookingTotals(db, { agencyId: user.agencyId, period, previousPeriod });
  const dates = Array.from({ length: days }, (_, index) => addDaysToDate(period.startDate, index));

  return {
    days,
    ...period,
    countsByStatus: Object.fromEntries(
      BOOKING_STATUSES.map((status) => [status, totals.countsByStatus[status] ?? 0]),
    ),
    revenue: totals.revenue,
    previousRevenue: totals.previousRevenue,
    dailyBookings: dates.map((date) => ({ date, bookingCount: totals.countsByDate[date] ?? 0 })),
    topAgencies: hasPermission(user, 'viewAllAgencies') ? totals.topAgencies : undefined,
    firstSteps: await getFirstSteps(context),
  };
}
