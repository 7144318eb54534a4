import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseProfileClaims } from './claims.js';

for (const [claims, expectedEmail] of [
  [{ email_verified: true }, 'khalid@company.example'],
  [{ email_verified: 'true' }, 'khalid@company.example'],
  [{ xms_edov: true }, 'khalid@company.example'],
  [{ email_verified: 'false' }, undefined],
  [{ xms_edov: false }, undefined],
  [{}, undefined],
]) {
  test(`the verified email for claims ${JSON.stringify(claims)} is ${expectedEmail}`, () => {
    const { verifiedEmail } = parseProfileClaims({ email: 'Khalid@Company.Example', ...claims });

    assert.equal(verifiedEmail, expectedEmail);
  });
}

test('an email with the Kelvin sign is not folded into one with a "k"', () => {
  const claims = { email: '\u212ahalid@company.example', email_verified: true };

  assert.equal(parseProfileClaims(claims).verifiedEmail, undefined);
});

test('a name that cannot be stored is dropped', () => {
  assert.equal(parseProfileClaims({ name: 'Khalid\u0000' }).displayName, undefined);
});
