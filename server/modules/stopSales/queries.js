import sql from 'sql-template-tag';

/** Returns the room type with `hotelName`, or undefined. Its lock guards all of its stop-sales. */
export function lockRoomType(db, roomTypeId) {
  return db.queryRow(sql`
    SELECT room_types.*, hotels.name AS hotel_name
    FROM room_types JOIN hotels ON hotels.id = hotel_id
    WHERE room_types.id = ${roomTypeId}
    FOR NO KEY UPDATE OF room_types`);
}

/** Returns the stop-sale that closes every night from `startDate` through `endDate`, or undefined. */
export function findCoveringStopSale(db, { roomTypeId, startDate, endDate }) {
  return db.queryRow(sql`
    SELECT * FROM stop_sales
    WHERE room_type_id = ${roomTypeId} AND start_date <= ${startDate} AND end_date >= ${endDate}`);
}

/** Inserts one stop-sale that spans the range and replaces those that overlap or adjoin it. */
export function insertMergedStopSale(db, { roomTypeId, startDate, endDate }) {
  return db.queryRow(sql`
    WITH replaced AS (
      DELETE FROM stop_sales
      WHERE room_type_id = ${roomTypeId}
        AND start_date <= ${endDate}::date + 1 AND end_date >= ${startDate}::date - 1
      RETURNING start_date, end_date
    )
    INSERT INTO stop_sales (room_type_id, start_date, end_date)
    SELECT ${roomTypeId}, least(min(start_date), ${startDate}), greatest(max(end_date), ${endDate})
    FROM replaced
    RETURNING *`);
}

/** Returns the deleted row, or undefined. */
export function deleteStopSaleRow(db, stopSaleId) {
  return db.queryRow(sql`DELETE FROM stop_sales WHERE id = ${stopSaleId} RETURNING *`);
}
