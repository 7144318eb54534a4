import * as z from 'zod';
import { timestampField } from '../../responseSchemas.js';

export const createdPasswordResetResponse = z.object({
  url: z.string(),
  expiresAt: timestampField,
});

export const publicPasswordResetResponse = z.object({ email: z.string(), displayName: z.string() });
