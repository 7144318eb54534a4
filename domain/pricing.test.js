import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  UNIT_BASES,
  applyQuantities,
  calculateNightlyRate,
  calculateQuote,
  countStayUnits,
  getPricingRuleStatus,
  indexQuantities,
  selectPricingRule,
} from './pricing.js';
import { assertProperty, createAmountArbitrary, parseHundredths } from './testing/properties.js';

const STAY = { hotelId: '1', checkIn: '2027-01-20' };

function createRule(fields) {
  return { id: '1', hotelId: null, validFrom: '2027-01-01', validTo: null, ...fields };
}

const prices = createAmountArbitrary('0.00', '1000000.00');
const addOnLists = fc.uniqueArray(
  fc.record({
    addOnId: fc.nat().map(String),
    unitPrice: prices,
    unitBasis: fc.constantFrom(...UNIT_BASES),
    quantity: fc.nat(20),
  }),
  { selector: (addOn) => addOn.addOnId },
);
const stays = fc.record({
  checkIn: fc.constant('2027-01-01'),
  checkOut: fc.integer({ min: 2, max: 31 }).map((day) => `2027-01-${String(day).padStart(2, '0')}`),
  rooms: fc.integer({ min: 1, max: 9 }),
  guests: fc.array(fc.constant({}), { minLength: 1, maxLength: 180 }),
});

for (const [netRate, type, value, expectedRate] of [
  ['400.00', 'percentMarkup', '10.00', '440.00'],
  ['100.10', 'percentMarkup', '15.00', '115.12'],
  ['400.00', 'percentMarkup', '0.00', '400.00'],
  ['1000000.00', 'percentMarkup', '1000.00', '11000000.00'],
  ['400.00', 'fixedPerNight', '25.50', '425.50'],
]) {
  test(`net ${netRate} with ${type} ${value} is ${expectedRate} a night`, () => {
    assert.equal(calculateNightlyRate(netRate, { type, value }), expectedRate);
  });
}

test('without a pricing rule, the nightly rate is the net rate', () => {
  assert.equal(calculateNightlyRate('400.00', undefined), '400.00');
});

test('a percent markup is net × (1 + value / 100), rounded half up', () => {
  assertProperty([prices, createAmountArbitrary('0.00', '1000.00')], (netRate, value) => {
    const nightlyRate = calculateNightlyRate(netRate, { type: 'percentMarkup', value });
    const product = parseHundredths(netRate) * (10_000n + parseHundredths(value));
    assert.equal(parseHundredths(nightlyRate), (product + 5000n) / 10_000n);
  });
});

for (const [date, expectedStatus] of [
  ['2026-12-31', 'scheduled'],
  ['2027-01-01', 'inForce'],
  ['2027-01-31', 'inForce'],
  ['2027-02-01', 'ended'],
]) {
  test(`a rule for January 2027 is ${expectedStatus} on ${date}`, () => {
    assert.equal(getPricingRuleStatus(createRule({ validTo: '2027-01-31' }), date), expectedStatus);
  });
}

for (const [title, expectedFields, otherFields] of [
  [
    'a hotel’s rule precedes a later global rule',
    { hotelId: '1' },
    { id: '2', validFrom: '2027-01-15' },
  ],
  ['the latest validFrom precedes a newer rule', { validFrom: '2027-01-15' }, { id: '2' }],
  ['the numerically highest id breaks a tie', { id: '10' }, { id: '9' }],
  ['a global rule precedes another hotel’s rule', {}, { id: '2', hotelId: '2' }],
  [
    'a global rule precedes the hotel’s ended rule',
    {},
    { id: '2', hotelId: '1', validTo: '2027-01-19' },
  ],
]) {
  test(title, () => {
    const expectedRule = createRule(expectedFields);
    const otherRule = createRule(otherFields);

    assert.equal(selectPricingRule([expectedRule, otherRule], STAY), expectedRule);
    assert.equal(selectPricingRule([otherRule, expectedRule], STAY), expectedRule);
  });
}

for (const [unitBasis, expectedUnits] of [
  ['perNight', 6],
  ['perStay', 1],
  ['perPersonNight', 15],
]) {
  test(`3 nights in 2 rooms with 5 guests have stayUnits ${expectedUnits} ${unitBasis}`, () => {
    assert.equal(countStayUnits(unitBasis, { nights: 3, rooms: 2, guestCount: 5 }), expectedUnits);
  });
}

test('the room total of any quote is nightlyRate × nights × rooms', () => {
  assertProperty([stays, prices], (stay, nightlyRate) => {
    const quote = calculateQuote({ ...stay, addOns: [] }, { nightlyRate, addOns: [] });
    const roomNights = BigInt((Number(stay.checkOut.slice(8)) - 1) * stay.rooms);
    assert.equal(parseHundredths(quote.roomTotal), parseHundredths(nightlyRate) * roomNights);
  });
});

test('each line total of any quote is unitPrice × stayUnits × quantity', () => {
  assertProperty([stays, prices, addOnLists], (stay, nightlyRate, addOns) => {
    const { addOns: lines } = calculateQuote({ ...stay, addOns }, { nightlyRate, addOns });
    assert.deepEqual(
      lines.map((line) => parseHundredths(line.lineTotal)),
      lines.map((line) => parseHundredths(line.unitPrice) * BigInt(line.stayUnits * line.quantity)),
    );
  });
});

test('the grand total of any quote is the sum of its lines', () => {
  assertProperty([stays, prices, addOnLists], (stay, nightlyRate, addOns) => {
    const quote = calculateQuote({ ...stay, addOns }, { nightlyRate, addOns });
    const addOnSum = quote.addOns.reduce((sum, line) => sum + parseHundredths(line.lineTotal), 0n);
    assert.equal(parseHundredths(quote.addOnTotal), addOnSum);
    assert.equal(parseHundredths(quote.grandTotal), parseHundredths(quote.roomTotal) + addOnSum);
  });
});

test('applying quantities to a quote equals quoting with those quantities', () => {
  assertProperty([stays, prices, addOnLists], (stay, nightlyRate, addOns) => {
    const emptyQuote = calculateQuote({ ...stay, addOns: [] }, { nightlyRate, addOns });
    assert.deepEqual(
      applyQuantities(emptyQuote, indexQuantities(addOns)),
      calculateQuote({ ...stay, addOns }, { nightlyRate, addOns }),
    );
  });
});
