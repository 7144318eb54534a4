import * as z from 'zod';
import { pageQuerySchema } from './common.js';

export const refundListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['awaiting', 'settled'], 'Choose awaiting or settled').optional(),
});
