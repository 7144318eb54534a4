import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listBookingChanges } from './bookingChangeText.js';
import { removeInvisibleCharacters } from './text.js';

const YUSUF = { fullName: 'Yusuf', nationality: 'ID', type: 'adult' };
const AMINA = { fullName: 'Amina', nationality: 'ID', type: 'adult' };
const STAY = {
  roomTypeId: '1',
  checkIn: '2027-01-20',
  checkOut: '2027-01-23',
  rooms: 1,
  guests: [YUSUF, AMINA],
};
const QUOTE = {
  roomTypeName: 'Deluxe Twin',
  addOns: [{ addOnId: '1', name: 'Extra bed', quantity: 2 }],
  freeCancellationDeadline: '2027-01-13',
  grandTotal: '1620.00',
};
const BOOKING = {
  ...STAY,
  ...QUOTE,
  addOns: [{ addOnId: '1', nameSnapshot: 'Extra bed', quantity: 2 }],
};

function listChangeTexts(stayFields, quoteFields) {
  const changes = listBookingChanges(
    BOOKING,
    { ...STAY, ...stayFields },
    { ...QUOTE, ...quoteFields },
  );
  return changes.map(({ label, oldValue, newValue }) =>
    removeInvisibleCharacters(`${label}: ${oldValue} → ${newValue}`),
  );
}

test('an unchanged booking has no changes', () => {
  assert.deepEqual(listChangeTexts(), []);
});

test('a room type is listed by its names', () => {
  assert.deepEqual(listChangeTexts({ roomTypeId: '2' }, { roomTypeName: 'Suite' }), [
    'Room type: Deluxe Twin → Suite',
  ]);
});

test('a room count is listed', () => {
  assert.deepEqual(listChangeTexts({ rooms: 2 }), ['Rooms: 1 → 2']);
});

test('a moved deadline is listed', () => {
  assert.deepEqual(listChangeTexts({}, { freeCancellationDeadline: '2027-02-13' }), [
    'Free cancellation through: 13 Jan 2027 → 13 Feb 2027',
  ]);
});

test('a corrected guest is one change', () => {
  assert.deepEqual(listChangeTexts({ guests: [YUSUF, { ...AMINA, nationality: 'MY' }] }), [
    'Guest: Amina (Adult, Indonesia) → Amina (Adult, Malaysia)',
  ]);
});

test('removing the first guest does not list the others', () => {
  assert.deepEqual(listChangeTexts({ guests: [AMINA] }), [
    'Guest: Yusuf (Adult, Indonesia) → Removed',
  ]);
});

test('an added guest is listed although another guest has the same details', () => {
  assert.deepEqual(listChangeTexts({ guests: [YUSUF, AMINA, YUSUF] }), [
    'Guest: None → Yusuf (Adult, Indonesia)',
  ]);
});

test('reordered guests are a change, since the order determines the lead guest', () => {
  const [changeText] = listChangeTexts({ guests: [AMINA, YUSUF] });

  assert.match(changeText, /^Guest order: Yusuf .+ Amina .+ → Amina .+ Yusuf /);
});

test('added and removed add-ons are listed, and unselected ones are not', () => {
  const addOns = [
    { addOnId: '2', name: 'Breakfast', quantity: 1 },
    { addOnId: '3', name: 'Transfer', quantity: 0 },
  ];

  assert.deepEqual(listChangeTexts({}, { addOns }), ['Extra bed: 2 → None', 'Breakfast: None → 1']);
});
