import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createTemporaryDatabase, dropDatabase } from '@wakala/dev/databases';
import { DEV_PASSWORD, LOGINS } from '@wakala/dev/seed/logins';
import {
  INVITE_ACCEPTANCE,
  NEW_PASSWORD,
  createInvite,
  getLinkToken,
} from '@wakala/dev/testing/accountFixtures';
import { createApiClient, getSuccessBody } from '@wakala/dev/testing/apiClient';
import { startServerProcess } from '@wakala/dev/testing/serverProcess';

const COMMAND_PATH = fileURLToPath(new URL('inviteAdmin.js', import.meta.url));

// These tests run the production entry on an empty database.
const { databaseName, databaseUrl } = await createTemporaryDatabase();
const { baseUrl, stopProcess } = await startServerProcess({ DATABASE_URL: databaseUrl });
const anonymousClient = createApiClient(baseUrl);

after(async () => {
  await stopProcess();
  await dropDatabase(databaseName);
});

/** Resolves to the last line that the command prints. */
async function runInviteAdmin(commandArguments, environment) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [COMMAND_PATH, ...commandArguments],
    {
      env: { DATABASE_URL: databaseUrl, PUBLIC_URL: baseUrl, ...environment },
    },
  );
  return stdout.trimEnd().split('\n').at(-1);
}

async function acceptInvite(url) {
  const response = await anonymousClient.post(
    `/invites/${getLinkToken(url)}/accept`,
    INVITE_ACCEPTANCE,
  );
  return createApiClient(baseUrl, getSuccessBody(response).accessToken);
}

test('no dev login works on the production entry', async () => {
  const responses = await Promise.all(
    LOGINS.map(({ email }) =>
      anonymousClient.post('/auth/login', { email, password: DEV_PASSWORD }),
    ),
  );

  assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([401]));
});

test('the printed link leads to a signed-in staff admin', async () => {
  const url = await runInviteAdmin(['Layla@Company.Example']);

  const adminClient = await acceptInvite(url);

  const { email, role } = (await adminClient.get('/me')).body;
  assert.deepEqual({ email, role }, { email: 'layla@company.example', role: 'staffAdmin' });
});

test('an existing staff admin gets a password reset link', async () => {
  await acceptInvite(await runInviteAdmin(['noura@company.example']));

  const url = await runInviteAdmin(['noura@company.example']);

  const { body } = await anonymousClient.post(`/password-resets/${getLinkToken(url)}`, {
    password: NEW_PASSWORD,
  });
  assert.equal(body.user.email, 'noura@company.example');
});

test('the email of an active user with another role is refused', async () => {
  const adminClient = await acceptInvite(await runInviteAdmin(['maha@company.example']));
  const invite = await createInvite(adminClient, {
    email: 'faisal@company.example',
    role: 'finance',
  });
  await acceptInvite(invite.url);

  await assert.rejects(runInviteAdmin(['faisal@company.example']), {
    code: 1,
    stderr: 'email (faisal@company.example) belongs to an active user\n',
  });
});

test('the command works before the server has ever started', async (context) => {
  const emptyDatabase = await createTemporaryDatabase();
  context.after(() => dropDatabase(emptyDatabase.databaseName));

  const url = await runInviteAdmin(['layla@company.example'], {
    DATABASE_URL: emptyDatabase.databaseUrl,
  });

  assert.match(url, /\/links\/invites\/[\w-]{43}$/);
});

test('a missing email prints the usage', async () => {
  await assert.rejects(runInviteAdmin([]), {
    code: 1,
    stderr: /Usage: npm run invite-admin -- EMAIL/,
  });
});
