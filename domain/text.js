const NON_WESTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Replaces Arabic-Indic and Persian digits. In both blocks, the low 4 bits are the value. */
export function convertToWesternDigits(text) {
  return text.replace(NON_WESTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Removes the zero-width spaces and bidi controls that text pasted from chat apps carries. */
export function removeInvisibleCharacters(text) {
  return text.replace(/[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');
}

/** Wraps `text` in a bidi isolate, so that a right-to-left name does not reorder adjacent text. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

/** Inserts commas into a number with at most 3 decimals. */
export function groupThousands(numberText) {
  return numberText.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Formats (3, "night") as "3 nights". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${groupThousands(String(count))} ${count === 1 ? singular : plural}`;
}
