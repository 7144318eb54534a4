import * as z from 'zod';
import { idField, timestampField } from '../../responseSchemas.js';

export const activityEventResponse = z.object({
  id: idField,
  agencyId: idField.nullable(),
  agencyName: z.string().nullable(),
  type: z.string().meta({ examples: ['booking.confirmed'] }),
  category: z.string().describe('The part of type before the dot. It determines what refId names.'),
  refId: idField,
  summary: z.string(),
  changes: z.array(z.object({ label: z.string(), oldValue: z.string(), newValue: z.string() })),
  byUserName: z.string().nullable(),
  at: timestampField,
});
