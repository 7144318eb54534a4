import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  createAgencyUsers,
  createInvite,
  generateEmail,
} from '@wakala/dev/testing/accountFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { createSsoClient, enableSingleSignOn } from '@wakala/dev/testing/singleSignOn';

const testServer = await setUpTestServer();
after(await enableSingleSignOn(testServer));
const { createUser, updateRecord } = testServer;
const { signIn } = createSsoClient(testServer);
const { agency, adminClient } = await createAgencyUsers(testServer);

function acceptInvite({ email, token }, form) {
  return signIn({ email, ...form }, { inviteToken: token });
}

test('the first sign-in matches a user by verified email', async () => {
  const user = await createUser();

  const { body } = await signIn({ email: user.email.toUpperCase() });

  assert.equal(body.user.id, user.id);
});

test('a later sign-in matches by subject after the email changes at the provider', async () => {
  const user = await createUser();
  await signIn({ email: user.email, subject: 'employee-1' });

  const { body } = await signIn({ email: generateEmail(), subject: 'employee-1' });

  assert.equal(body.user.id, user.id);
});

test('another subject with the email of a linked user is not approved', async () => {
  const user = await createUser();
  await signIn({ email: user.email, subject: 'employee-2' });

  const { body } = await signIn({ email: user.email, subject: 'employee-3' });

  assert.equal(body.code, 'ACCESS_NOT_APPROVED');
});

test('a user linked at a previous issuer is matched by verified email again', async () => {
  const user = await createUser({ ssoIssuer: 'https://previous.example', ssoSubject: '42' });

  const { body } = await signIn({ email: user.email });

  assert.equal(body.user.id, user.id);
});

for (const [description, userFields, form] of [
  ['an unknown email', {}, { email: 'unknown@company.example' }],
  ['an unverified email', {}, { isEmailUnverified: true }],
  ['a disabled user', { status: 'disabled' }, {}],
  ['a user without a role', { role: null }, {}],
]) {
  test(`${description} is not approved`, async () => {
    const user = await createUser(userFields);

    const { body } = await signIn({ email: user.email, ...form });

    assert.equal(body.code, 'ACCESS_NOT_APPROVED');
  });
}

test('accepting an invite creates a user with the provider’s name and no password', async () => {
  const invite = await createInvite(adminClient);

  const { body } = await acceptInvite(invite, { name: 'Reem Al Qahtani' });

  const { displayName, role, agencyId, hasPassword } = body.user;
  assert.deepEqual(
    { displayName, role, agencyId, hasPassword },
    {
      displayName: 'Reem Al Qahtani',
      role: 'agencyAgent',
      agencyId: agency.id,
      hasPassword: false,
    },
  );
});

test('without a name from the provider, the new user is named after the email', async () => {
  const invite = await createInvite(adminClient, { email: 'sami@agency.example' });

  const { body } = await acceptInvite(invite);

  assert.equal(body.user.displayName, 'sami');
});

for (const [description, form] of [
  ['another email', { email: 'other@company.example' }],
  ['an unverified email', { isEmailUnverified: true }],
]) {
  test(`an invite cannot be accepted with ${description}`, async () => {
    const { body } = await acceptInvite(await createInvite(adminClient), form);

    assert.equal(body.code, 'ACCESS_NOT_APPROVED');
  });
}

test('a revoked invite cannot be accepted', async () => {
  const invite = await createInvite(adminClient);
  await adminClient.post(`/invites/${invite.id}/revoke`);

  const { status } = await acceptInvite(invite);

  assert.equal(status, 410);
});

test('an invite that was not opened creates no account', async () => {
  const { email } = await createInvite(adminClient);

  const { body } = await signIn({ email });

  assert.equal(body.code, 'ACCESS_NOT_APPROVED');
});

test('the subject of an active user cannot accept an invite for another email', async () => {
  const user = await createUser();
  await signIn({ email: user.email, subject: 'employee-4' });

  const { body } = await acceptInvite(await createInvite(adminClient), { subject: 'employee-4' });

  assert.equal(body.code, 'EMAIL_IN_USE');
});

test('a disabled user who accepted a new invite signs in to the new account', async () => {
  const { id, email } = await createUser();
  await signIn({ email });
  await updateRecord('users', id, { status: 'disabled' });
  const { body: acceptance } = await acceptInvite(await createInvite(adminClient, { email }));

  const { body } = await signIn({ email });

  assert.equal(body.user.id, acceptance.user.id);
});
