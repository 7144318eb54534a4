import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  INVITE_ACCEPTANCE,
  PASSWORD,
  createAgencyUsers,
  createInvite,
} from '@wakala/dev/testing/accountFixtures';
import { findAgencyEvents } from '@wakala/dev/testing/activityEvents';
import { queueBehindRowLock } from '@wakala/dev/testing/lockQueue';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { findRow } from '../../database/statements.js';

const testServer = await setUpTestServer();
const { anonymousClient, clock, createClientForRole, createUser, db } = testServer;
const { agency, adminClient } = await createAgencyUsers(testServer);

function acceptInvite({ token }, fields) {
  return anonymousClient.post(`/invites/${token}/accept`, { ...INVITE_ACCEPTANCE, ...fields });
}

test('a token reveals only the email, the role and the agency’s name', async () => {
  const { token } = await createInvite(adminClient, { email: 'reem@agency.example' });

  const { body } = await anonymousClient.get(`/invites/${token}`);

  assert.deepEqual(body, {
    email: 'reem@agency.example',
    role: 'agencyAgent',
    agencyName: 'Rihlat Al Salam Travel',
  });
});

test('the new user gets the invite’s role and agency, whatever the body says', async () => {
  const invite = await createInvite(adminClient);

  const { body } = await acceptInvite(invite, { role: 'staffAdmin', agencyId: null });

  assert.equal(body.user.role, 'agencyAgent');
  assert.equal(body.user.agencyId, agency.id);
});

test('the new user can sign in with the chosen password', async () => {
  const invite = await createInvite(adminClient);
  await acceptInvite(invite);

  const { status } = await anonymousClient.post('/auth/login', {
    email: invite.email,
    password: PASSWORD,
  });

  assert.equal(status, 200);
});

test('accepting writes an activity event', async () => {
  await acceptInvite(await createInvite(adminClient));

  const events = await findAgencyEvents(db, agency.id);

  assert.equal(events.at(-1).summary, 'Accepted an invite as Agent');
});

test('an invite can be accepted in the last second of its 7 days', async () => {
  const invite = await createInvite(adminClient);
  clock.setTime('2027-01-15T08:59:59+03:00');

  const { status } = await acceptInvite(invite);

  assert.equal(status, 200);
});

test('an invite expires after 7 days', async () => {
  const invite = await createInvite(adminClient);
  clock.setTime('2027-01-15T09:00:00+03:00');

  const { status, body } = await acceptInvite(invite);

  assert.equal(status, 410);
  assert.equal(body.linkStatus, 'expired');
});

test('an unknown token gets 410', async () => {
  const { status } = await acceptInvite({ token: 'unknown' });

  assert.equal(status, 410);
});

test('an invite accepted twice at once creates one user', async () => {
  const invite = await createInvite(adminClient);

  const responses = await queueBehindRowLock(db, 'invites', invite.id, [
    () => acceptInvite(invite),
    () => acceptInvite(invite),
  ]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 410],
  );
});

test('two agencies’ invites for one email, accepted at once, create one user', async () => {
  const firstInvite = await createInvite(adminClient);
  const otherAdminClient = await createClientForRole('agencyAdmin');
  const secondInvite = await createInvite(otherAdminClient, { email: firstInvite.email });

  const responses = await queueBehindRowLock(db, 'invites', firstInvite.id, [
    () => acceptInvite(firstInvite),
    () => acceptInvite(secondInvite),
  ]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 409],
  );
});

test('a refused password does not consume the invite', async () => {
  const invite = await createInvite(adminClient);
  await acceptInvite(invite, { password: 'too short' });

  const { status } = await acceptInvite(invite);

  assert.equal(status, 200);
});

test('a disabled user’s email gets a new account, and the old one is unchanged', async () => {
  const disabledUser = await createUser({ role: 'finance', status: 'disabled' });
  const invite = await createInvite(adminClient, { email: disabledUser.email });

  const { body } = await acceptInvite(invite);

  assert.notEqual(body.user.id, disabledUser.id);
  assert.deepEqual(await findRow(db, 'users', disabledUser.id), disabledUser);
});
