import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createApiClient } from '@wakala/dev/testing/apiClient';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { createSsoClient, enableSingleSignOn } from '@wakala/dev/testing/singleSignOn';
import sql from 'sql-template-tag';
import { createContext } from '../context.js';
import { insertRow } from '../database/statements.js';
import { deleteExpiredRows } from './expiredRows.js';

const testServer = await setUpTestServer();
const { db, clock, anonymousClient, createUser, createBookingFixture, createConfirmedBooking } =
  testServer;

const stopIdentityProvider = await enableSingleSignOn(testServer);
after(stopIdentityProvider);

function runJobAt(time) {
  clock.setTime(time);
  return deleteExpiredRows(createContext(testServer));
}

async function countRows(source) {
  const { rowCount } = await db.queryRow(sql`SELECT count(*)::integer AS row_count FROM ${source}`);
  return rowCount;
}

async function signInNewUser() {
  const password = 'correct horse battery';
  const { email } = await createUser({ password });
  return (await anonymousClient.post('/auth/login', { email, password })).body;
}

test('a session is deleted when its refresh token expires', async () => {
  const { user } = await signInNewUser();

  await runJobAt('2027-02-07T09:00:00+03:00');

  assert.equal(await countRows(sql`session_tokens WHERE user_id = ${user.id}`), 0);
});

test('a session whose access token has expired can still be refreshed', async () => {
  const { refreshToken } = await signInNewUser();

  await runJobAt('2027-02-07T08:59:00+03:00');

  assert.equal((await anonymousClient.post('/auth/refresh', { refreshToken })).status, 200);
});

test('the access token of a rotated pair stays valid until it expires', async () => {
  const { accessToken, refreshToken } = await signInNewUser();
  await anonymousClient.post('/auth/refresh', { refreshToken });

  await runJobAt('2027-01-08T09:10:00+03:00');

  assert.equal((await createApiClient(testServer.baseUrl, accessToken).get('/me')).status, 200);
});

test('an idempotency key is kept for 30 days', async () => {
  const fixture = await createBookingFixture();
  await createConfirmedBooking(fixture);

  await runJobAt('2027-02-07T09:00:00+03:00');

  assert.equal(await countRows(sql`idempotency_keys WHERE user_id = ${fixture.user.id}`), 1);
});

test('an idempotency key is deleted after 30 days', async () => {
  const fixture = await createBookingFixture();
  await createConfirmedBooking(fixture);

  await runJobAt('2027-02-07T09:00:01+03:00');

  assert.equal(await countRows(sql`idempotency_keys WHERE user_id = ${fixture.user.id}`), 0);
});

test('a throttle row is kept until its window ends', async () => {
  await insertRow(db, 'sign_in_throttles', {
    key: 'current',
    expire: Date.parse('2027-01-08T09:15:00+03:00'),
  });

  await runJobAt('2027-01-08T09:14:59+03:00');

  assert.equal(await countRows(sql`sign_in_throttles WHERE key = 'current'`), 1);
});

test('one run deletes more expired throttle rows than a batch holds', async () => {
  await db.queryRows(sql`
    INSERT INTO sign_in_throttles (key, expire)
    SELECT 'expired-' || generate_series(1, 2500), ${Date.parse('2027-01-08T09:15:00+03:00')}`);

  await runJobAt('2027-01-08T09:15:00+03:00');

  assert.equal(await countRows(sql`sign_in_throttles WHERE key LIKE 'expired-%'`), 0);
});

test('an abandoned single sign-on attempt is deleted when it expires', async () => {
  await anonymousClient.get('/auth/sso/start', createSsoClient(testServer).startQuery);
  const initialCount = await countRows(sql`sso_attempts`);

  await runJobAt('2027-01-08T09:10:00+03:00');

  assert.deepEqual([initialCount, await countRows(sql`sso_attempts`)], [1, 0]);
});

test('an unused single sign-on code is deleted when it expires', async () => {
  await createSsoClient(testServer).obtainCode({ email: 'omar@agency.example' });
  const initialCount = await countRows(sql`sso_codes`);

  await runJobAt('2027-01-08T09:01:00+03:00');

  assert.deepEqual([initialCount, await countRows(sql`sso_codes`)], [1, 0]);
});
