import { roundAmount } from './money.js';
import { convertToWesternDigits, removeInvisibleCharacters } from './text.js';

// Each pattern captures the integer digits and the decimals. No text matches two of them.
const AMOUNT_PATTERNS = [
  /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/, // 1620, 1620.5, 12,50
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/, // 1,620.00 and 1,00,000
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 620,00
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.620,00
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/, // 1.620.000
];

function normalizeAmountText(text) {
  return convertToWesternDigits(removeInvisibleCharacters(text))
    .replace(/^\s*(SAR|SR|ر\.س\.?)|(SAR|SR|ر\.س\.?)\s*$/i, '')
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',')
    .replace(/−/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function describeInvalidAmount(text) {
  if (text === '') return 'Enter an amount';
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) {
    return `${text} can be read two ways. Type ${text.replace('.', '')}, or use at most 2 decimals`;
  }
  if (/^[\d,]*\.\d{3,}$/.test(text)) return 'Use at most 2 decimals';
  if (/[^\d.,'’ ]/.test(text)) return 'Use digits only, such as 1,620.00';
  return 'Check the commas and points, such as 1,620.00';
}

/** Parses an amount as a user types it. Returns `{ amount }`, or `{ error }` with user-facing text. */
export function parseTypedAmount(text) {
  const [, sign, unsignedText] = normalizeAmountText(text).match(/^([+-]?) ?(.*)$/);
  const match = AMOUNT_PATTERNS.map((pattern) => unsignedText.match(pattern)).find(Boolean);
  if (!match) return { error: describeInvalidAmount(unsignedText) };

  const integerDigits = match[1].replace(/\D/g, '') || '0';
  const decimalDigits = match[2] || '0';
  return { amount: roundAmount(`${sign === '-' ? '-' : ''}${integerDigits}.${decimalDigits}`) };
}
