import { hasPermission } from '@wakala/domain/permissions';
import { getAssignableRoles, getRoleLabel } from '@wakala/domain/roles';
import { isolateText } from '@wakala/domain/text';
import { resolveAgencyId } from '../../authorization.js';
import { updateRow } from '../../database/statements.js';
import { ApiError, ValidationError } from '../../errors.js';
import { recordActivity } from '../activity/recordActivity.js';
import { deleteUserSessions } from '../auth/queries.js';
import { revokeInvitesIssuedBy } from '../invites/queries.js';
import {
  revokePasswordResetsForUser,
  revokePasswordResetsIssuedBy,
} from '../passwordResets/queries.js';
import { assertEmailAvailable, getManagedUser, runAdminTransaction } from './access.js';
import { findOtherActiveStaffAdmin, findUserPage } from './queries.js';

export function listUsers({ db, user, now }, query) {
  return findUserPage(db, {
    ...query,
    agencyId: resolveAgencyId(user, query.agencyId),
    shouldExcludeStaff: !hasPermission(user, 'viewStaffUsers'),
    now,
  });
}

async function assertUserChangeable({ db, user: admin }, user) {
  if (user.role === 'staffAdmin' && !(await findOtherActiveStaffAdmin(db, user.id))) {
    throw new ApiError('STAFF_ADMIN_REQUIRED', `user (${user.id}) is the last active staffAdmin`);
  }
  if (user.id === admin.id) {
    throw new ApiError('NOT_PERMITTED', `user (${user.id}) cannot change their own role or status`);
  }
}

async function changeRole(context, user, role) {
  const assignableRoles = getAssignableRoles(user.agencyId);
  if (!assignableRoles.includes(role)) {
    throw new ValidationError(`role (${role}) must be one of ${assignableRoles.join(', ')}`, {
      role: user.agencyId ? 'Choose an agency role' : 'Choose a staff role',
    });
  }
  await updateRow(context.db, 'users', user.id, { role });
  await recordActivity(context, {
    type: 'user.roleChanged',
    refId: user.id,
    agencyId: user.agencyId,
    summary: `Changed the role of ${isolateText(user.displayName)} to ${getRoleLabel(role)}`,
    changes: [{ label: 'Role', oldValue: getRoleLabel(user.role), newValue: getRoleLabel(role) }],
  });
}

/** The user's tokens are kept, so that their next request gets ACCESS_NOT_APPROVED instead of a 401. */
async function deactivateUser(context, user) {
  await updateRow(context.db, 'users', user.id, { status: 'disabled' });
  await revokePasswordResetsForUser(context.db, user.id);
  await recordActivity(context, {
    type: 'user.deactivated',
    refId: user.id,
    agencyId: user.agencyId,
    summary: `Deactivated ${isolateText(user.displayName)}`,
  });
}

/**
 * Sessions from before the deactivation end. The single sign-on identity is cleared, since another
 * account may have it by now; the next single sign-on matches by verified email again.
 */
async function reactivateUser(context, user) {
  await assertEmailAvailable(context, user.email);
  await updateRow(context.db, 'users', user.id, {
    status: 'active',
    ssoIssuer: null,
    ssoSubject: null,
  });
  await deleteUserSessions(context.db, user.id);
  await recordActivity(context, {
    type: 'user.reactivated',
    refId: user.id,
    agencyId: user.agencyId,
    summary: `Reactivated ${isolateText(user.displayName)}`,
  });
}

/** A field that already has the requested value is left alone, so a repeated request is harmless. */
export function updateUser(requestContext, userId, changes) {
  return runAdminTransaction(requestContext, async (context) => {
    const user = await getManagedUser(context, userId);
    const { role = user.role, status = user.status } = changes;
    if (role === user.role && status === user.status) return user;

    await assertUserChangeable(context, user);
    if (role !== user.role) await changeRole(context, user, role);
    if (status !== user.status) {
      const changeStatus = status === 'active' ? reactivateUser : deactivateUser;
      await changeStatus(context, user);
    }
    await revokeInvitesIssuedBy(context.db, user.id);
    await revokePasswordResetsIssuedBy(context.db, user.id);
    return { ...user, role, status };
  });
}
