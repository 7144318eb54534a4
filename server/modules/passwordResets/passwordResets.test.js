import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  NEW_PASSWORD,
  PASSWORD,
  createAgencyUsers,
  createInvite,
  createPasswordReset,
} from '@wakala/dev/testing/accountFixtures';
import { findAgencyEvents } from '@wakala/dev/testing/activityEvents';
import { createApiClient, getSuccessBody } from '@wakala/dev/testing/apiClient';
import { queueBehindRowLock } from '@wakala/dev/testing/lockQueue';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const { anonymousClient, baseUrl, clock, createClient, createSession, createUser, db } = testServer;

const PASSWORD_CHANGE = { currentPassword: PASSWORD, newPassword: 'a third long password' };

async function createResetFixture() {
  const users = await createAgencyUsers(testServer);
  return { ...users, ...(await createPasswordReset(users.adminClient, users.agent)) };
}

function resetPassword(token) {
  return anonymousClient.post(`/password-resets/${token}`, { password: NEW_PASSWORD });
}

function signIn({ email }, password) {
  return anonymousClient.post('/auth/login', { email, password });
}

function getCurrentUser(loginResponse) {
  return createApiClient(baseUrl, getSuccessBody(loginResponse).accessToken).get('/me');
}

test('a reset replaces the password', async () => {
  const { agent, token } = await createResetFixture();

  await resetPassword(token);

  assert.equal((await signIn(agent, PASSWORD)).status, 401);
  assert.equal((await signIn(agent, NEW_PASSWORD)).status, 200);
});

test('a reset replaces the user’s sessions with a new one', async () => {
  const { agent, token } = await createResetFixture();
  const earlierClient = await createClient(agent);

  const response = await resetPassword(token);

  assert.equal((await earlierClient.get('/me')).status, 401);
  assert.equal((await getCurrentUser(response)).body.id, agent.id);
});

test('a token reveals only the user’s email and name', async () => {
  const { agent, token } = await createResetFixture();

  const { body } = await anonymousClient.get(`/password-resets/${token}`);

  assert.deepEqual(body, { email: agent.email, displayName: 'Omar Farouk' });
});

test('issuing a link writes an activity event', async () => {
  const { agency } = await createResetFixture();

  const [event] = await findAgencyEvents(db, agency.id);

  assert.equal(event.summary, 'Issued a password reset link for \u2068Omar Farouk\u2069');
});

test('a link used twice at once works once', async () => {
  const { agent, token } = await createResetFixture();

  const responses = await queueBehindRowLock(db, 'users', agent.id, [
    () => resetPassword(token),
    () => resetPassword(token),
  ]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 410],
  );
});

test('a link expires after 24 hours', async () => {
  const { token } = await createResetFixture();
  clock.setTime('2027-01-09T09:00:00+03:00');

  const { body } = await resetPassword(token);

  assert.equal(body.linkStatus, 'expired');
});

test('a new link revokes the previous one', async () => {
  const { adminClient, agent, token } = await createResetFixture();

  await createPasswordReset(adminClient, agent);

  assert.equal((await resetPassword(token)).body.linkStatus, 'revoked');
});

test('deactivating a user revokes their link', async () => {
  const { adminClient, agent, token } = await createResetFixture();

  await adminClient.patch(`/users/${agent.id}`, { status: 'disabled' });

  assert.equal((await resetPassword(token)).body.linkStatus, 'revoked');
});

test('a password change revokes the user’s link', async () => {
  const { agent, token } = await createResetFixture();
  const agentClient = await createClient(agent);

  await agentClient.post('/me/password', PASSWORD_CHANGE);

  assert.equal((await resetPassword(token)).body.linkStatus, 'revoked');
});

test('an invite token is not accepted as a reset token', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  const invite = await createInvite(adminClient);

  const { body } = await resetPassword(invite.token);

  assert.equal(body.linkStatus, 'unknown');
});

test('a disabled user gets no link', async () => {
  const { agency, adminClient } = await createAgencyUsers(testServer);
  const user = await createUser({ agencyId: agency.id, status: 'disabled' });

  const { status } = await adminClient.post(`/users/${user.id}/password-resets`);

  assert.equal(status, 409);
});

test('an agency admin cannot issue a link for a staff user', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  const staffUser = await createUser({ role: 'staffAdmin' });

  const { status } = await adminClient.post(`/users/${staffUser.id}/password-resets`);

  assert.equal(status, 403);
});

test('a login with the old password fails if a concurrent reset commits first', async () => {
  const { agent, token } = await createResetFixture();

  const [, loginResponse] = await queueBehindRowLock(db, 'users', agent.id, [
    () => resetPassword(token),
    () => signIn(agent, PASSWORD),
  ]);

  assert.equal(loginResponse.status, 401);
});

test('a password change fails if a concurrent reset commits first', async () => {
  const { agent, token } = await createResetFixture();
  const agentClient = await createClient(agent);

  const [, changeResponse] = await queueBehindRowLock(db, 'users', agent.id, [
    () => resetPassword(token),
    () => agentClient.post('/me/password', PASSWORD_CHANGE),
  ]);

  assert.equal(changeResponse.status, 400);
});

test('a reset also invalidates the tokens of a concurrent refresh', async () => {
  const { agent, token } = await createResetFixture();
  const { refreshToken } = await createSession(agent);

  const [refreshResponse] = await queueBehindRowLock(db, 'users', agent.id, [
    () => anonymousClient.post('/auth/refresh', { refreshToken }),
    () => resetPassword(token),
  ]);

  assert.equal((await getCurrentUser(refreshResponse)).status, 401);
});
