import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError, DatabaseUnavailableError } from '../../errors.js';
import { consumeRateLimit } from '../../rateLimits.js';
import { hashText } from '../../tokens.js';
import { verifyPassword } from './passwords.js';
import { findUserByEmail } from './queries.js';
import { issueTokens } from './sessions.js';

const MAX_FAILED_SIGN_INS = 10;
const THROTTLE_WINDOW_SECONDS = 15 * 60;

/** Counts in PostgreSQL, so that the limit holds across server processes. */
export function createSignInLimiter(pool) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'sign_in_throttles',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: MAX_FAILED_SIGN_INS,
    duration: THROTTLE_WINDOW_SECONDS,
  });
}

export async function signInWithPassword(context, signInLimiter, { email, password, ipAddress }) {
  // An attempt is counted before it is verified, so concurrent guesses cannot exceed the limit.
  const throttleKey = hashText(`${email} ${ipAddress}`).toString('hex');
  await consumeRateLimit(signInLimiter, throttleKey);

  const user = await findUserByEmail(context.db, email);
  if (!(await verifyPassword(user?.passwordHash, password))) {
    throw new ApiError('INVALID_CREDENTIALS', 'email or password is incorrect');
  }
  await signInLimiter.delete(throttleKey).catch((error) => {
    throw new DatabaseUnavailableError(error);
  });
  return issueTokens(context, user);
}
