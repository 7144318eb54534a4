import * as z from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits.js';
import { createNameSchema, emailSchema } from './common.js';

function createPasswordSchema(minLength, minLengthMessage) {
  return z
    .string(minLengthMessage)
    .min(minLength, minLengthMessage)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
}

const tokenSchema = z.string().min(1).max(200);
const newPasswordSchema = createPasswordSchema(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const displayNameSchema = createNameSchema('Enter your name');

export const loginSchema = z.object({
  email: emailSchema,
  password: createPasswordSchema(1, 'Enter your password'),
});

export const refreshSchema = z.object({ refreshToken: tokenSchema });

export const profileUpdateSchema = z.object({ displayName: displayNameSchema.optional() });

export const passwordChangeSchema = z.object({
  currentPassword: createPasswordSchema(1, 'Enter your current password'),
  newPassword: newPasswordSchema,
});

export const tokenParamsSchema = z.object({ token: tokenSchema });

export const inviteAcceptanceSchema = z.object({
  displayName: displayNameSchema,
  password: newPasswordSchema,
});

export const passwordResetSchema = z.object({ password: newPasswordSchema });

export const ssoStartQuerySchema = z.object({
  redirectUrl: z.string(),
  codeChallenge: z.string().regex(/^[\w-]{43}$/, 'Send the base64url SHA-256 of the code verifier'),
});

/** The other parameters are validated by the OpenID Connect client. */
export const ssoCallbackQuerySchema = z.looseObject({ state: z.string().default('') });

export const ssoExchangeSchema = z.object({
  code: tokenSchema,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'Send an RFC 7636 code verifier'),
  inviteToken: tokenSchema.optional(),
});
