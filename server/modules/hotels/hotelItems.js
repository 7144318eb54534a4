import { runInTransaction } from '../../context.js';
import { findRow, lockRow, updateRow } from '../../database/statements.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { getVisibility } from './access.js';
import { recordCatalogUpdate } from './catalogActivity.js';
import { findHotelItemPage } from './queries.js';

// A hotel item is a room type or an add-on. An `itemType` describes one of the two, as
// `{ tableName, idName, updateEventType, changeFormatters }`.

function assertSameHotel(item, { hotelId = item.hotelId }) {
  if (hotelId !== item.hotelId) {
    throw new ValidationError(`hotelId (${hotelId}) differs from the stored ${item.hotelId}`, {
      hotelId: 'It cannot move to another hotel',
    });
  }
}

export function listHotelItems({ db, user }, itemType, query) {
  return findHotelItemPage(db, itemType.tableName, { ...query, ...getVisibility(user) });
}

export function updateHotelItem(requestContext, itemType, itemId, fields) {
  return runInTransaction(requestContext, async (context) => {
    const { db } = context;
    const oldItem = await lockRow(db, itemType.tableName, itemId);
    if (!oldItem) throw new NotFoundError(itemType.idName, itemId);
    assertSameHotel(oldItem, fields);

    const item = await updateRow(db, itemType.tableName, itemId, fields);
    const hotel = await findRow(db, 'hotels', item.hotelId);
    await recordCatalogUpdate(context, {
      type: itemType.updateEventType,
      hotelId: hotel.id,
      subject: `${item.name} at ${hotel.name}`,
      changeFormatters: itemType.changeFormatters,
      oldRecord: oldItem,
      newRecord: item,
    });
    return item;
  });
}
