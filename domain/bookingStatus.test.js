import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  BOOKING_STATUSES,
  canCancelBooking,
  canChangeBooking,
  canConfirmBooking,
  canSetRefund,
  isRefundAwaited,
} from './bookingStatus.js';

function listAllowedStatuses(isAllowed, businessDate) {
  return BOOKING_STATUSES.filter((status) =>
    isAllowed({ status, checkIn: '2027-01-20' }, businessDate),
  );
}

for (const [isAllowed, expectedStatuses] of [
  [canConfirmBooking, ['pending']],
  [canChangeBooking, ['confirmed']],
  [canCancelBooking, ['pending', 'confirmed']],
]) {
  test(`${isAllowed.name} accepts ${expectedStatuses.join(' and ')} bookings on the check-in date`, () => {
    assert.deepEqual(listAllowedStatuses(isAllowed, '2027-01-20'), expectedStatuses);
  });

  test(`${isAllowed.name} accepts no booking after the check-in date`, () => {
    assert.deepEqual(listAllowedStatuses(isAllowed, '2027-01-21'), []);
  });
}

test('a refund is awaited only while a cancellation has no refundAmount', () => {
  assert.equal(isRefundAwaited({ cancellation: { refundAmount: null } }), true);
  assert.equal(isRefundAwaited({ cancellation: { refundAmount: '0.00' } }), false);
  assert.equal(isRefundAwaited({ cancellation: null }), false);
});

for (const [description, cancellation, isExpected] of [
  ['an awaited refund', { isDebited: true, refundAmount: null }, true],
  ['a partial refund', { isDebited: true, refundAmount: '810.00' }, true],
  ['a full refund', { isDebited: true, refundAmount: '1620.00' }, false],
  ['a cancelled pending booking', { isDebited: false, refundAmount: '0.00' }, false],
  ['a booking that is not cancelled', null, false],
]) {
  test(`canSetRefund is ${isExpected} for ${description}`, () => {
    assert.equal(canSetRefund({ grandTotal: '1620.00', cancellation }), isExpected);
  });
}
