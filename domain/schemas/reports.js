import * as z from 'zod';
import { MIME_TYPES_BY_FORMAT } from '../exportFiles.js';
import { bookingFilterSchema } from './bookings.js';

export const reportQuerySchema = bookingFilterSchema.safeExtend({
  format: z.enum(Object.keys(MIME_TYPES_BY_FORMAT), 'Choose CSV or PDF'),
});
