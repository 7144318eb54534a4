/** Returns the catalog events of a hotel, oldest first. */
export function findCatalogEvents(db, hotelId) {
  return db.queryRows({
    text: `SELECT type, summary, changes FROM activity_events
      WHERE category = 'catalog' AND ref_id = $1 ORDER BY id`,
    values: [hotelId],
  });
}
