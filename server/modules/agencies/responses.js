import { agencyStatusSchema } from '@wakala/domain/schemas/agencies';
import * as z from 'zod';
import { amountField, idField, timestampField } from '../../responseSchemas.js';

export const agencyResponse = z.object({
  id: idField,
  name: z.string(),
  contactEmail: z.string(),
  status: agencyStatusSchema,
  walletBalance: amountField,
  creditLimit: amountField,
  createdAt: timestampField,
});

export const agencyDetailResponse = agencyResponse.extend({
  hasDefaultPricingRule: z
    .boolean()
    .optional()
    .describe('Whether an open-ended global rule is in force. Present only for staff'),
});
