import { normalizeSearchText } from '@wakala/domain/search';
import sql, { raw } from 'sql-template-tag';
import { escapeLikePattern, joinConditions, queryPage } from '../../database/statements.js';

/** Returns a page of hotels, ordered by name, each with its lowest active net rate. */
export function findHotelPage(db, { shouldIncludeInactive, city, search, cursor, limit }) {
  const conditions = joinConditions([
    !shouldIncludeInactive && sql`active`,
    city && sql`city_search_text = ${normalizeSearchText(city)}`,
    search && sql`search_text LIKE ${`%${escapeLikePattern(normalizeSearchText(search))}%`}`,
    cursor && sql`(search_text, id) > (SELECT search_text, id FROM hotels WHERE id = ${cursor})`,
  ]);
  const statement = sql`
    SELECT *, (
      SELECT min(net_rate_per_night) FROM room_types WHERE hotel_id = hotels.id AND room_types.active
    ) AS lowest_net_rate
    FROM hotels
    WHERE ${conditions}
    ORDER BY search_text, id`;
  return queryPage(db, statement, limit);
}

/** Returns each city once, in its most frequent spelling. */
export async function findCities(db, { shouldIncludeInactive }) {
  const rows = await db.queryRows(sql`
    SELECT mode() WITHIN GROUP (ORDER BY city) AS city FROM hotels
    WHERE active OR ${shouldIncludeInactive}
    GROUP BY city_search_text
    ORDER BY count(*) DESC, city_search_text`);
  return rows.map((row) => row.city);
}

/** A JSON array of the stop-sales of the enclosing query's `room_types` row that end on or after `date`. */
export function buildStopSalesSql(date) {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', id::text, 'roomTypeId', room_type_id::text, 'startDate', start_date, 'endDate', end_date
    ) ORDER BY start_date), '[]')
    FROM stop_sales
    WHERE room_type_id = room_types.id AND end_date >= ${date}
  )`;
}

export function findHotelRoomTypes(db, hotelId, { shouldIncludeInactive, businessDate }) {
  return db.queryRows(sql`
    SELECT *, ${buildStopSalesSql(businessDate)} AS stop_sales FROM room_types
    WHERE hotel_id = ${hotelId} AND (active OR ${shouldIncludeInactive})
    ORDER BY active DESC, net_rate_per_night, id`);
}

export function findHotelAddOns(db, hotelId, { shouldIncludeInactive }) {
  return db.queryRows(sql`
    SELECT * FROM add_ons
    WHERE hotel_id = ${hotelId} AND (active OR ${shouldIncludeInactive})
    ORDER BY active DESC, id`);
}

/** Returns a page of `room_types` or `add_ons`. An item of an inactive hotel counts as inactive. */
export function findHotelItemPage(
  db,
  tableName,
  { shouldIncludeInactive, hotelId, cursor, limit },
) {
  const conditions = joinConditions([
    !shouldIncludeInactive && sql`items.active AND hotels.active`,
    hotelId && sql`hotel_id = ${hotelId}`,
    cursor && sql`items.id > ${cursor}`,
  ]);
  const statement = sql`
    SELECT items.* FROM ${raw(tableName)} AS items JOIN hotels ON hotels.id = hotel_id
    WHERE ${conditions}
    ORDER BY items.id`;
  return queryPage(db, statement, limit);
}
