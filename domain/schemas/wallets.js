import * as z from 'zod';
import { MAX_NOTE_LENGTH, MAX_WALLET_AMOUNT } from '../limits.js';
import { ZERO_AMOUNT, compareAmounts, negateAmount } from '../money.js';
import { createAmountSchema, createTextSchema, noteSchema } from './common.js';

const NOTE_MESSAGE = 'Say why the balance is adjusted';

export const positiveWalletAmountSchema = createAmountSchema({
  min: '0.01',
  max: MAX_WALLET_AMOUNT,
});

export const topUpSchema = z.object({
  type: z.literal('topup'),
  amount: positiveWalletAmountSchema,
  note: noteSchema.default(''),
});

const adjustmentSchema = z.object({
  type: z.literal('adjustment'),
  amount: createAmountSchema({
    min: negateAmount(MAX_WALLET_AMOUNT),
    max: MAX_WALLET_AMOUNT,
  }).refine((amount) => compareAmounts(amount, ZERO_AMOUNT) !== 0, 'Enter an amount other than 0'),
  note: createTextSchema(MAX_NOTE_LENGTH, NOTE_MESSAGE).min(1, NOTE_MESSAGE),
});

export const walletTransactionSchema = z.discriminatedUnion(
  'type',
  [topUpSchema, adjustmentSchema],
  'Choose a top-up or an adjustment',
);

/** Returns the positive `amount` with the sign of `direction`, which is "add" or "deduct". */
export function applyDirection(amount, direction) {
  return direction === 'deduct' ? negateAmount(amount) : amount;
}

/** The form asks for a direction and a positive amount, because decimal keypads have no minus key. */
export const adjustmentFormSchema = adjustmentSchema
  .extend({ direction: z.enum(['add', 'deduct']), amount: positiveWalletAmountSchema })
  .transform(({ direction, amount, ...fields }) => ({
    ...fields,
    amount: applyDirection(amount, direction),
  }));
