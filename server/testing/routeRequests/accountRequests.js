import {
  INVITE_ACCEPTANCE,
  NEW_PASSWORD,
  PASSWORD,
  createInvite,
  createPasswordReset,
  generateEmail,
} from '@wakala/dev/testing/accountFixtures';
import { createSsoClient, submitProviderLogin } from '@wakala/dev/testing/singleSignOn';
import { hashPassword } from '../../modules/auth/passwords.js';

function createAgent({ createUser, agency }, fields) {
  return createUser({ agencyId: agency.id, ...fields });
}

function inviteAgent({ staff, agency }) {
  return createInvite(staff, { agencyId: agency.id });
}

async function buildInviteLinkRequest(fixture, body) {
  const { token } = await inviteAgent(fixture);
  return { params: { token }, body };
}

async function buildResetLinkRequest(fixture, body) {
  const { token } = await createPasswordReset(fixture.staff, await createAgent(fixture));
  return { params: { token }, body };
}

async function buildUserRequest(fixture, body) {
  const { id } = await createAgent(fixture);
  return { params: { id }, body };
}

export const ACCOUNT_REQUESTS = {
  'GET /health': () => ({}),
  'GET /openapi.json': () => ({}),
  'GET /auth/options': () => ({}),
  'POST /auth/login': async (fixture) => {
    const { email } = await createAgent(fixture, { password: PASSWORD });
    return { body: { email, password: PASSWORD } };
  },
  'POST /auth/refresh': async (fixture) => {
    const { refreshToken } = await fixture.createSession(await createAgent(fixture));
    return { body: { refreshToken } };
  },
  'POST /auth/logout': () => ({}),
  'GET /auth/sso/start': (fixture) => ({ query: createSsoClient(fixture).startQuery }),
  'GET /auth/sso/callback': async (fixture) => {
    const { startUrl } = createSsoClient(fixture);
    const callbackUrl = await submitProviderLogin(startUrl, { email: generateEmail() });
    return { query: Object.fromEntries(new URL(callbackUrl).searchParams) };
  },
  'POST /auth/sso/exchange': async (fixture) => {
    const { email, token } = await inviteAgent(fixture);
    const { obtainCode, codeVerifier } = createSsoClient(fixture);
    return { body: { code: await obtainCode({ email }), codeVerifier, inviteToken: token } };
  },
  'GET /me': () => ({}),
  'PATCH /me': () => ({ body: { displayName: 'Huda Saleh' } }),
  'POST /me/password': async ({ updateRecord, sender }) => {
    await updateRecord('users', sender.id, { passwordHash: await hashPassword(PASSWORD) });
    return { body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD } };
  },
  'POST /invites': ({ agency }) => ({
    body: { email: generateEmail(), role: 'agencyAgent', agencyId: agency.id },
  }),
  'POST /invites/:id/revoke': async (fixture) => ({
    params: { id: (await inviteAgent(fixture)).id },
  }),
  'GET /invites/:token': buildInviteLinkRequest,
  'POST /invites/:token/accept': (fixture) => buildInviteLinkRequest(fixture, INVITE_ACCEPTANCE),
  'GET /links/invites/:token': buildInviteLinkRequest,
  'GET /users': ({ agency, user }) => ({
    query: { agencyId: agency.id, status: 'active', search: user.email, limit: 100 },
  }),
  'PATCH /users/:id': (fixture) =>
    buildUserRequest(fixture, { role: 'agencyAdmin', status: 'disabled' }),
  'POST /users/:id/password-resets': buildUserRequest,
  'GET /password-resets/:token': buildResetLinkRequest,
  'POST /password-resets/:token': (fixture) =>
    buildResetLinkRequest(fixture, { password: NEW_PASSWORD }),
  'GET /links/password-resets/:token': buildResetLinkRequest,
};
