import * as z from 'zod';
import {
  DEFAULT_PAGE_SIZE,
  MAX_FREE_CANCELLATION_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PAGE_SIZE,
} from '../limits.js';
import { ZERO_AMOUNT, compareAmounts, formatAmount } from '../money.js';
import { normalizeSearchText } from '../search.js';
import { convertToWesternDigits, removeInvisibleCharacters } from '../text.js';
import { parseTypedAmount } from '../typedAmount.js';

// Input schemas validate both forms and requests, so their messages are user-facing.

const MAX_AMOUNT_TEXT_LENGTH = 40;

/** Control characters other than tab and line breaks, and unpaired surrogates. */
const UNSTORABLE_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

export function createIdSchema(message) {
  return z.string(message).regex(/^[1-9]\d{0,14}$/, message);
}

export function createDateSchema(message) {
  return z.iso
    .date({ error: message, abort: true })
    .refine((date) => date >= '2000-01-01' && date <= '2999-12-31', {
      error: 'Choose a date between the years 2000 and 2999',
      abort: true,
    });
}

export function createTextSchema(maxLength, typeMessage = 'Enter text') {
  return z
    .string(typeMessage)
    .overwrite((text) => removeInvisibleCharacters(text).normalize().trim())
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Remove the unreadable characters');
}

/** A single line with at least one visible character. Runs of white space become one space. */
export function createNameSchema(requiredMessage) {
  return createTextSchema(MAX_NAME_LENGTH, requiredMessage)
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .refine((text) => normalizeSearchText(text) !== '', requiredMessage);
}

/** Accepts an amount as typed, and outputs a decimal string with 2 decimals. */
export function createAmountSchema({ min = ZERO_AMOUNT, max }) {
  return z
    .string('Enter an amount')
    .max(MAX_AMOUNT_TEXT_LENGTH, { error: `Enter at most ${formatAmount(max)}`, abort: true })
    .transform((text, context) => {
      const { amount, error } = parseTypedAmount(text);
      if (error) context.issues.push({ code: 'custom', message: error, input: text });
      return amount;
    })
    .refine((amount) => compareAmounts(amount, min) >= 0, `Enter at least ${formatAmount(min)}`)
    .refine((amount) => compareAmounts(amount, max) <= 0, `Enter at most ${formatAmount(max)}`);
}

export function createPercentSchema(max) {
  const message = 'Enter a percentage';
  return z
    .string(message)
    .overwrite((text) => text.trim().replace(/[%٪]$/, ''))
    .min(1, { error: message, abort: true })
    .pipe(createAmountSchema({ max }));
}

function parseIntegerText(value) {
  if (typeof value !== 'string') return value;
  const digits = convertToWesternDigits(value).trim();
  return /^\d+$/.test(digits) ? Number(digits) : value;
}

/** Accepts an integer, or its digits from a text field or a query string. */
export function createIntegerSchema({ min, max }) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.preprocess(parseIntegerText, z.int(message).min(min, message).max(max, message));
}

export const idSchema = createIdSchema('Choose an item from the list');
export const dateSchema = createDateSchema('Choose a date');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const searchSchema = createTextSchema(MAX_NAME_LENGTH);

export const emailSchema = createTextSchema(254, 'Enter an email address')
  .toLowerCase()
  .min(1, 'Enter an email address')
  .regex(z.regexes.email, 'Enter an email address such as name@agency.com');

export const cancellationPolicySchema = z.object({
  freeUntilDaysBefore: createIntegerSchema({ min: 0, max: MAX_FREE_CANCELLATION_DAYS }),
  penaltyPercent: createPercentSchema('100.00'),
});

export const idParamsSchema = z.object({ id: idSchema });

/** `cursor` is the id of the last item of the previous page. */
export const pageQuerySchema = z.object({
  cursor: createIdSchema('Use the nextCursor of the previous page').optional(),
  limit: createIntegerSchema({ min: 1, max: MAX_PAGE_SIZE }).default(DEFAULT_PAGE_SIZE),
});
