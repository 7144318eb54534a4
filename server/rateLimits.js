import { RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError, DatabaseUnavailableError } from './errors.js';

/** Counts one attempt for `key`, and throws RATE_LIMITED past the limiter's allowance. */
export async function consumeRateLimit(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw new DatabaseUnavailableError(rejection);
    throw new ApiError(
      'RATE_LIMITED',
      `More than ${limiter.points} attempts in ${limiter.duration} seconds`,
      { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
    );
  }
}
