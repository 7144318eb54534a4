import * as z from 'zod';

// Response schemas strip undeclared fields, so a column reaches a client only if it is listed.

export const idField = z.string();
export const amountField = z.string().meta({ examples: ['1620.00'] });
export const dateField = z.string().meta({ format: 'date' });
export const timestampField = z.string().meta({ format: 'date-time' });

export const cancellationPolicyField = z
  .object({ freeUntilDaysBefore: z.int(), penaltyPercent: z.string() })
  .nullable();

export function createPageResponse(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
