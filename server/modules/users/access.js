import { assertAgencyAccess, assertApproved, assertPermission } from '../../authorization.js';
import { runInTransaction } from '../../context.js';
import { ApiError, NotFoundError } from '../../errors.js';
import { findActiveUserByEmail, findUserById } from '../auth/queries.js';
import { acquireAccountsLock } from './queries.js';

/**
 * Runs a write to roles, statuses, credentials or links. Their rules span several rows (one active
 * staff admin remains; a demoted admin has no pending link), and such writes are rare, so a single
 * lock serializes them all. Hash passwords before calling this.
 */
export function runAccountTransaction(requestContext, operation) {
  return runInTransaction(requestContext, async (context) => {
    await acquireAccountsLock(context.db);
    return operation(context);
  });
}

/** Also checks the admin again, who may have been demoted or disabled while waiting for the lock. */
export function runAdminTransaction(requestContext, operation) {
  return runAccountTransaction(requestContext, async (context) => {
    const admin = await findUserById(context.db, context.user.id);
    assertApproved(admin);
    assertPermission(admin, 'manageUsers');
    return operation(context);
  });
}

export async function getManagedUser(context, userId) {
  const managedUser = await findUserById(context.db, userId);
  if (!managedUser) throw new NotFoundError('user', userId);
  assertAgencyAccess(context.user, managedUser.agencyId);
  return managedUser;
}

export async function assertEmailAvailable({ db }, email) {
  if (await findActiveUserByEmail(db, email)) {
    throw new ApiError('EMAIL_IN_USE', `email (${email}) belongs to an active user`);
  }
}
