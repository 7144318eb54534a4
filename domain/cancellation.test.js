import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  estimateCancellation,
  findRefundErrors,
  getFreeCancellationDeadline,
  isSamePolicy,
} from './cancellation.js';
import { assertProperty, createAmountArbitrary, parseHundredths } from './testing/properties.js';

const POLICY = { freeUntilDaysBefore: 7, penaltyPercent: '50.00' };
const BOOKING = {
  status: 'confirmed',
  grandTotal: '1620.00',
  cancellationPolicy: POLICY,
  freeCancellationDeadline: '2027-03-13',
};

test('7 free days before 20 March end on 13 March', () => {
  assert.equal(getFreeCancellationDeadline(POLICY, '2027-03-20'), '2027-03-13');
});

test('there is no deadline without a policy', () => {
  assert.equal(getFreeCancellationDeadline(null, '2027-03-20'), null);
});

test('cancelling on the deadline refunds the whole total', () => {
  assert.deepEqual(estimateCancellation(BOOKING, '2027-03-13'), {
    penalty: '0.00',
    refundEstimate: '1620.00',
  });
});

test('cancelling after the deadline costs the penalty', () => {
  assert.deepEqual(estimateCancellation(BOOKING, '2027-03-14'), {
    penalty: '810.00',
    refundEstimate: '810.00',
  });
});

test('the penalty is rounded before it is subtracted', () => {
  assert.deepEqual(estimateCancellation({ ...BOOKING, grandTotal: '333.33' }, '2027-03-14'), {
    penalty: '166.67',
    refundEstimate: '166.66',
  });
});

test('the penalty and the refund always add up to the total', () => {
  const arbitraries = [
    createAmountArbitrary('0.01', '99999999999999.99'),
    createAmountArbitrary('0.00', '100.00'),
  ];
  assertProperty(arbitraries, (grandTotal, penaltyPercent) => {
    const booking = { ...BOOKING, grandTotal, cancellationPolicy: { ...POLICY, penaltyPercent } };
    const { penalty, refundEstimate } = estimateCancellation(booking, '2027-03-14');
    assert.equal(
      parseHundredths(penalty) + parseHundredths(refundEstimate),
      parseHundredths(grandTotal),
    );
  });
});

test('there is no estimate without a policy', () => {
  const booking = { ...BOOKING, cancellationPolicy: null, freeCancellationDeadline: null };

  assert.deepEqual(estimateCancellation(booking, '2027-03-01'), {
    penalty: null,
    refundEstimate: null,
  });
});

test('a pending booking has neither penalty nor refund', () => {
  assert.deepEqual(estimateCancellation({ ...BOOKING, status: 'pending' }, '2027-03-14'), {
    penalty: '0.00',
    refundEstimate: '0.00',
  });
});

test('policies with equal fields are the same', () => {
  assert.equal(isSamePolicy(POLICY, { ...POLICY }), true);
  assert.equal(isSamePolicy(null, null), true);
});

test('policies that differ in any field are not the same', () => {
  assert.equal(isSamePolicy(POLICY, { ...POLICY, freeUntilDaysBefore: 8 }), false);
  assert.equal(isSamePolicy(POLICY, { ...POLICY, penaltyPercent: '50.01' }), false);
  assert.equal(isSamePolicy(POLICY, null), false);
});

for (const [title, currentRefundAmount, refund, expectedPaths] of [
  ['a first refund can be 0', null, { refundAmount: '0.00' }, []],
  ['a first refund can be the total', null, { refundAmount: '1620.00' }, []],
  ['a refund cannot exceed the total', null, { refundAmount: '1620.01' }, ['refundAmount']],
  [
    'a refund can be raised with a note',
    '810.00',
    { refundAmount: '810.01', note: 'Overbooked' },
    [],
  ],
  ['a raise needs a note', '0.00', { refundAmount: '900.00', note: '' }, ['note']],
  [
    'an equal refund is not a raise',
    '810.00',
    { refundAmount: '810.00', note: 'Overbooked' },
    ['refundAmount'],
  ],
]) {
  test(title, () => {
    const fieldErrors = findRefundErrors(refund, { grandTotal: '1620.00', currentRefundAmount });

    assert.deepEqual(Object.keys(fieldErrors), expectedPaths);
  });
}
