import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculatePercentChange, getPeriod } from './dashboard.js';

test('a period includes both of its dates', () => {
  assert.deepEqual(getPeriod('2027-01-08', 7), { startDate: '2027-01-02', endDate: '2027-01-08' });
});

for (const [previousAmount, amount, expectedPercent] of [
  ['1320.00', '1620.00', '22.7'],
  ['1620.00', '1320.00', '-18.5'],
  ['1620.00', '0.00', '-100.0'],
  ['100000.00', '99999.99', '0.0'],
  ['0.00', '1620.00', null],
]) {
  test(`the percent change from ${previousAmount} to ${amount} is ${expectedPercent}`, () => {
    assert.equal(calculatePercentChange(amount, previousAmount), expectedPercent);
  });
}
