import { hash, verify } from '@node-rs/argon2';

// Keyboards encode accented letters differently, so passwords are normalized before hashing.

export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal which emails exist. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
