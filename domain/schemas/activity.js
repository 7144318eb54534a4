import { idSchema, pageQuerySchema } from './common.js';

export const activityListQuerySchema = pageQuerySchema.extend({ agencyId: idSchema.optional() });
