import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProperty, createAmountArbitrary, parseHundredths } from './testing/properties.js';
import { calculateFunding } from './wallet.js';

test('a debit within the balance uses no credit', () => {
  assert.deepEqual(
    calculateFunding({ walletBalance: '5000.00', creditLimit: '1000.00' }, '1620.00'),
    {
      balanceAfter: '3380.00',
      shortfall: '0.00',
      creditUsed: '0.00',
      isSufficient: true,
    },
  );
});

test('a debit can use the whole credit limit', () => {
  assert.deepEqual(
    calculateFunding({ walletBalance: '620.00', creditLimit: '1000.00' }, '1620.00'),
    {
      balanceAfter: '-1000.00',
      shortfall: '0.00',
      creditUsed: '1000.00',
      isSufficient: true,
    },
  );
});

test('creditUsed excludes the credit that was already in use', () => {
  const funding = calculateFunding({ walletBalance: '-500.00', creditLimit: '5000.00' }, '1620.00');

  assert.equal(funding.creditUsed, '1620.00');
});

test('the shortfall includes a debt beyond the credit limit', () => {
  const funding = calculateFunding(
    { walletBalance: '-1100.00', creditLimit: '1000.00' },
    '1620.00',
  );

  assert.equal(funding.shortfall, '1720.00');
});

test('funds are sufficient exactly when walletBalance + creditLimit ≥ amount', () => {
  const arbitraries = [
    createAmountArbitrary('-0.20', '0.20'),
    createAmountArbitrary('0.00', '0.20'),
    createAmountArbitrary('0.01', '0.20'),
  ];
  assertProperty(arbitraries, (walletBalance, creditLimit, amount) => {
    assert.equal(
      calculateFunding({ walletBalance, creditLimit }, amount).isSufficient,
      parseHundredths(walletBalance) + parseHundredths(creditLimit) >= parseHundredths(amount),
    );
  });
});
