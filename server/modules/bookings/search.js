import { normalizeSearchText } from '@wakala/domain/search';
import { escapeLikePattern } from '../../database/statements.js';

const SHORT_WORD_PATTERN = /^[\p{L}\p{N}]{1,2}$/u;

/**
 * Builds `bookings.search_text`. Every word follows a space, for prefix matching, and a line break
 * separates the names, so that no query matches across two of them.
 */
export function buildSearchText(reference, guests) {
  const terms = [reference, ...guests.map((guest) => guest.fullName)];
  return terms.map((term) => ` ${normalizeSearchText(term)}`).join('\n');
}

/** A substring of 1 or 2 letters has no trigram to look up, so it is matched as a word prefix. */
export function buildSearchPattern(search) {
  const text = normalizeSearchText(search);
  return SHORT_WORD_PATTERN.test(text) ? `% ${text}%` : `%${escapeLikePattern(text)}%`;
}
