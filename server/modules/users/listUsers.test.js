import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  INVITE_ACCEPTANCE,
  createAgencyUsers,
  createInvite,
} from '@wakala/dev/testing/accountFixtures';
import { getSuccessBody } from '@wakala/dev/testing/apiClient';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer();
const { anonymousClient, clock, createClient, createClientForRole, createUser } = testServer;
const staffAdminClient = await createClientForRole('staffAdmin');

function getNames({ items }) {
  return items.map(({ displayName, email }) => displayName ?? email);
}

async function listNames(client, query) {
  return getNames(getSuccessBody(await client.get('/users', query)));
}

async function listNamesByPage(client, query) {
  const page = getSuccessBody(await client.get('/users', query));
  const nextQuery = { ...query, cursor: page.nextCursor };
  return [getNames(page), ...(page.nextCursor ? await listNamesByPage(client, nextQuery) : [])];
}

test('pages list invitees, then active users, then disabled ones, each by name', async () => {
  const { agency, adminClient } = await createAgencyUsers(testServer);
  await createUser({ agencyId: agency.id, displayName: 'Adel Nasser', status: 'disabled' });
  await createUser({ agencyId: agency.id, displayName: 'Omar Farouk' });
  await createUser({ agencyId: agency.id, displayName: 'dina Aziz' });
  await createInvite(adminClient, { email: 'sami@agency.example' });
  await createInvite(adminClient, { email: 'reem@agency.example' });

  const pages = await listNamesByPage(adminClient, { limit: 1 });

  assert.deepEqual(pages, [
    ['reem@agency.example'],
    ['sami@agency.example'],
    ['dina Aziz'],
    ['Huda Saleh'],
    ['Omar Farouk'],
    ['Omar Farouk'],
    ['Adel Nasser'],
  ]);
});

test('deactivating the last user of a page skips nobody on the next page', async () => {
  const { agency, admin } = await createAgencyUsers(testServer);
  const query = { agencyId: agency.id, limit: 1 };
  const { nextCursor } = (await staffAdminClient.get('/users', query)).body;
  await staffAdminClient.patch(`/users/${admin.id}`, { status: 'disabled' });

  const names = await listNames(staffAdminClient, { ...query, cursor: nextCursor });

  assert.deepEqual(names, ['Omar Farouk']);
});

test('an invitee is listed with the invite’s id and expiry', async () => {
  const { agency, adminClient } = await createAgencyUsers(testServer);
  const invite = await createInvite(adminClient);

  const { body } = await adminClient.get('/users', { status: 'invited' });

  assert.deepEqual(body.items, [
    {
      id: `invited-${invite.id}`,
      email: invite.email,
      displayName: null,
      role: 'agencyAgent',
      agencyId: agency.id,
      agencyName: 'Rihlat Al Salam Travel',
      status: 'invited',
      createdAt: '2027-01-08T06:00:00.000Z',
      inviteId: invite.id,
      expiresAt: '2027-01-15T06:00:00.000Z',
      isInviteExpired: false,
    },
  ]);
});

test('an expired invite stays listed and is marked as expired', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  await createInvite(adminClient);
  clock.setTime('2027-01-15T09:00:00+03:00');

  const { body } = await adminClient.get('/users');

  assert.equal(body.items[0].isInviteExpired, true);
});

test('an accepted invite is listed only as its user', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  const { token } = await createInvite(adminClient);

  await anonymousClient.post(`/invites/${token}/accept`, INVITE_ACCEPTANCE);

  assert.deepEqual(await listNames(adminClient), ['Huda Saleh', 'Omar Farouk', 'Reem Al Qahtani']);
});

for (const role of ['reservations', 'finance', 'agencyAdmin']) {
  test(`${role} sees neither staff users nor staff invitees`, async () => {
    await createInvite(staffAdminClient, { role: 'finance' });
    const client = await createClientForRole(role);

    const { body } = await client.get('/users', { limit: 100 });

    assert.deepEqual(
      body.items.filter(({ agencyId }) => agencyId === null),
      [],
    );
  });
}

test('the isStaff filter lists nobody from an agency', async () => {
  await createUser();

  const { body } = await staffAdminClient.get('/users', { isStaff: true });

  assert.deepEqual(new Set(body.items.map(({ agencyId }) => agencyId)), new Set([null]));
});

test('the isStaff filter reveals no staff to finance', async () => {
  const financeClient = await createClientForRole('finance');

  const names = await listNames(financeClient, { isStaff: true });

  assert.deepEqual(names, []);
});

for (const [search, fields] of [
  ['sahin', { displayName: 'Elif Şahin' }],
  ['احمد', { displayName: 'أحمد علي' }],
  ['Night-Desk@', { displayName: 'Maha Zaki', email: 'night-desk@agency.example' }],
  ['%', { displayName: '100% Umrah desk' }],
  ['barakat', { displayName: 'Samir Barakat', role: null }],
]) {
  test(`a search for "${search}" finds only ${fields.displayName}`, async () => {
    await createUser(fields);

    const names = await listNames(staffAdminClient, { search });

    assert.deepEqual(names, [fields.displayName]);
  });
}

test('a search for an agency’s name finds its users', async () => {
  await createAgencyUsers(testServer, { name: 'Bosphorus Tours' });

  const names = await listNames(staffAdminClient, { search: 'bosphorus' });

  assert.deepEqual(names, ['Huda Saleh', 'Omar Farouk']);
});

test('a search finds a user by their changed name', async () => {
  const client = await createClient(await createUser());
  await client.patch('/me', { displayName: 'Ziad Mansour' });

  const names = await listNames(staffAdminClient, { search: 'ziad' });

  assert.deepEqual(names, ['Ziad Mansour']);
});

test('an agency admin’s search stays within their agency', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  const otherAgencyUser = await createUser();

  const names = await listNames(adminClient, { search: otherAgencyUser.email });

  assert.deepEqual(names, []);
});

test('a malformed cursor names the field', async () => {
  const { body } = await staffAdminClient.get('/users', { cursor: 'active-x' });

  assert.deepEqual(body.fieldErrors, { cursor: 'Use the nextCursor of the previous page' });
});
