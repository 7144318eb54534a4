import { TZDate } from '@date-fns/tz';
import { addDaysToDate } from '@wakala/domain/dates';
import { createContext } from '@wakala/server/context';
import { completePastStays, expirePendingBookings } from '@wakala/server/jobs/bookingLifecycle';

/** A day offset counts business dates from today, which is 0. */
export const FIRST_DAY_OFFSET = -180;
const OPENING_HOUR = 8;
const CLOSING_HOUR = 21;

/** Runs actions on a clock that moves from FIRST_DAY_OFFSET up to the `now` of the given context. */
export function createTimeline({ db, config, now, businessDate }) {
  const actionsByDayOffset = new Map();
  let currentTime;
  const clock = { getCurrentTime: () => new Date(currentTime) };
  const getDate = (dayOffset) => addDaysToDate(businessDate, dayOffset);
  const getContext = (user) => createContext({ db, clock, config }, user);

  function getTime(dayOffset, hour) {
    const [year, month, day] = getDate(dayOffset).split('-').map(Number);
    return new TZDate(year, month - 1, day, hour, config.businessTimeZone).getTime();
  }

  /** A running action may schedule one for a later day. An action after today never runs. */
  function scheduleAction(dayOffset, action) {
    actionsByDayOffset.set(dayOffset, [...(actionsByDayOffset.get(dayOffset) ?? []), action]);
  }

  /** Runs the jobs at midnight, then spreads the actions over the working hours that have passed. */
  async function runDay(dayOffset) {
    currentTime = getTime(dayOffset, 0);
    await completePastStays(getContext());
    await expirePendingBookings(getContext());

    const openingTime = getTime(dayOffset, OPENING_HOUR);
    const startTime = openingTime < now ? openingTime : currentTime;
    const endTime = Math.min(getTime(dayOffset, CLOSING_HOUR), now);
    const actions = actionsByDayOffset.get(dayOffset) ?? [];
    const intervalMs = (endTime - startTime) / (actions.length + 1);
    for (const [index, runAction] of actions.entries()) {
      currentTime = startTime + intervalMs * (index + 1);
      await runAction();
    }
  }

  async function runAllDays() {
    for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= 0; dayOffset += 1) await runDay(dayOffset);
  }

  return { getDate, getContext, scheduleAction, runAllDays };
}
