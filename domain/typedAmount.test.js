import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney } from './money.js';
import { assertProperty, createAmountArbitrary } from './testing/properties.js';
import { parseTypedAmount } from './typedAmount.js';

for (const [text, amount] of [
  ['1620', '1620.00'],
  ['1620.5', '1620.50'],
  ['1620.', '1620.00'],
  ['.5', '0.50'],
  ['007', '7.00'],
  ['12,50', '12.50'],
  ['1,620', '1620.00'],
  [' 1,620.00 ', '1620.00'],
  ['1,00,000', '100000.00'],
  ['1 620,00', '1620.00'],
  ['1\u202f620,50', '1620.50'],
  ['1.620,00', '1620.00'],
  ['1.620.000', '1620000.00'],
  ['١٢٥٠٫٥٠', '1250.50'],
  ['١٬٢٥٠', '1250.00'],
  ['۱۲۵۰', '1250.00'],
  ['SAR 1,620', '1620.00'],
  ['\u200f١٢٥٠ ر.س.\u200f', '1250.00'],
  ['-25', '-25.00'],
  ['-0', '0.00'],
]) {
  test(`"${text}" is parsed as ${amount}`, () => {
    assert.deepEqual(parseTypedAmount(text), { amount });
  });
}

for (const [text, error] of [
  ['', 'Enter an amount'],
  ['1.620', '1.620 can be read two ways. Type 1620, or use at most 2 decimals'],
  ['0.125', 'Use at most 2 decimals'],
  ['1620.505', 'Use at most 2 decimals'],
  ['1e3', 'Use digits only, such as 1,620.00'],
  ['0x10', 'Use digits only, such as 1,620.00'],
  ['Infinity', 'Use digits only, such as 1,620.00'],
  ['$100', 'Use digits only, such as 1,620.00'],
  ['--5', 'Use digits only, such as 1,620.00'],
  ['.', 'Check the commas and points, such as 1,620.00'],
  ['0,500', 'Check the commas and points, such as 1,620.00'],
  ['1,6200', 'Check the commas and points, such as 1,620.00'],
  ['16,20.00', 'Check the commas and points, such as 1,620.00'],
  ['12 50', 'Check the commas and points, such as 1,620.00'],
]) {
  test(`"${text}" is refused with its cause`, () => {
    assert.deepEqual(parseTypedAmount(text), { error });
  });
}

test('any amount that the app displays is parsed back unchanged', () => {
  assertProperty([createAmountArbitrary('-100000000.00', '100000000.00')], (amount) => {
    assert.deepEqual(parseTypedAmount(formatMoney(amount)), { amount });
  });
});

test('any text yields either an amount or an error', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,+- \n\u2028e٫٥') });
  assertProperty([texts], (text) => {
    assert.match(
      JSON.stringify(parseTypedAmount(text)),
      /^\{"(amount":"-?\d+\.\d\d|error":".+)"\}$/,
    );
  });
});
