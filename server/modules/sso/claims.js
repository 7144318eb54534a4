import { displayNameSchema } from '@wakala/domain/schemas/auth';
import * as z from 'zod';

/** Some providers send a boolean claim as a string. */
const TRUE_CLAIM_VALUES = [true, 'true', '1'];

/** Accepts ASCII only, so that no other character can be folded into an existing user's email. */
const emailClaimSchema = z.email().toLowerCase();

/**
 * Returns `{ verifiedEmail, displayName }` from an ID token or a userinfo response. Each is
 * undefined if unusable. Microsoft Entra sends `xms_edov` instead of `email_verified`.
 */
export function parseProfileClaims(claims) {
  const isEmailVerified = TRUE_CLAIM_VALUES.includes(claims.email_verified ?? claims.xms_edov);
  return {
    verifiedEmail: isEmailVerified ? emailClaimSchema.safeParse(claims.email).data : undefined,
    displayName: displayNameSchema.safeParse(claims.name).data,
  };
}
