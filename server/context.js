import { getBusinessDate } from '@wakala/domain/businessDate';

export const systemClock = { getCurrentTime: () => new Date() };

/**
 * Returns the first argument of every service function. The clock is read once, so one request
 * has one `now` and one `businessDate`. `user` is null on public routes and in jobs.
 */
export function createContext({ db, clock, config }, user = null) {
  const now = clock.getCurrentTime();
  return { db, config, user, now, businessDate: getBusinessDate(now, config.businessTimeZone) };
}

/** Calls `operation` with a copy of `context` whose `db` is one transaction. */
export function runInTransaction(context, operation) {
  return context.db.runTransaction((db) => operation({ ...context, db }));
}
