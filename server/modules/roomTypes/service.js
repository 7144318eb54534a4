import { formatMoney } from '@wakala/domain/money';
import { insertRow } from '../../database/statements.js';
import { recordActivity } from '../activity/recordActivity.js';
import { lockHotel, redactNetRate } from '../hotels/access.js';
import { listHotelItems, updateHotelItem } from '../hotels/hotelItems.js';

const ITEM_TYPE = {
  tableName: 'room_types',
  idName: 'roomTypeId',
  updateEventType: 'catalog.roomTypeUpdated',
  changeFormatters: {
    Sleeps: (roomType) => String(roomType.maxOccupancy),
    'Net rate': (roomType) => formatMoney(roomType.netRatePerNight),
  },
};

export async function listRoomTypes(context, query) {
  const page = await listHotelItems(context, ITEM_TYPE, query);
  return { ...page, items: page.items.map((roomType) => redactNetRate(context.user, roomType)) };
}

/** `context.db` must be a transaction. */
export async function createRoomType(context, fields) {
  const hotel = await lockHotel(context.db, fields.hotelId);
  const roomType = await insertRow(context.db, ITEM_TYPE.tableName, fields);
  const netRate = formatMoney(roomType.netRatePerNight);
  await recordActivity(context, {
    type: 'catalog.roomTypeCreated',
    refId: hotel.id,
    summary: `Added ${roomType.name} to ${hotel.name} at ${netRate} net`,
  });
  return roomType;
}

export function updateRoomType(context, roomTypeId, fields) {
  return updateHotelItem(context, ITEM_TYPE, roomTypeId, fields);
}
