import { normalizeSearchText } from '@wakala/domain/search';
import sql from 'sql-template-tag';
import { escapeLikePattern } from '../../database/statements.js';

const SHORT_WORD_PATTERN = /^[\p{L}\p{N}]{1,2}$/u;
const REFERENCE_PREFIX_PATTERN = /^bk [\d ]+$/;

/**
 * Builds `bookings.search_text`. Every word follows a space, for prefix matching, and a line break
 * separates the names, so that no query matches across two of them.
 */
export function buildSearchTextSql(reference, guests) {
  const names = guests.map((guest) => `\n ${normalizeSearchText(guest.fullName)}`).join('');
  return sql`' ' || translate(${reference}, 'BK-', 'bk ') || ${names}`;
}

/** Returns `{ range, predicate }`, as described in listQuery.js. */
export function buildSearchConditions(search) {
  const text = normalizeSearchText(search);
  if (REFERENCE_PREFIX_PATTERN.test(text)) {
    const predicate = sql`bookings.reference LIKE ${`${text.toUpperCase().replaceAll(' ', '-')}%`}`;
    // A reference begins with its creation date, so the greatest match is on the latest date.
    const latestDate = sql`
      SELECT created_on FROM bookings WHERE ${predicate} ORDER BY reference DESC LIMIT 1`;
    return { range: sql`bookings.created_on <= (${latestDate})`, predicate };
  }
  // A substring of 1 or 2 letters has no trigram to look up, so it is matched as a word prefix.
  const pattern = SHORT_WORD_PATTERN.test(text) ? `% ${text}%` : `%${escapeLikePattern(text)}%`;
  return { predicate: sql`bookings.search_text LIKE ${pattern}` };
}
