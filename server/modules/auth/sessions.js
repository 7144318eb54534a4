import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { assertApproved } from '../../authorization.js';
import { runInTransaction } from '../../context.js';
import { insertRow, lockRow } from '../../database/statements.js';
import { ApiError } from '../../errors.js';
import { generateToken, hashText } from '../../tokens.js';
import {
  deleteSessionTokens,
  findUserByAccessToken,
  findUserById,
  lockUserByRefreshToken,
  shortenRefreshToken,
} from './queries.js';

// Starting, refreshing and ending sessions all lock the user's row first, so that a concurrent
// login or refresh cannot add a token pair that outlives a logout or a password change.

const ACCESS_TOKEN_MINUTES = 15;
const REFRESH_TOKEN_DAYS = 30;
/** A rotated refresh token stays valid this long, so a lost response does not end the session. */
const REFRESH_GRACE_MINUTES = 2;

/** Adds the server's calendar, which clients use instead of their own clock. */
export function buildCurrentUser({ businessDate, config }, user) {
  return { ...user, businessDate, businessTimeZone: config.businessTimeZone };
}

/** Issues a token pair for an approved user, and returns the body of a login response. */
export async function issueTokens(context, user, sessionId = randomUUID()) {
  assertApproved(user);
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await insertRow(context.db, 'session_tokens', {
    accessTokenHash: hashText(accessToken),
    accessExpiresAt: addMinutes(context.now, ACCESS_TOKEN_MINUTES),
    refreshTokenHash: hashText(refreshToken),
    refreshExpiresAt: addDays(context.now, REFRESH_TOKEN_DAYS),
    sessionId,
    userId: user.id,
  });
  return { accessToken, refreshToken, user: buildCurrentUser(context, user) };
}

/** Call it in the transaction that locked, updated or inserted the row of `userId`. */
export async function startSession(context, userId) {
  return issueTokens(context, await findUserById(context.db, userId));
}

export async function authenticateAccessToken({ db, now }, accessToken) {
  const user = accessToken && (await findUserByAccessToken(db, hashText(accessToken), now));
  if (!user) throw new ApiError('INVALID_TOKEN', 'The bearer token is missing, unknown or expired');
  assertApproved(user);
  return user;
}

export function refreshSession(requestContext, refreshToken) {
  return runInTransaction(requestContext, async (context) => {
    const { db, now } = context;
    const tokenHash = hashText(refreshToken);
    const user = await lockUserByRefreshToken(db, tokenHash);
    const expiresAt = addMinutes(now, REFRESH_GRACE_MINUTES);
    const token = await shortenRefreshToken(db, tokenHash, { now, expiresAt });
    if (!token) throw new ApiError('INVALID_TOKEN', 'refreshToken is unknown or expired');
    return issueTokens(context, user, token.sessionId);
  });
}

export function endSession(requestContext) {
  return runInTransaction(requestContext, async ({ db, user }) => {
    await lockRow(db, 'users', user.id);
    await deleteSessionTokens(db, { userId: user.id, sessionId: user.sessionId });
  });
}
