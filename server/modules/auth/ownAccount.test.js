import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEW_PASSWORD, PASSWORD } from '@wakala/dev/testing/accountFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { anonymousClient, createClient, createUser } = await setUpTestServer();

async function createSignedInUser() {
  const user = await createUser({ password: PASSWORD });
  return { user, client: await createClient(user) };
}

function changePassword(client, fields) {
  return client.post('/me/password', {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

async function getLoginStatus({ email }, password) {
  return (await anonymousClient.post('/auth/login', { email, password })).status;
}

test('PATCH /me changes the display name', async () => {
  const { client } = await createSignedInUser();

  await client.patch('/me', { displayName: '  Omar  Al Farouk ' });

  assert.equal((await client.get('/me')).body.displayName, 'Omar Al Farouk');
});

test('PATCH /me ignores the role and the email', async () => {
  const { client } = await createSignedInUser();
  const { body: originalUser } = await client.get('/me');

  await client.patch('/me', { role: 'agencyAdmin', email: 'other@agency.example' });

  assert.deepEqual((await client.get('/me')).body, originalUser);
});

test('PATCH /me refuses a blank name', async () => {
  const { client } = await createSignedInUser();

  const { body } = await client.patch('/me', { displayName: ' ' });

  assert.deepEqual(body.fieldErrors, { displayName: 'Enter your name' });
});

test('a password change replaces the password', async () => {
  const { user, client } = await createSignedInUser();

  await changePassword(client);

  assert.equal(await getLoginStatus(user, PASSWORD), 401);
  assert.equal(await getLoginStatus(user, NEW_PASSWORD), 200);
});

test('a password change ends every session except its own', async () => {
  const { user, client } = await createSignedInUser();
  const otherClient = await createClient(user);

  await changePassword(client);

  assert.equal((await client.get('/me')).status, 200);
  assert.equal((await otherClient.get('/me')).status, 401);
});

test('a wrong current password gets a 400 that names the field', async () => {
  const { client } = await createSignedInUser();

  const { status, body } = await changePassword(client, { currentPassword: 'wrong' });

  assert.equal(status, 400);
  assert.deepEqual(body.fieldErrors, { currentPassword: 'This is not your current password' });
});

test('10 wrong current passwords throttle the correct one', async () => {
  const { client } = await createSignedInUser();
  await Promise.all(
    Array.from({ length: 10 }, () => changePassword(client, { currentPassword: 'wrong' })),
  );

  const { status } = await changePassword(client);

  assert.equal(status, 429);
});

for (const [length, expectedStatus] of [
  [11, 400],
  [12, 200],
  [128, 200],
  [129, 400],
]) {
  test(`a new password of ${length} characters gets ${expectedStatus}`, async () => {
    const { client } = await createSignedInUser();

    const { status } = await changePassword(client, { newPassword: 'x'.repeat(length) });

    assert.equal(status, expectedStatus);
  });
}
