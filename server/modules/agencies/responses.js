import * as z from 'zod';
import { amountField, idField, timestampField } from '../../responseSchemas.js';

export const agencyResponse = z.object({
  id: idField,
  name: z.string(),
  contactEmail: z.string(),
  status: z.enum(['active', 'suspended']),
  walletBalance: amountField,
  creditLimit: amountField,
  createdAt: timestampField,
});
