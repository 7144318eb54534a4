import { assertAgencyAccess } from '../../authorization.js';
import { findRow, lockRow } from '../../database/statements.js';
import { ApiError, NotFoundError } from '../../errors.js';
import { lockAgency } from '../agencies/access.js';
import { findBookingDetail } from './detailQuery.js';

/** Returns the API's Booking, if the user may see it. */
export async function getBooking({ db, user }, bookingId) {
  const booking = await findBookingDetail(db, bookingId);
  if (!booking) throw new NotFoundError('bookingId', bookingId);
  assertAgencyAccess(user, booking.agencyId);
  return booking;
}

/** Locks the agency's row and then the booking's, the order of every write. Returns both rows. */
export async function lockBooking(context, bookingId) {
  const unlockedBooking = await findRow(context.db, 'bookings', bookingId);
  if (!unlockedBooking) throw new NotFoundError('bookingId', bookingId);
  const agency = await lockAgency(context, unlockedBooking.agencyId);
  const booking = await lockRow(context.db, 'bookings', bookingId);
  return { agency, booking };
}

/** `action` is a verb, such as "cancel". */
export function createTransitionError(action, { id, status, checkIn }) {
  return new ApiError(
    'INVALID_STATUS_TRANSITION',
    `Cannot ${action} booking ${id} with status (${status}) and checkIn (${checkIn})`,
  );
}
