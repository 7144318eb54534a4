import { getBusinessDate } from '@wakala/domain/businessDate';
import { formatDate, formatTimeZone } from '@wakala/domain/dates';
import { isolateText } from '@wakala/domain/text';

/** Invisible characters can make Typst panic. Joiners between letters stay: Persian needs them. */
const INVISIBLE_CHARACTER_PATTERN =
  /(?!(?<=\p{L}\p{M}*)\p{Join_Control}\p{L})\p{Default_Ignorable_Code_Point}/gu;
const LONG_WORD_PATTERN = /\S{17,}/gu;
/** 8 characters, each with its combining marks, that more characters follow. */
const WORD_SEGMENT_PATTERN = /(?:\P{M}\p{M}*){8}(?=\P{M})/gu;
const ZERO_WIDTH_SPACE = '\u200b';

/** A character with the marks, skin tones and other code points that attach to it. */
const CLUSTER_PATTERN = /(^|.)[\p{M}\p{Emoji_Modifier}\uff9e\uff9f]+/gu;
const LEFT_TO_RIGHT_LETTER_PATTERN = /(?![\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff])\p{L}/u;
const VOWELED_LETTER_PATTERN =
  /^([\u0621-\u06d3][\u064b-\u0655]*\u0670?|\p{sc=Hebrew}+|\p{sc=Thaana}+)$/u;

/** In right-to-left text, Typst panics on a mark that needs another font than its base character. */
function removeUnrelatedMarks(cluster, base) {
  return LEFT_TO_RIGHT_LETTER_PATTERN.test(base) || VOWELED_LETTER_PATTERN.test(cluster)
    ? cluster
    : base;
}

function insertBreakOpportunities(word) {
  return word.replace(WORD_SEGMENT_PATTERN, `$&${ZERO_WIDTH_SPACE}`);
}

/** Returns typed text as one isolated paragraph, whose long words wrap instead of overflowing. */
export function formatUserText(text) {
  const paragraph = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(CLUSTER_PATTERN, removeUnrelatedMarks);
  return isolateText(paragraph.replace(LONG_WORD_PATTERN, insertBreakOpportunities));
}

/** Formats the Date `time` as "8 Jan 2027, 09:00 Riyadh time". */
export function formatBusinessTime(time, timeZone) {
  const timeOfDay = time.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
  return `${formatDate(getBusinessDate(time, timeZone))}, ${timeOfDay} ${formatTimeZone(timeZone)}`;
}
