import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  describeCancellationTerms,
  describePolicy,
  formatAddOnFormula,
  formatGuestSummary,
  formatRoomFormula,
} from './bookingText.js';

const POLICY = { freeUntilDaysBefore: 7, penaltyPercent: '50.00' };
const BOOKING = {
  checkIn: '2027-01-20',
  grandTotal: '1620.00',
  cancellationPolicy: POLICY,
  freeCancellationDeadline: '2027-01-13',
};

function describeTerms(booking, businessDate) {
  return describeCancellationTerms(booking, { businessDate, businessTimeZone: 'Asia/Riyadh' });
}

test('the count of other guests lies outside the lead guest’s bidi isolate', () => {
  assert.equal(formatGuestSummary('محمد', 6), '\u2068محمد\u2069 +5');
});

test('a single guest is summarized without a count', () => {
  assert.equal(formatGuestSummary('Elif Şahin', 1), '\u2068Elif Şahin\u2069');
});

test('the room formula names the rate, the nights and the rooms', () => {
  assert.equal(
    formatRoomFormula({ nightlyRate: '1440.00', nights: 3, rooms: 1 }),
    '1,440.00 × 3 nights × 1 room',
  );
});

for (const [unitBasis, expectedText] of [
  ['perNight', '45.00 × 2 rooms × 3 nights'],
  ['perStay', '45.00 per stay'],
  ['perPersonNight', '45.00 × 4 guests × 3 nights'],
]) {
  test(`one step of a ${unitBasis} add-on reads "${expectedText}"`, () => {
    const stay = { nights: 3, rooms: 2, guestCount: 4 };

    assert.equal(formatAddOnFormula({ unitPrice: '45.00', unitBasis }, stay), expectedText);
  });
}

test('a policy is described with its free days and its penalty', () => {
  assert.equal(
    describePolicy(POLICY),
    'Free until 7 days before check-in. After that, 50% of the total is charged.',
  );
});

test('a policy that can never charge a penalty mentions none', () => {
  assert.equal(
    describePolicy({ ...POLICY, freeUntilDaysBefore: 0 }),
    'Free through the day of check-in.',
  );
  assert.equal(
    describePolicy({ ...POLICY, penaltyPercent: '0.00' }),
    'Free through the day of check-in.',
  );
});

test('until the deadline, the terms name its date, its zone and the later penalty', () => {
  assert.deepEqual(describeTerms(BOOKING, '2027-01-13'), {
    kind: 'free',
    title: 'Free cancellation through Wed 13 Jan (Riyadh time)',
    detail: 'After that, 50% of the total is charged',
  });
});

test('a deadline in another year names that year', () => {
  assert.match(describeTerms(BOOKING, '2026-12-31').title, /through 13 Jan 2027/);
});

test('after the deadline, the terms state what cancelling costs', () => {
  assert.match(describeTerms(BOOKING, '2027-01-14').title, /^Cancelling costs SAR\s810\.00$/);
});

test('with a penalty of 0%, cancelling is free through the check-in date', () => {
  const booking = { ...BOOKING, cancellationPolicy: { ...POLICY, penaltyPercent: '0.00' } };

  assert.match(describeTerms(booking, '2027-01-14').title, /^Free cancellation through Wed 20 Jan/);
});

test('without a policy, the terms say that staff set the refund', () => {
  const booking = { ...BOOKING, cancellationPolicy: null, freeCancellationDeadline: null };

  assert.match(describeTerms(booking, '2027-01-08').detail, /staff set the refund/);
});
