import { pageQuerySchema, searchSchema } from './common.js';

export const agencyListQuerySchema = pageQuerySchema.extend({ search: searchSchema.optional() });
