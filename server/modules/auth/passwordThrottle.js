import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { DatabaseUnavailableError } from '../../errors.js';
import { consumeRateLimit } from '../../rateLimits.js';
import { hashText } from '../../tokens.js';
import { verifyPassword } from './passwords.js';

const MAX_FAILED_ATTEMPTS = 10;
const THROTTLE_WINDOW_SECONDS = 15 * 60;

/** Counts in PostgreSQL, so that the limit holds across server processes. */
export function createPasswordLimiter(pool) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'sign_in_throttles',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: MAX_FAILED_ATTEMPTS,
    duration: THROTTLE_WINDOW_SECONDS,
  });
}

/** Returns whether `password` is correct. Throws RATE_LIMITED after too many failures for `throttleKey`. */
export async function verifyThrottledPassword(limiter, { throttleKey, passwordHash, password }) {
  // An attempt is counted before it is verified, so concurrent guesses cannot exceed the limit.
  const hashedKey = hashText(throttleKey).toString('hex');
  await consumeRateLimit(limiter, hashedKey);
  if (!(await verifyPassword(passwordHash, password))) return false;
  await limiter.delete(hashedKey).catch((error) => {
    throw new DatabaseUnavailableError(error);
  });
  return true;
}
