import { BOOKING_STATUS_APPEARANCES } from '../constants/bookingStatuses';

const APPEARANCES_BY_TYPE = {
  'booking.created': BOOKING_STATUS_APPEARANCES.pending,
  'booking.confirmed': BOOKING_STATUS_APPEARANCES.confirmed,
  'booking.cancelled': BOOKING_STATUS_APPEARANCES.cancelled,
  'booking.completed': BOOKING_STATUS_APPEARANCES.completed,
  'booking.expired': BOOKING_STATUS_APPEARANCES.cancelled,
  'booking.refunded': { icon: 'cash-refund', tone: 'info' },
};

const APPEARANCES_BY_CATEGORY = {
  booking: { icon: 'pencil-outline', tone: 'neutral' },
  wallet: { icon: 'wallet-outline', tone: 'brand' },
  agency: { icon: 'briefcase-outline', tone: 'neutral' },
  pricing: { icon: 'tag-outline', tone: 'neutral' },
  catalog: { icon: 'bed-king-outline', tone: 'neutral' },
  user: { icon: 'account-outline', tone: 'neutral' },
  invite: { icon: 'email-outline', tone: 'neutral' },
};

/** For a category that the server added after this version of the app. */
const DEFAULT_APPEARANCE = { icon: 'pulse', tone: 'neutral' };

/** Returns the `icon` and `tone` of an activity event's `type`, which is "<category>.<event>". */
export function getEventAppearance(type) {
  const [category] = type.split('.');
  return APPEARANCES_BY_TYPE[type] ?? APPEARANCES_BY_CATEGORY[category] ?? DEFAULT_APPEARANCE;
}
