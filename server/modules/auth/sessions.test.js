import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '@wakala/dev/testing/accountFixtures';
import { createApiClient, getSuccessBody } from '@wakala/dev/testing/apiClient';
import { queueBehindRowLock } from '@wakala/dev/testing/lockQueue';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { anonymousClient, baseUrl, clock, createUser, db, updateRecord } = await setUpTestServer();

async function signIn(user) {
  const { email } = user ?? (await createUser({ password: PASSWORD }));
  return getSuccessBody(await anonymousClient.post('/auth/login', { email, password: PASSWORD }));
}

function getCurrentUser({ accessToken }) {
  return createApiClient(baseUrl, accessToken).get('/me');
}

function refreshSession({ refreshToken }) {
  return anonymousClient.post('/auth/refresh', { refreshToken });
}

function endSession({ accessToken }) {
  return createApiClient(baseUrl, accessToken).post('/auth/logout');
}

test('an access token expires after 15 minutes', async () => {
  const session = await signIn();
  clock.setTime('2027-01-08T09:15:00+03:00');

  const { body } = await getCurrentUser(session);

  assert.equal(body.code, 'INVALID_TOKEN');
});

test('a refresh returns a working access token', async () => {
  const session = await signIn();
  clock.setTime('2027-02-07T08:59:00+03:00');

  const { body: refreshedSession } = await refreshSession(session);

  assert.equal((await getCurrentUser(refreshedSession)).status, 200);
});

test('a refresh token expires after 30 days', async () => {
  const session = await signIn();
  clock.setTime('2027-02-07T09:00:00+03:00');

  const { status } = await refreshSession(session);

  assert.equal(status, 401);
});

test('a rotated refresh token works again during the grace period', async () => {
  const session = await signIn();
  await refreshSession(session);
  clock.setTime('2027-01-08T09:01:59+03:00');

  const { status } = await refreshSession(session);

  assert.equal(status, 200);
});

test('reusing a rotated refresh token does not extend its grace period', async () => {
  const session = await signIn();
  await refreshSession(session);
  clock.setTime('2027-01-08T09:01:00+03:00');
  await refreshSession(session);
  clock.setTime('2027-01-08T09:02:00+03:00');

  const { status } = await refreshSession(session);

  assert.equal(status, 401);
});

test('an access token is not accepted as a refresh token', async () => {
  const { accessToken } = await signIn();

  const { status } = await refreshSession({ refreshToken: accessToken });

  assert.equal(status, 401);
});

test('a disabled user cannot refresh', async () => {
  const session = await signIn();
  await updateRecord('users', session.user.id, { status: 'disabled' });

  const { body } = await refreshSession(session);

  assert.equal(body.code, 'ACCESS_NOT_APPROVED');
});

test('logout invalidates every token of the session', async () => {
  const session = await signIn();
  const { body: refreshedSession } = await refreshSession(session);

  const { status } = await endSession(refreshedSession);

  assert.equal(status, 204);
  assert.equal((await getCurrentUser(session)).status, 401);
  assert.equal((await refreshSession(refreshedSession)).status, 401);
});

test('logout keeps the other sessions of the user', async () => {
  const session = await signIn();
  const otherSession = await signIn(session.user);

  await endSession(session);

  assert.equal((await getCurrentUser(otherSession)).status, 200);
});

test('logout also invalidates the tokens of a concurrent refresh', async () => {
  const session = await signIn();

  const [refreshResponse] = await queueBehindRowLock(db, 'users', session.user.id, [
    () => refreshSession(session),
    () => endSession(session),
  ]);

  assert.equal((await getCurrentUser(getSuccessBody(refreshResponse))).status, 401);
});
