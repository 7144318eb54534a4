import { randomBytes } from 'node:crypto';
import { getSuccessBody } from './apiClient.js';

export const PASSWORD = 'a long enough password';
export const NEW_PASSWORD = 'another long password';
export const INVITE_ACCEPTANCE = { displayName: 'Reem Al Qahtani', password: PASSWORD };

export function generateEmail() {
  return `invitee-${randomBytes(4).toString('hex')}@agency.example`;
}

export function getLinkToken(url) {
  return url.split('/').at(-1);
}

/** Invites an agent with a new email, unless `fields` say otherwise. The result has the `token`. */
export async function createInvite(adminClient, fields) {
  const input = { email: generateEmail(), role: 'agencyAgent', ...fields };
  const invite = getSuccessBody(await adminClient.post('/invites', input));
  return { ...invite, token: getLinkToken(invite.url) };
}

export async function createPasswordReset(adminClient, user) {
  const { url } = getSuccessBody(await adminClient.post(`/users/${user.id}/password-resets`));
  return { url, token: getLinkToken(url) };
}

/** Creates an agency with an admin, and an agent whose password is PASSWORD. */
export async function createAgencyUsers({ createAgency, createUser, createClient }, agencyFields) {
  const agency = await createAgency(agencyFields);
  const admin = await createUser({
    role: 'agencyAdmin',
    agencyId: agency.id,
    displayName: 'Huda Saleh',
  });
  const agent = await createUser({ agencyId: agency.id, password: PASSWORD });
  return { agency, admin, agent, adminClient: await createClient(admin) };
}
