import Big from 'big.js';
import { groupThousands } from './text.js';

// An amount is a decimal string with two decimals, such as "1620.00". Floats never hold money.

export const CURRENCY = 'SAR';
export const ZERO_AMOUNT = '0.00';

/** Rounds a decimal string or Big to 2 decimals, half up. */
export function roundAmount(value) {
  return new Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

export function addAmounts(...amounts) {
  return roundAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

export function subtractAmounts(minuend, subtrahend) {
  return roundAmount(new Big(minuend).minus(subtrahend));
}

export function multiplyAmount(amount, factor) {
  return roundAmount(new Big(amount).times(factor));
}

export function negateAmount(amount) {
  return subtractAmounts(ZERO_AMOUNT, amount);
}

export function getAbsoluteAmount(amount) {
  return roundAmount(new Big(amount).abs());
}

export function calculatePercentage(amount, percent) {
  return roundAmount(new Big(amount).times(percent).div(100));
}

/** Returns -1, 0 or 1 when `left` is less than, equal to or greater than `right`. */
export function compareAmounts(left, right) {
  return new Big(left).cmp(right);
}

export function isPositiveAmount(amount) {
  return compareAmounts(amount, ZERO_AMOUNT) > 0;
}

export function isNegativeAmount(amount) {
  return compareAmounts(amount, ZERO_AMOUNT) < 0;
}

export function getMaxAmount(left, right) {
  return compareAmounts(left, right) >= 0 ? left : right;
}

export function getMinAmount(left, right) {
  return compareAmounts(left, right) <= 0 ? left : right;
}

/** Formats "-1620.00" as "−1,620.00", independently of the device locale. */
export function formatAmount(amount) {
  return groupThousands(amount).replace('-', '−');
}

/** Formats "1620.00" as "+1,620.00". */
export function formatSignedAmount(amount) {
  return isPositiveAmount(amount) ? `+${formatAmount(amount)}` : formatAmount(amount);
}

/** Formats "1620.00" as "SAR 1,620.00". */
export function formatMoney(amount) {
  return `${CURRENCY} ${formatAmount(amount)}`;
}

/** Formats "12.50" as "12.5%". */
export function formatPercent(percent) {
  return `${new Big(percent).toFixed()}%`;
}
