import Big from 'big.js';
import { addDaysToDate } from './dates.js';
import { isPositiveAmount } from './money.js';

export const PERIOD_DAY_COUNTS = [7, 30, 90];
export const DEFAULT_PERIOD_DAY_COUNT = 30;

/** Returns the `dayCount` dates that end on `endDate`. Both of the period's dates are inclusive. */
export function getPeriod(endDate, dayCount) {
  return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate };
}

/** Returns the signed change in percent with 1 decimal, or null when `previousAmount` is 0. */
export function calculatePercentChange(amount, previousAmount) {
  if (!isPositiveAmount(previousAmount)) return null;
  const percent = new Big(amount).minus(previousAmount).times(100).div(previousAmount);
  return percent.round(1, Big.roundHalfUp).toFixed(1);
}
