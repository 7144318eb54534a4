/** Returns an agency's activity events of every category, oldest first. */
export function findAgencyEvents(db, agencyId) {
  return db.queryRows({
    text: 'SELECT type, summary, changes FROM activity_events WHERE agency_id = $1 ORDER BY id',
    values: [agencyId],
  });
}
