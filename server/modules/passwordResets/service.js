import { PASSWORD_RESET_LIFETIME_HOURS } from '@wakala/domain/accountLinks';
import { isolateText } from '@wakala/domain/text';
import { insertRow, updateRow } from '../../database/statements.js';
import { ApiError } from '../../errors.js';
import { hashText } from '../../tokens.js';
import { recordActivity } from '../activity/recordActivity.js';
import { assertLinkPending, generateLink } from '../auth/linkTokens.js';
import { hashPassword } from '../auth/passwords.js';
import { deleteUserSessions } from '../auth/queries.js';
import { startSession } from '../auth/sessions.js';
import { getManagedUser, runAccountTransaction, runAdminTransaction } from '../users/access.js';
import { findPasswordResetByTokenHash, revokePasswordResetsForUser } from './queries.js';

/** Replaces the pending reset link of `user`. Call it in an account transaction. */
export async function issuePasswordReset(context, user) {
  await revokePasswordResetsForUser(context.db, user.id);
  const { url, columns } = generateLink(context, 'password-resets', PASSWORD_RESET_LIFETIME_HOURS);
  const { expiresAt } = await insertRow(context.db, 'password_resets', {
    ...columns,
    userId: user.id,
    issuedBy: context.user?.id,
  });
  await recordActivity(context, {
    type: 'user.passwordResetIssued',
    refId: user.id,
    agencyId: user.agencyId,
    summary: `Issued a password reset link for ${isolateText(user.displayName)}`,
  });
  return { url, expiresAt };
}

export function createPasswordReset(requestContext, userId) {
  return runAdminTransaction(requestContext, async (context) => {
    const user = await getManagedUser(context, userId);
    if (user.status !== 'active' || user.role === null) {
      throw new ApiError(
        'INVALID_STATUS_TRANSITION',
        `user (${userId}) is disabled or has no role`,
      );
    }
    return issuePasswordReset(context, user);
  });
}

export async function getPendingPasswordReset({ db, now }, token) {
  const passwordReset = await findPasswordResetByTokenHash(db, hashText(token));
  assertLinkPending(passwordReset, now);
  return passwordReset;
}

export async function resetPassword(requestContext, token, { password }) {
  // An invalid token is refused before it can cost a password hash or the accounts lock.
  await getPendingPasswordReset(requestContext, token);
  const passwordHash = await hashPassword(password);
  return runAccountTransaction(requestContext, async (context) => {
    const { id, userId } = await getPendingPasswordReset(context, token);
    await updateRow(context.db, 'password_resets', id, { status: 'used' });
    await updateRow(context.db, 'users', userId, { passwordHash });
    await deleteUserSessions(context.db, userId);
    return startSession(context, userId);
  });
}
