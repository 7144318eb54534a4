import { WALLET_TRANSACTION_TYPES } from '@wakala/domain/wallet';
import * as z from 'zod';
import { amountField, idField, timestampField } from '../../responseSchemas.js';

export const walletTransactionResponse = z.object({
  id: idField,
  agencyId: idField,
  type: z.enum(WALLET_TRANSACTION_TYPES),
  amount: amountField.describe('Negative when it lowers the balance'),
  balanceAfter: amountField,
  bookingId: idField.nullable(),
  bookingReference: z.string().nullable(),
  note: z.string(),
  byUserId: idField,
  byUserName: z.string(),
  createdAt: timestampField,
});

export const walletSummaryResponse = z.object({
  walletBalance: amountField,
  creditLimit: amountField,
  latestManualTransaction: walletTransactionResponse
    .nullable()
    .describe('The newest top-up or adjustment'),
});
