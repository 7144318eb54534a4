import { hasPermission } from '@wakala/domain/permissions';

/** Returns `{ name, params }` of the screen that shows `user` the event's record, or null. */
export function getEventRoute({ category, refId, agencyId }, user) {
  switch (category) {
    case 'booking':
      return { name: 'BookingDetail', params: { bookingId: refId } };
    case 'catalog':
      return { name: 'HotelDetail', params: { hotelId: refId } };
    case 'agency':
    case 'pricing':
    case 'wallet':
      return hasPermission(user, 'viewAllAgencies')
        ? { name: 'AgencyDetail', params: { agencyId: refId } }
        : { name: 'Tabs', params: { screen: 'MyAgency' } };
    case 'invite':
    case 'user':
      return { name: 'Users', params: { agencyId: agencyId ?? undefined } };
    default:
      return null;
  }
}
