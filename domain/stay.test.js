import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countNights, findBlockingStopSale, findLeadGuest, findStayErrors } from './stay.js';

const STOP_SALE = { startDate: '2027-01-28', endDate: '2027-01-29' };
const STAY = { checkIn: '2027-01-20', rooms: 2, guests: Array(6).fill({ type: 'adult' }) };
const RULES = { businessDate: '2027-01-08', maxOccupancy: 3 };

test('the nights of a stay include a leap day', () => {
  assert.equal(countNights({ checkIn: '2028-02-28', checkOut: '2028-03-01' }), 2);
});

test('the first adult is the lead guest', () => {
  const guests = [{ type: 'child' }, { type: 'adult' }, { type: 'adult' }];

  assert.equal(findLeadGuest(guests), guests[1]);
});

for (const [description, checkIn, checkOut] of [
  ['ends with the first closed night', '2027-01-26', '2027-01-29'],
  ['starts with the last closed night', '2027-01-29', '2027-01-31'],
  ['spans the closed nights', '2027-01-26', '2027-01-31'],
]) {
  test(`a stop-sale blocks a stay that ${description}`, () => {
    assert.equal(findBlockingStopSale([STOP_SALE], { checkIn, checkOut }), STOP_SALE);
  });
}

for (const [description, checkIn, checkOut] of [
  ['checks out on the first closed date', '2027-01-26', '2027-01-28'],
  ['checks in after the last closed date', '2027-01-30', '2027-01-31'],
]) {
  test(`a stop-sale allows a stay that ${description}`, () => {
    assert.equal(findBlockingStopSale([STOP_SALE], { checkIn, checkOut }), undefined);
  });
}

test('check-in can be today', () => {
  assert.deepEqual(findStayErrors({ ...STAY, checkIn: '2027-01-08' }, RULES), {});
});

test('check-in cannot be yesterday', () => {
  assert.deepEqual(findStayErrors({ ...STAY, checkIn: '2027-01-07' }, RULES), {
    checkIn: 'Check-in cannot be in the past',
  });
});

test('check-in can be exactly 2 years ahead', () => {
  assert.deepEqual(findStayErrors({ ...STAY, checkIn: '2029-01-08' }, RULES), {});
});

test('check-in cannot be more than 2 years ahead', () => {
  assert.deepEqual(findStayErrors({ ...STAY, checkIn: '2029-01-09' }, RULES), {
    checkIn: 'Check-in can be at most 2 years ahead',
  });
});

test('children count towards rooms × maxOccupancy', () => {
  const guests = [...STAY.guests, { type: 'child' }];

  assert.deepEqual(findStayErrors({ ...STAY, guests }, RULES), {
    guests: 'At most 6 guests can stay in 2 rooms',
  });
});
