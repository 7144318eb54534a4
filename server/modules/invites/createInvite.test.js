import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  INVITE_ACCEPTANCE,
  createAgencyUsers,
  createInvite,
  generateEmail,
} from '@wakala/dev/testing/accountFixtures';
import { findAgencyEvents } from '@wakala/dev/testing/activityEvents';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer({ PUBLIC_URL: 'https://wakala.example' });
const { anonymousClient, createAgency, createClientForRole, createUser } = testServer;
const staffAdminClient = await createClientForRole('staffAdmin');

function sendInvite(client, fields) {
  return client.post('/invites', { email: generateEmail(), role: 'agencyAgent', ...fields });
}

async function getLinkResponseStatus({ token }) {
  return (await anonymousClient.get(`/invites/${token}`)).status;
}

test('an agency admin’s invite is for their own agency and lasts 7 days', async () => {
  const { admin, adminClient } = await createAgencyUsers(testServer);

  const { status, body } = await sendInvite(adminClient, { email: ' Reem@Agency.Example ' });

  const { id, url, ...invite } = body;
  assert.equal(status, 201);
  assert.deepEqual(invite, {
    email: 'reem@agency.example',
    role: 'agencyAgent',
    agencyId: admin.agencyId,
    invitedBy: admin.id,
    status: 'pending',
    expiresAt: '2027-01-15T06:00:00.000Z',
  });
});

test('the invite link is an address on PUBLIC_URL that ends in the token', async () => {
  const { url } = await createInvite(staffAdminClient, { role: 'finance', agencyId: null });

  assert.match(url, /^https:\/\/wakala\.example\/links\/invites\/[\w-]{43}$/);
});

test('an agency admin cannot invite a staff role', async () => {
  const { adminClient } = await createAgencyUsers(testServer);

  const { body } = await sendInvite(adminClient, { role: 'staffAdmin' });

  assert.equal(body.code, 'NOT_PERMITTED');
});

test('an agency admin cannot invite into another agency', async () => {
  const { adminClient } = await createAgencyUsers(testServer);

  const { body } = await sendInvite(adminClient, { agencyId: (await createAgency()).id });

  assert.equal(body.code, 'NOT_PERMITTED');
});

for (const [description, fields, expectedErrors] of [
  ['an agency role without an agency', {}, { agencyId: 'Choose an agency' }],
  [
    'a staff role with an agency',
    { role: 'finance', agencyId: '1' },
    { agencyId: 'Staff do not belong to an agency' },
  ],
  ['an unknown role', { role: 'owner' }, { role: 'Choose a role' }],
  [
    'a malformed email',
    { email: 'reem' },
    { email: 'Enter an email address such as name@agency.com' },
  ],
]) {
  test(`an invite for ${description} names the field`, async () => {
    const { body } = await sendInvite(staffAdminClient, fields);

    assert.deepEqual(body.fieldErrors, expectedErrors);
  });
}

test('an invite into an unknown agency gets 404', async () => {
  const { status } = await sendInvite(staffAdminClient, { agencyId: '999999' });

  assert.equal(status, 404);
});

test('staff cannot invite on behalf of a suspended agency', async () => {
  const agency = await createAgency({ status: 'suspended' });

  const { body } = await sendInvite(staffAdminClient, { agencyId: agency.id });

  assert.equal(body.code, 'AGENCY_SUSPENDED');
});

test('the email of an active user cannot be invited', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  const { email } = await createUser();

  const { body } = await sendInvite(adminClient, { email: email.toUpperCase() });

  assert.equal(body.code, 'EMAIL_IN_USE');
});

test('a new invite replaces the pending one with the same email and agency', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  const firstInvite = await createInvite(adminClient);

  const secondInvite = await createInvite(adminClient, { email: firstInvite.email });

  assert.equal(await getLinkResponseStatus(firstInvite), 410);
  assert.equal(await getLinkResponseStatus(secondInvite), 200);
});

test('an agency’s invite does not replace a staff invite for the same email', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  const staffInvite = await createInvite(staffAdminClient, { role: 'finance' });

  await createInvite(adminClient, { email: staffInvite.email });

  assert.equal(await getLinkResponseStatus(staffInvite), 200);
});

test('concurrent invites for one email leave one working link', async () => {
  const fields = { email: generateEmail(), role: 'finance' };

  const invites = await Promise.all(
    Array.from({ length: 3 }, () => createInvite(staffAdminClient, fields)),
  );

  const statuses = await Promise.all(invites.map(getLinkResponseStatus));
  assert.deepEqual(statuses.sort(), [200, 410, 410]);
});

test('a revoked invite’s link says that it was revoked', async () => {
  const invite = await createInvite(staffAdminClient, { role: 'finance' });

  await staffAdminClient.post(`/invites/${invite.id}/revoke`);

  assert.equal((await anonymousClient.get(`/invites/${invite.token}`)).body.linkStatus, 'revoked');
});

test('an agency admin cannot revoke a staff invite', async () => {
  const { adminClient } = await createAgencyUsers(testServer);
  const invite = await createInvite(staffAdminClient, { role: 'finance' });

  const { status } = await adminClient.post(`/invites/${invite.id}/revoke`);

  assert.equal(status, 403);
});

test('an accepted invite cannot be revoked', async () => {
  const invite = await createInvite(staffAdminClient, { role: 'finance' });
  await anonymousClient.post(`/invites/${invite.token}/accept`, INVITE_ACCEPTANCE);

  const { body } = await staffAdminClient.post(`/invites/${invite.id}/revoke`);

  assert.equal(body.code, 'INVALID_STATUS_TRANSITION');
});

test('an invite and a repeated revoke write one activity event each', async () => {
  const { agency, adminClient } = await createAgencyUsers(testServer);
  const invite = await createInvite(adminClient, { email: 'sami@agency.example' });

  await adminClient.post(`/invites/${invite.id}/revoke`);
  await adminClient.post(`/invites/${invite.id}/revoke`);

  assert.deepEqual(await findAgencyEvents(testServer.db, agency.id), [
    { type: 'invite.created', summary: 'Invited sami@agency.example as Agent', changes: [] },
    { type: 'invite.revoked', summary: 'Revoked the invite for sami@agency.example', changes: [] },
  ]);
});
