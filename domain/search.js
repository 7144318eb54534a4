import { convertToWesternDigits, removeInvisibleCharacters } from './text.js';

// Letters that Unicode decomposition does not reduce to the form that users type.
const LETTER_REPLACEMENTS = {
  ı: 'i',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ø: 'o',
  ə: 'e',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla → alef
  '\u0629': '\u0647', // teh marbuta → heh
  '\u06c1': '\u0647', // Urdu heh goal → heh
  '\u06be': '\u0647', // Urdu heh doachashmee → heh
  '\u0649': '\u064a', // alef maksura → yeh
  '\u06cc': '\u064a', // Persian yeh → yeh
  '\u06d2': '\u064a', // Urdu yeh barree → yeh
  '\u06a9': '\u0643', // keheh → kaf
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const APOSTROPHE_PATTERN = /['’‘`´ʼʻʾʿ＇′‛]/g;
/** Accents, format characters such as the zero-width non-joiner, tatweel and Hangul fillers. */
const IGNORED_CHARACTER_PATTERN = /\p{M}|\p{Cf}|[\u0640\u115f\u1160]/gu;
/** Chinese names have no spaces, so each ideograph is treated as a word. */
const IDEOGRAPH_PATTERN = /[\u3400-\u9fff]/g;

/**
 * Folds case, accents, Arabic letter variants, digits, apostrophes and hyphens. The result is
 * stored in `search_text` columns, so a change here needs a migration that recomputes them.
 */
export function normalizeSearchText(text) {
  return convertToWesternDigits(removeInvisibleCharacters(text))
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(IDEOGRAPH_PATTERN, ' $& ')
    .toLowerCase()
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[\s\p{Pd}]+/gu, ' ')
    .trim();
}
