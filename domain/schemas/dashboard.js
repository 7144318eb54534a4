import * as z from 'zod';
import { DEFAULT_PERIOD_DAY_COUNT, PERIOD_DAY_COUNTS } from '../dashboard.js';

export const dashboardQuerySchema = z.object({
  days: z
    .enum(PERIOD_DAY_COUNTS.map(String), 'Choose 7, 30 or 90 days')
    .default(String(DEFAULT_PERIOD_DAY_COUNT))
    .transform(Number),
});
