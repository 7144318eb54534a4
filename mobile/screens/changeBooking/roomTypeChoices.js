import { getHeldRoomTerms } from '@wakala/domain/bookingChange';
import { formatDateRange } from '@wakala/domain/dates';
import { findBlockingStopSale } from '@wakala/domain/stay';

function getTermsForStay(booking, hotel, stay) {
  const roomType = hotel.roomTypes.find(({ id }) => id === booking.roomTypeId);
  const isActive = hotel.active && roomType.active;
  return getHeldRoomTerms(booking, stay, { ...roomType, isActive });
}

/** Returns the booking's own room type on the terms that it holds, then the others on sale. */
export function listRoomTypeChoices(booking, hotel) {
  const { roomTypeId, roomTypeName } = booking;
  return [
    { id: roomTypeId, name: roomTypeName, ...getTermsForStay(booking, hotel, booking) },
    ...hotel.roomTypes.filter(({ id, active }) => id !== roomTypeId && active && hotel.active),
  ];
}

/** Checks what `stay` adds in the booking's own room type. Returns messages by field path. */
export function findHeldRoomErrors(booking, hotel, stay) {
  if (stay.roomTypeId !== booking.roomTypeId) return {};
  const { isActive, stopSales } = getTermsForStay(booking, hotel, stay);
  if (!isActive) {
    return { roomTypeId: 'This room is no longer sold, so no room or night can be added' };
  }
  const stopSale = findBlockingStopSale(stopSales, stay);
  if (!stopSale) return {};
  const closedDates = formatDateRange(stopSale.startDate, stopSale.endDate);
  return { checkOut: `No room can be added: ${booking.roomTypeName} is closed ${closedDates}` };
}
