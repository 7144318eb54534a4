import { addDaysToDate, formatDateRange } from '@wakala/domain/dates';
import { runInTransaction } from '../../context.js';
import { findRow, insertRow } from '../../database/statements.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { recordActivity } from '../activity/recordActivity.js';
import {
  deleteStopSaleRow,
  findCoveringStopSale,
  insertMergedStopSale,
  lockRoomType,
} from './queries.js';

// The stop-sales of a room type never overlap or adjoin, so deleting one always reopens its nights.

function describeNights(roomType, { startDate, endDate }) {
  return `${roomType.name} at ${roomType.hotelName} for ${formatDateRange(startDate, endDate)}`;
}

function assertNotEnded({ endDate }, businessDate) {
  if (endDate < businessDate) {
    throw new ValidationError(`endDate (${endDate}) is before businessDate (${businessDate})`, {
      endDate: 'The last night cannot be in the past',
    });
  }
}

function assertWithinStopSale(range, { startDate, endDate }) {
  for (const [fieldName, date] of Object.entries(range)) {
    if (date < startDate || date > endDate) {
      throw new ValidationError(
        `${fieldName} (${date}) is outside the stop-sale (${startDate} through ${endDate})`,
        { [fieldName]: 'Choose a closed night' },
      );
    }
  }
}

/** Returns the parts of `stopSale` before and after `range`, omitting an empty one. */
function subtractRange({ roomTypeId, startDate, endDate }, range) {
  return [
    { roomTypeId, startDate, endDate: addDaysToDate(range.startDate, -1) },
    { roomTypeId, startDate: addDaysToDate(range.endDate, 1), endDate },
  ].filter((part) => part.startDate <= part.endDate);
}

/** Returns the stop-sale that closes the nights. A repeated request writes nothing. */
export function createStopSale(requestContext, fields) {
  assertNotEnded(fields, requestContext.businessDate);
  return runInTransaction(requestContext, async (context) => {
    const { db } = context;
    const roomType = await lockRoomType(db, fields.roomTypeId);
    if (!roomType) throw new NotFoundError('roomTypeId', fields.roomTypeId);
    const coveringStopSale = await findCoveringStopSale(db, fields);
    if (coveringStopSale) return coveringStopSale;

    const stopSale = await insertMergedStopSale(db, fields);
    await recordActivity(context, {
      type: 'catalog.nightsClosed',
      refId: roomType.hotelId,
      summary: `Closed ${describeNights(roomType, fields)}`,
    });
    return stopSale;
  });
}

/** Reopens the nights from `startDate` through `endDate`, which default to the stop-sale's own. */
export function deleteStopSale(requestContext, stopSaleId, { startDate, endDate }) {
  return runInTransaction(requestContext, async (context) => {
    const { db } = context;
    const unlockedRow = await findRow(db, 'stop_sales', stopSaleId);
    const roomType = unlockedRow && (await lockRoomType(db, unlockedRow.roomTypeId));
    // The transaction that held the lock may have deleted the row.
    const stopSale = roomType && (await deleteStopSaleRow(db, stopSaleId));
    if (!stopSale) throw new NotFoundError('stopSaleId', stopSaleId);

    const range = {
      startDate: startDate ?? stopSale.startDate,
      endDate: endDate ?? stopSale.endDate,
    };
    assertWithinStopSale(range, stopSale);
    for (const part of subtractRange(stopSale, range)) await insertRow(db, 'stop_sales', part);
    await recordActivity(context, {
      type: 'catalog.nightsReopened',
      refId: roomType.hotelId,
      summary: `Reopened ${describeNights(roomType, range)}`,
    });
  });
}
