import fc from 'fast-check';

export const SEED = 20270108;
const RUN_COUNT = 500;

/** Checks `predicate` against values of `arbitraries`. The seed is fixed, so a failure repeats. */
export function assertProperty(arbitraries, predicate) {
  fc.assert(fc.property(...arbitraries, predicate), { seed: SEED, numRuns: RUN_COUNT });
}

// Expected values use BigInt hundredths, so that they do not depend on the code under test.

/** Converts "-16.20" to -1620n. */
export function parseHundredths(amount) {
  return BigInt(amount.replace('.', ''));
}

/** Converts -1620n to "-16.20". */
export function formatHundredths(hundredths) {
  const digits = String(hundredths).replace('-', '').padStart(3, '0');
  return `${hundredths < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Generates the amounts from `min` through `max`. */
export function createAmountArbitrary(min, max) {
  return fc.bigInt(parseHundredths(min), parseHundredths(max)).map(formatHundredths);
}
