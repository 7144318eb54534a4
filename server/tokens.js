import { createHash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest of `text`. Tokens are stored only in this form. */
export function hashText(text) {
  return createHash('sha256').update(text).digest();
}
