import { INVITE_LIFETIME_DAYS } from '@wakala/domain/accountLinks';
import { ROLE_LABELS } from '@wakala/domain/labels';
import { isStaffRole } from '@wakala/domain/permissions';
import { normalizeSearchText } from '@wakala/domain/search';
import { assertAgencyAccess, assertPermission, resolveAgencyId } from '../../authorization.js';
import { findRow, insertRow, updateRow } from '../../database/statements.js';
import { ApiError, NotFoundError, ValidationError } from '../../errors.js';
import { hashText } from '../../tokens.js';
import { recordActivity } from '../activity/recordActivity.js';
import { assertAgencyActive, getAgency } from '../agencies/access.js';
import { assertLinkPending, generateLink } from '../auth/linkTokens.js';
import { hashPassword } from '../auth/passwords.js';
import { startSession } from '../auth/sessions.js';
import {
  assertEmailAvailable,
  runAccountTransaction,
  runAdminTransaction,
} from '../users/access.js';
import { findInviteByTokenHash, revokeInvitesForEmail } from './queries.js';

const INVITE_LIFETIME_HOURS = INVITE_LIFETIME_DAYS * 24;

/** Returns the id of the agency that the invitee joins, or null for a staff role. */
async function resolveInviteAgencyId(context, { role, agencyId: requestedAgencyId }) {
  if (isStaffRole(role)) {
    assertPermission(context.user, 'viewStaffUsers');
    if (!requestedAgencyId) return null;
    throw new ValidationError(`agencyId (${requestedAgencyId}) must be null for role (${role})`, {
      agencyId: 'Staff do not belong to an agency',
    });
  }
  const agencyId = resolveAgencyId(context.user, requestedAgencyId ?? undefined);
  if (!agencyId) {
    throw new ValidationError(`agencyId is required for role (${role})`, {
      agencyId: 'Choose an agency',
    });
  }
  assertAgencyActive(await getAgency(context, agencyId));
  return agencyId;
}

/** Replaces the pending invite with the same email and agency. Call it in an account transaction. */
export async function issueInvite(context, { email, role, agencyId }) {
  await assertEmailAvailable(context, email);
  await revokeInvitesForEmail(context.db, { email, agencyId });
  const { url, columns } = generateLink(context, 'invites', INVITE_LIFETIME_HOURS);
  const invite = await insertRow(context.db, 'invites', {
    ...columns,
    email,
    role,
    agencyId,
    invitedBy: context.user?.id,
  });
  await recordActivity(context, {
    type: 'invite.created',
    refId: invite.id,
    agencyId,
    summary: `Invited ${email} as ${ROLE_LABELS[role]}`,
  });
  return { ...invite, url };
}

export function createInvite(requestContext, input) {
  return runAdminTransaction(requestContext, async (context) => {
    const agencyId = await resolveInviteAgencyId(context, input);
    return issueInvite(context, { ...input, agencyId });
  });
}

export function revokeInvite(requestContext, inviteId) {
  return runAdminTransaction(requestContext, async (context) => {
    const invite = await findRow(context.db, 'invites', inviteId);
    if (!invite) throw new NotFoundError('invite', inviteId);
    assertAgencyAccess(context.user, invite.agencyId);
    if (invite.status === 'revoked') return invite;
    if (invite.status === 'accepted') {
      throw new ApiError('INVALID_STATUS_TRANSITION', `invite (${inviteId}) is already accepted`);
    }
    await recordActivity(context, {
      type: 'invite.revoked',
      refId: invite.id,
      agencyId: invite.agencyId,
      summary: `Revoked the invite for ${invite.email}`,
    });
    return updateRow(context.db, 'invites', invite.id, { status: 'revoked' });
  });
}

export async function getPendingInvite({ db, now }, token) {
  const invite = await findInviteByTokenHash(db, hashText(token));
  assertLinkPending(invite, now);
  return invite;
}

/**
 * Creates the account that a pending invite offers. Call it in an account transaction.
 * `credentials` is `{ passwordHash }` or `{ ssoIssuer, ssoSubject }`.
 */
export async function createInvitedUser(context, invite, { displayName, ...credentials }) {
  const { email, role, agencyId } = invite;
  await assertEmailAvailable(context, email);
  const user = await insertRow(context.db, 'users', {
    ...credentials,
    email,
    displayName,
    searchText: normalizeSearchText(displayName),
    role,
    agencyId,
    createdAt: context.now,
  });
  await updateRow(context.db, 'invites', invite.id, { status: 'accepted' });
  await recordActivity(
    { ...context, user },
    {
      type: 'invite.accepted',
      refId: invite.id,
      agencyId,
      summary: `Accepted an invite as ${ROLE_LABELS[role]}`,
    },
  );
  return user;
}

export async function acceptInvite(requestContext, token, { displayName, password }) {
  // An invalid token is refused before it can cost a password hash or the accounts lock.
  await getPendingInvite(requestContext, token);
  const passwordHash = await hashPassword(password);
  return runAccountTransaction(requestContext, async (context) => {
    const invite = await getPendingInvite(context, token);
    const user = await createInvitedUser(context, invite, { displayName, passwordHash });
    return startSession(context, user.id);
  });
}
