import * as z from 'zod';
import { dateSchema, idSchema, pageQuerySchema, searchSchema } from './common.js';

export const hotelListQuerySchema = pageQuerySchema.extend({
  city: searchSchema.optional(),
  search: searchSchema.optional(),
});

export const hotelDetailQuerySchema = z.object({
  agencyId: idSchema.optional(),
  checkIn: dateSchema.optional(),
});
