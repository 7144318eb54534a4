import { normalizeSearchText } from '@wakala/domain/search';
import { runInTransaction } from '../../context.js';
import { findRow, lockRow, updateRow } from '../../database/statements.js';
import { ApiError, ValidationError } from '../../errors.js';
import { revokePasswordResetsForUser } from '../passwordResets/queries.js';
import { runAccountTransaction } from '../users/access.js';
import { hashPassword } from './passwords.js';
import { verifyThrottledPassword } from './passwordThrottle.js';
import { deleteUserSessions, findUserByEmail } from './queries.js';
import { buildCurrentUser, startSession } from './sessions.js';

// Hashing is slow, so a password is verified before the transaction opens. The transaction then
// locks the user's row, and refuses the password if the stored hash has changed meanwhile.

function createCredentialsError() {
  return new ApiError('INVALID_CREDENTIALS', 'email or password is incorrect');
}

function createCurrentPasswordError() {
  return new ValidationError('currentPassword is incorrect', {
    currentPassword: 'This is not your current password',
  });
}

export async function signInWithPassword(requestContext, limiter, { email, password, ipAddress }) {
  const user = await findUserByEmail(requestContext.db, email);
  const isPasswordCorrect = await verifyThrottledPassword(limiter, {
    throttleKey: `${email} ${ipAddress}`,
    passwordHash: user?.passwordHash,
    password,
  });
  if (!isPasswordCorrect) throw createCredentialsError();

  return runInTransaction(requestContext, async (context) => {
    const lockedUser = await lockRow(context.db, 'users', user.id);
    if (lockedUser.passwordHash !== user.passwordHash) throw createCredentialsError();
    return startSession(context, user.id);
  });
}

export async function changePassword(context, limiter, { currentPassword, newPassword }) {
  const { user } = context;
  const { passwordHash } = await findRow(context.db, 'users', user.id);
  const isPasswordCorrect = await verifyThrottledPassword(limiter, {
    throttleKey: `user ${user.id}`,
    passwordHash,
    password: currentPassword,
  });
  if (!isPasswordCorrect) throw createCurrentPasswordError();

  const newPasswordHash = await hashPassword(newPassword);
  await runAccountTransaction(context, async ({ db }) => {
    const lockedUser = await lockRow(db, 'users', user.id);
    if (lockedUser.passwordHash !== passwordHash) throw createCurrentPasswordError();
    await updateRow(db, 'users', user.id, { passwordHash: newPasswordHash });
    await deleteUserSessions(db, user.id, user.sessionId);
    await revokePasswordResetsForUser(db, user.id);
  });
  return buildCurrentUser(context, user);
}

export async function updateProfile(context, { displayName = context.user.displayName }) {
  const searchText = normalizeSearchText(displayName);
  await updateRow(context.db, 'users', context.user.id, { displayName, searchText });
  return buildCurrentUser(context, { ...context.user, displayName });
}
