import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bookingInputSchema,
  bookingListQuerySchema,
  cancelBookingSchema,
  confirmBookingSchema,
} from './bookings.js';

const ADULT = { fullName: 'Yusuf Rahman', nationality: 'ID', type: 'adult' };
const BOOKING_INPUT = {
  roomTypeId: '1',
  checkIn: '2027-01-20',
  checkOut: '2027-01-23',
  rooms: 1,
  guests: [ADULT],
};
const CONFIRM_INPUT = {
  ...BOOKING_INPUT,
  expectedGrandTotal: '1320.00',
  expectedCancellationPolicy: null,
};

function listInvalidPaths(schema, input) {
  return schema.safeParse(input).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

for (const [description, fields] of [
  ['1 night', { checkOut: '2027-01-21' }],
  ['30 nights', { checkOut: '2027-02-19' }],
  ['9 rooms with 20 guests each', { rooms: 9, guests: Array(180).fill(ADULT) }],
  ['a child listed before the adult', { guests: [{ ...ADULT, type: 'child' }, ADULT] }],
  ['a guest with a single name', { guests: [{ ...ADULT, fullName: 'Suharto' }] }],
  ['an add-on quantity of 0', { addOns: [{ addOnId: '1', quantity: 0 }] }],
  ['an add-on quantity of 20', { addOns: [{ addOnId: '1', quantity: 20 }] }],
]) {
  test(`a booking input accepts ${description}`, () => {
    assert.deepEqual(listInvalidPaths(bookingInputSchema, { ...BOOKING_INPUT, ...fields }), []);
  });
}

for (const [description, fields, expectedPath] of [
  ['0 nights', { checkOut: '2027-01-20' }, 'checkOut'],
  ['31 nights', { checkOut: '2027-02-20' }, 'checkOut'],
  ['a missing check-in', { checkIn: undefined }, 'checkIn'],
  ['30 February', { checkIn: '2027-02-30' }, 'checkIn'],
  ['0 rooms', { rooms: 0 }, 'rooms'],
  ['10 rooms', { rooms: 10 }, 'rooms'],
  ['no guest', { guests: [] }, 'guests'],
  ['no adult', { guests: [{ ...ADULT, type: 'child' }] }, 'guests'],
  ['181 guests', { guests: Array(181).fill(ADULT) }, 'guests'],
  ['a null guest', { guests: [null] }, 'guests.0'],
  ['a blank name', { guests: [ADULT, { ...ADULT, fullName: ' ' }] }, 'guests.1.fullName'],
  [
    'an alpha-3 country code',
    { guests: [{ ...ADULT, nationality: 'SAU' }] },
    'guests.0.nationality',
  ],
  [
    'a numeric country code',
    { guests: [{ ...ADULT, nationality: '682' }] },
    'guests.0.nationality',
  ],
  [
    'an unassigned country code',
    { guests: [{ ...ADULT, nationality: 'ZZ' }] },
    'guests.0.nationality',
  ],
  ['an unknown guest type', { guests: [ADULT, { ...ADULT, type: 'infant' }] }, 'guests.1.type'],
  ['a quantity of -1', { addOns: [{ addOnId: '1', quantity: -1 }] }, 'addOns.0.quantity'],
  ['a quantity of 1.5', { addOns: [{ addOnId: '1', quantity: 1.5 }] }, 'addOns.0.quantity'],
  ['a quantity of 21', { addOns: [{ addOnId: '1', quantity: 21 }] }, 'addOns.0.quantity'],
  ['a null add-on', { addOns: [null] }, 'addOns.0'],
  ['a repeated add-on', { addOns: Array(2).fill({ addOnId: '1', quantity: 1 }) }, 'addOns'],
]) {
  test(`a booking input with ${description} has an error at ${expectedPath}`, () => {
    assert.deepEqual(listInvalidPaths(bookingInputSchema, { ...BOOKING_INPUT, ...fields }), [
      expectedPath,
    ]);
  });
}

test('a lower-case nationality is stored in upper case', () => {
  const input = { ...BOOKING_INPUT, guests: [{ ...ADULT, nationality: 'id' }] };

  assert.deepEqual(bookingInputSchema.parse(input).guests, [ADULT]);
});

test('a confirm input keeps the date rules of a booking input', () => {
  const input = { ...CONFIRM_INPUT, checkOut: '2027-01-19' };

  assert.deepEqual(listInvalidPaths(confirmBookingSchema, input), ['checkOut']);
});

test('a confirm input requires the expected total and policy', () => {
  assert.deepEqual(listInvalidPaths(confirmBookingSchema, BOOKING_INPUT), [
    'expectedGrandTotal',
    'expectedCancellationPolicy',
  ]);
});

test('a cancel input requires the version and the expected refund, but no reason', () => {
  assert.deepEqual(listInvalidPaths(cancelBookingSchema, {}), ['version', 'expectedRefundAmount']);
});

test('a list query defaults to 30 rows filtered by checkIn', () => {
  assert.deepEqual(bookingListQuerySchema.parse({}), { dateField: 'checkIn', limit: 30 });
});

test('a list query cannot end before it starts', () => {
  const query = { startDate: '2027-01-20', endDate: '2027-01-19' };

  assert.deepEqual(listInvalidPaths(bookingListQuerySchema, query), ['endDate']);
});
