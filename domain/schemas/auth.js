import * as z from 'zod';
import { MAX_PASSWORD_LENGTH } from '../limits.js';
import { emailSchema } from './common.js';

export const loginSchema = z.object({
  email: emailSchema,
  password: z
    .string('Enter your password')
    .min(1, 'Enter your password')
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`),
});

export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) });
