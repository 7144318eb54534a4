import * as z from 'zod';
import { amountField, dateField } from '../../responseSchemas.js';
import { policyFields } from '../bookings/responses.js';

export const cancelEstimateResponse = z.object({
  version: z.int(),
  status: z.enum(['pending', 'confirmed']),
  grandTotal: amountField,
  ...policyFields,
  businessDate: dateField,
  penalty: amountField.nullable(),
  refundEstimate: amountField.nullable(),
});
