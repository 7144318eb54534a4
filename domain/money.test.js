import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addAmounts,
  calculatePercentage,
  compareAmounts,
  formatAmount,
  formatMoney,
  formatPercent,
  formatSignedAmount,
  multiplyAmount,
  negateAmount,
  roundAmount,
  subtractAmounts,
} from './money.js';
import {
  assertProperty,
  createAmountArbitrary,
  formatHundredths,
  parseHundredths,
} from './testing/properties.js';

const signedAmounts = createAmountArbitrary('-99999999999999.99', '99999999999999.99');
const totals = createAmountArbitrary('0.00', '99999999999999.99');

for (const [value, expectedAmount] of [
  ['1.005', '1.01'],
  ['2.675', '2.68'],
  ['0.125', '0.13'],
  ['1.00499', '1.00'],
  ['999.995', '1000.00'],
  ['1620', '1620.00'],
  ['-0.004', '0.00'],
]) {
  test(`roundAmount rounds ${value} to ${expectedAmount}`, () => {
    assert.equal(roundAmount(value), expectedAmount);
  });
}

test('addAmounts is exact for any amounts', () => {
  assertProperty([fc.array(signedAmounts)], (amounts) => {
    const sum = amounts.map(parseHundredths).reduce((left, right) => left + right, 0n);
    assert.equal(addAmounts(...amounts), formatHundredths(sum));
  });
});

test('subtractAmounts reverses addAmounts', () => {
  assertProperty([signedAmounts, signedAmounts], (left, right) => {
    assert.equal(subtractAmounts(addAmounts(left, right), right), left);
  });
});

test('multiplyAmount is exact for any count of stay units', () => {
  assertProperty([totals, fc.nat(108_000)], (amount, factor) => {
    const product = parseHundredths(amount) * BigInt(factor);
    assert.equal(multiplyAmount(amount, factor), formatHundredths(product));
  });
});

test('calculatePercentage rounds half up for any amount and percent', () => {
  assertProperty([totals, createAmountArbitrary('0.00', '1000.00')], (amount, percent) => {
    const hundredths = (parseHundredths(amount) * parseHundredths(percent) + 5000n) / 10_000n;
    assert.equal(calculatePercentage(amount, percent), formatHundredths(hundredths));
  });
});

test('negateAmount returns no negative zero', () => {
  assert.equal(negateAmount('0.00'), '0.00');
});

test('compareAmounts compares by value, not as text', () => {
  assert.equal(compareAmounts('999.00', '1000.00'), -1);
});

test('compareAmounts distinguishes amounts that are the same float', () => {
  assert.equal(compareAmounts('99999999999999.99', '99999999999999.98'), 1);
});

for (const [amount, expectedText] of [
  ['0.00', '0.00'],
  ['999.99', '999.99'],
  ['1620.00', '1,620.00'],
  ['100000000.00', '100,000,000.00'],
  ['-620.00', '−620.00'],
  ['-1620.00', '−1,620.00'],
]) {
  test(`formatAmount formats ${amount} as ${expectedText}`, () => {
    assert.equal(formatAmount(amount), expectedText);
  });
}

test('formatSignedAmount signs every amount except zero', () => {
  assert.deepEqual(['66.00', '0.00', '-66.00'].map(formatSignedAmount), [
    '+66.00',
    '0.00',
    '−66.00',
  ]);
});

test('formatMoney puts the currency first', () => {
  assert.match(formatMoney('1620.00'), /^SAR\s1,620\.00$/);
});

test('formatPercent drops only the trailing zeros of the decimals', () => {
  assert.deepEqual(['100.00', '12.50', '0.00'].map(formatPercent), ['100%', '12.5%', '0%']);
});
