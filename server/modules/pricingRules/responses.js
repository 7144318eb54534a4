import { PRICING_RULE_TYPES } from '@wakala/domain/pricing';
import * as z from 'zod';
import { amountField, dateField, idField } from '../../responseSchemas.js';

export const pricingRuleResponse = z.object({
  id: idField,
  agencyId: idField,
  hotelId: idField.nullable().describe('Null for all hotels'),
  hotelName: z.string().nullable(),
  type: z.enum(PRICING_RULE_TYPES),
  value: amountField,
  validFrom: dateField,
  validTo: dateField.nullable().describe('Null for an open-ended rule'),
});
