import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  NEW_PASSWORD,
  PASSWORD,
  createAgencyUsers,
  createInvite,
  createPasswordReset,
} from '@wakala/dev/testing/accountFixtures';
import { createApiClient, getSuccessBody } from '@wakala/dev/testing/apiClient';
import { startServerProcess } from '@wakala/dev/testing/serverProcess';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

/** A token is 43 base64url characters. */
const SECRET_PATTERN = new RegExp(`[\\w-]{43}|argon2id|${PASSWORD}|${NEW_PASSWORD}`);

const testServer = await setUpTestServer();

/** Runs `sendRequests` against a server process at the most verbose level, and returns its log. */
async function captureLog(sendRequests) {
  const { agent, adminClient } = await createAgencyUsers(testServer);
  const { baseUrl, stopProcess, getOutput } = await startServerProcess({
    DATABASE_URL: testServer.config.databaseUrl,
    LOG_LEVEL: 'debug',
  });
  try {
    await sendRequests({
      baseUrl,
      agent,
      client: createApiClient(baseUrl, adminClient.accessToken),
    });
  } finally {
    await stopProcess();
  }
  return getOutput();
}

test('signing in, refreshing and changing a password log no token or password', async () => {
  const log = await captureLog(async ({ baseUrl, agent, client }) => {
    const credentials = { email: agent.email, password: PASSWORD };
    const { refreshToken } = getSuccessBody(await client.post('/auth/login', credentials));
    const { accessToken } = getSuccessBody(await client.post('/auth/refresh', { refreshToken }));
    const passwords = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
    await createApiClient(baseUrl, accessToken).post('/me/password', passwords);
    await client.post('/auth/login', credentials);
  });

  assert.match(log, /"route":"\/me\/password"/);
  assert.doesNotMatch(log, SECRET_PATTERN);
});

test('a token in a path or a query string is not logged', async () => {
  const log = await captureLog(async ({ agent, client }) => {
    const invite = await createInvite(client);
    const reset = await createPasswordReset(client, agent);
    await client.get(`/links/invites/${invite.token}`);
    await client.get(`/invites/${invite.token}`);
    await client.get(`/auth/sso/callback?state=${invite.token}`);
    await client.post(`/password-resets/${reset.token}`, { password: NEW_PASSWORD });
  });

  assert.match(log, /"route":"\/links\/invites\/:token"/);
  assert.doesNotMatch(log, SECRET_PATTERN);
});

test('a token in a path that matches no route is not logged', async () => {
  const log = await captureLog(async ({ client }) => {
    const { token } = await createInvite(client);
    await client.get(`/links/invites/${token}/`);
    await client.get(`/links/invites/${token}%`);
    await client.get(`/links/invites/${token.repeat(3)}`);
  });

  assert.match(log, /"statusCode":404/);
  assert.doesNotMatch(log, SECRET_PATTERN);
});

test('a database error is logged without the rejected row', async () => {
  await testServer.pool.query(`ALTER TABLE users ADD CHECK (display_name <> 'Rejected')`);

  const log = await captureLog(async ({ client }) => {
    const { token } = await createInvite(client);
    await client.post(`/invites/${token}/accept`, { displayName: 'Rejected', password: PASSWORD });
  });

  assert.match(log, /violates check constraint/);
  assert.doesNotMatch(log, SECRET_PATTERN);
});
