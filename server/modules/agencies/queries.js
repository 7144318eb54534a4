import { normalizeSearchText } from '@wakala/domain/search';
import sql from 'sql-template-tag';
import { escapeLikePattern, joinConditions, queryPage } from '../../database/statements.js';

/** Returns a page of agencies, ordered by name. */
export function findAgencyPage(db, { agencyId, search, cursor, limit }) {
  const conditions = joinConditions([
    agencyId && sql`id = ${agencyId}`,
    search && sql`search_text LIKE ${`%${escapeLikePattern(normalizeSearchText(search))}%`}`,
    cursor && sql`(search_text, id) > (SELECT search_text, id FROM agencies WHERE id = ${cursor})`,
  ]);
  return queryPage(
    db,
    sql`SELECT * FROM agencies WHERE ${conditions} ORDER BY search_text, id`,
    limit,
  );
}

/** Serializes the transactions that give an agency the name `searchText`. */
export function lockAgencyName(db, searchText) {
  return db.queryRows(
    sql`SELECT pg_advisory_xact_lock(hashtext('agencies'), hashtext(${searchText}))`,
  );
}

export function findAgencyByName(db, searchText) {
  return db.queryRow(sql`SELECT * FROM agencies WHERE search_text = ${searchText} LIMIT 1`);
}
