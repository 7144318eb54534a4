import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, generateEmail } from '@wakala/dev/testing/accountFixtures';
import { createApiClient } from '@wakala/dev/testing/apiClient';
import { startServerProcess } from '@wakala/dev/testing/serverProcess';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { anonymousClient, config, createUser } = await setUpTestServer({ TRUST_PROXY: 'true' });

function signIn(email, password = PASSWORD, headers) {
  return anonymousClient.post('/auth/login', { email, password }, headers);
}

function sendWrongPasswords(email, attemptCount, client = anonymousClient) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      client.post('/auth/login', { email, password: 'wrong' }),
    ),
  );
}

test('login returns the user with the business date and without the password hash', async () => {
  const user = await createUser({ email: 'omar@agency.example', password: PASSWORD });

  const { body } = await signIn(user.email);

  assert.deepEqual(body.user, {
    id: user.id,
    email: 'omar@agency.example',
    displayName: 'Omar Farouk',
    role: 'agencyAgent',
    agencyId: user.agencyId,
    agencyName: 'Rihlat Al Salam Travel',
    status: 'active',
    hasPassword: true,
    createdAt: '2027-01-08T06:00:00.000Z',
    businessDate: '2027-01-08',
    businessTimeZone: 'Asia/Riyadh',
  });
});

test('the email is compared trimmed and case-insensitively', async () => {
  await createUser({ email: 'huda@agency.example', password: PASSWORD });

  const { status } = await signIn(' Huda@Agency.Example ');

  assert.equal(status, 200);
});

test('a password matches whichever way the keyboard encodes its accents', async () => {
  const user = await createUser({ password: 'caf\u00e9 on the corner' });

  const { status } = await signIn(user.email, 'cafe\u0301 on the corner');

  assert.equal(status, 200);
});

test('a wrong password and an unknown email get the same 401', async () => {
  const user = await createUser({ password: PASSWORD });

  const wrongPasswordResponse = await signIn(user.email, 'wrong');
  const unknownEmailResponse = await signIn(generateEmail());

  assert.equal(wrongPasswordResponse.status, 401);
  assert.deepEqual(wrongPasswordResponse.body, unknownEmailResponse.body);
});

for (const [description, fields, expectedCode] of [
  ['a disabled account', { password: PASSWORD, status: 'disabled' }, 'ACCESS_NOT_APPROVED'],
  ['an account without a role', { password: PASSWORD, role: null }, 'ACCESS_NOT_APPROVED'],
  ['an account without a password', {}, 'INVALID_CREDENTIALS'],
  [
    'a disabled account with another password',
    { password: 'other', status: 'disabled' },
    'INVALID_CREDENTIALS',
  ],
]) {
  test(`login to ${description} gets ${expectedCode}`, async () => {
    const user = await createUser(fields);

    const { body } = await signIn(user.email);

    assert.equal(body.code, expectedCode);
  });
}

test('login picks the active account when a disabled one has the same email', async () => {
  const user = await createUser({ password: PASSWORD });
  await createUser({ email: user.email, password: PASSWORD, status: 'disabled' });

  const { body } = await signIn(user.email);

  assert.equal(body.user.id, user.id);
});

test('only 10 of 15 concurrent wrong passwords are verified', async () => {
  const responses = await sendWrongPasswords(generateEmail(), 15);

  assert.equal(responses.filter(({ status }) => status === 401).length, 10);
  assert.equal(responses.filter(({ status }) => status === 429).length, 5);
});

test('a successful login resets the count of failures', async () => {
  const user = await createUser({ password: PASSWORD });
  await sendWrongPasswords(user.email, 9);
  await signIn(user.email);
  await sendWrongPasswords(user.email, 9);

  const { status } = await signIn(user.email);

  assert.equal(status, 200);
});

test('failures from one IP address do not throttle another', async () => {
  const user = await createUser({ password: PASSWORD });
  await sendWrongPasswords(user.email, 10);

  const { status } = await signIn(user.email, PASSWORD, { 'x-forwarded-for': '203.0.113.7' });

  assert.equal(status, 200);
});

test('failures for one email do not throttle another', async () => {
  const user = await createUser({ password: PASSWORD });
  await sendWrongPasswords(generateEmail(), 10);

  const { status } = await signIn(user.email);

  assert.equal(status, 200);
});

test('10 failures across two server processes throttle the correct password', async (context) => {
  const user = await createUser({ password: PASSWORD });
  const secondProcess = await startServerProcess({ DATABASE_URL: config.databaseUrl });
  context.after(() => secondProcess.stopProcess());
  await sendWrongPasswords(user.email, 5);
  await sendWrongPasswords(user.email, 5, createApiClient(secondProcess.baseUrl));

  const { status } = await signIn(user.email);

  assert.equal(status, 429);
});
