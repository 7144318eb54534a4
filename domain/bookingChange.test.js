import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  calculateWaivedPenalty,
  getDeadlineAfterChange,
  getHeldRoomTerms,
} from './bookingChange.js';
import { addDaysToDate } from './dates.js';
import { findBlockingStopSale } from './stay.js';
import { assertProperty } from './testing/properties.js';

const BOOKING = {
  checkIn: '2027-01-20',
  checkOut: '2027-01-23',
  rooms: 1,
  guests: [{ type: 'adult' }],
  grandTotal: '1620.00',
  cancellationPolicy: { freeUntilDaysBefore: 7, penaltyPercent: '50.00' },
  freeCancellationDeadline: '2027-01-13',
};
const BOOKING_WITHOUT_POLICY = {
  ...BOOKING,
  cancellationPolicy: null,
  freeCancellationDeadline: null,
};

test('a stop-sale closes exactly those of its nights that the booking does not hold', () => {
  const dates = fc.integer({ min: 17, max: 26 }).map((day) => `2027-01-${day}`);
  assertProperty([dates, fc.nat(9), dates], (startDate, dayCount, night) => {
    const endDate = addDaysToDate(startDate, dayCount);
    const roomType = { isActive: true, maxOccupancy: 2, stopSales: [{ startDate, endDate }] };
    const { stopSales } = getHeldRoomTerms(BOOKING, BOOKING, roomType);

    const stopSale = findBlockingStopSale(stopSales, {
      checkIn: night,
      checkOut: addDaysToDate(night, 1),
    });

    const isHeld = ['2027-01-20', '2027-01-21', '2027-01-22'].includes(night);
    assert.equal(Boolean(stopSale), night >= startDate && night <= endDate && !isHeld);
  });
});

test('a deadline that has passed stays when the check-in moves earlier', () => {
  assert.equal(getDeadlineAfterChange(BOOKING, '2027-01-16', '2027-01-14'), '2027-01-13');
});

test('a booking without a policy gets no deadline from a change', () => {
  assert.equal(getDeadlineAfterChange(BOOKING_WITHOUT_POLICY, '2027-02-20', '2027-01-14'), null);
});

for (const [description, booking, grandTotal, businessDate, expectedPenalty] of [
  ['a decrease after the deadline', BOOKING, '1080.00', '2027-01-14', '270.00'],
  ['a decrease on the deadline', BOOKING, '1080.00', '2027-01-13', '0.00'],
  ['an increase after the deadline', BOOKING, '2160.00', '2027-01-14', '0.00'],
  ['a decrease without a policy', BOOKING_WITHOUT_POLICY, '1080.00', '2027-01-14', '0.00'],
]) {
  test(`${description} waives a penalty of ${expectedPenalty}`, () => {
    assert.equal(calculateWaivedPenalty(booking, { grandTotal }, businessDate), expectedPenalty);
  });
}
