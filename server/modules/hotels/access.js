import { hasPermission } from '@wakala/domain/permissions';
import { lockRow } from '../../database/statements.js';
import { NotFoundError } from '../../errors.js';

export function getVisibility(user) {
  return { shouldIncludeInactive: hasPermission(user, 'viewInactiveCatalog') };
}

/** Returns the room type without `netRatePerNight`, unless `user` may view net rates. */
export function redactNetRate(user, roomType) {
  const { netRatePerNight, ...redactedRoomType } = roomType;
  return hasPermission(user, 'viewNetRates') ? roomType : redactedRoomType;
}

export async function lockHotel(db, hotelId) {
  const hotel = await lockRow(db, 'hotels', hotelId);
  if (!hotel) throw new NotFoundError('hotelId', hotelId);
  return hotel;
}
