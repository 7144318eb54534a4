import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { inspect } from 'node:util';
import {
  cancellationPolicySchema,
  createAmountSchema,
  createIntegerSchema,
  createNameSchema,
  dateSchema,
  emailSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
} from './common.js';

const POLICY = { freeUntilDaysBefore: 7, penaltyPercent: '50.00' };

/** `accepted` holds `[input, expectedOutput]` pairs. */
const SCHEMA_CASES = {
  'an amount up to 1,000,000.00': {
    schema: createAmountSchema({ max: '1000000.00' }),
    accepted: [
      ['0', '0.00'],
      ['12,50', '12.50'],
      ['1,000,000', '1000000.00'],
    ],
    refused: ['', '-0.01', '1000000.01', '1.620', '1e3', '9'.repeat(400), 12.5, null],
  },
  'an integer from 1 to 9': {
    schema: createIntegerSchema({ min: 1, max: 9 }),
    accepted: [
      [1, 1],
      [' 9 ', 9],
      ['٣', 3],
    ],
    refused: [0, 10, 1.5, '', '1.5', '0x2', '1e0', true, null, NaN],
  },
  'a name': {
    schema: createNameSchema('Enter a name'),
    accepted: [
      ['  Yusuf \n Rahman ', 'Yusuf Rahman'],
      ['\u202eمحمد\u200f', 'محمد'],
      ['Jose\u0301', 'Jos\u00e9'],
      ['a'.repeat(120), 'a'.repeat(120)],
    ],
    refused: [
      '',
      '   ',
      '\u200b',
      '\u200d',
      '\u3164',
      '\u0301',
      'a'.repeat(121),
      'a\u0000b',
      'a\ud800',
      42,
    ],
  },
  'a note': {
    schema: noteSchema,
    accepted: [
      ['', ''],
      ['First line\nSecond line', 'First line\nSecond line'],
      ['a'.repeat(500), 'a'.repeat(500)],
    ],
    refused: ['a'.repeat(501), 'a\u0000b'],
  },
  'a date': {
    schema: dateSchema,
    accepted: [['2028-02-29', '2028-02-29']],
    refused: [
      '2027-02-29',
      '2027-04-31',
      '2027-1-20',
      '20/01/2027',
      '2027-01-20T00:00:00Z',
      '0000-01-01',
      '1448-07-12',
    ],
  },
  'an id': {
    schema: idSchema,
    accepted: [['412', '412']],
    refused: ['', '0', '-1', '01', '1.0', '1\n', '9223372036854775808', 412],
  },
  'an email address': {
    schema: emailSchema,
    accepted: [
      [' Sami@Agency.Example ', 'sami@agency.example'],
      ["o'brien+umrah@agency.example", "o'brien+umrah@agency.example"],
    ],
    refused: ['', 'sami', 'sami@', 'sami @agency.example', `${'a'.repeat(250)}@agency.example`],
  },
  'a cancellation policy': {
    schema: cancellationPolicySchema,
    accepted: [[{ freeUntilDaysBefore: '7', penaltyPercent: '50' }, POLICY]],
    refused: [
      { ...POLICY, freeUntilDaysBefore: -1 },
      { ...POLICY, penaltyPercent: '100.01' },
      { freeUntilDaysBefore: 7 },
    ],
  },
  'a page query': {
    schema: pageQuerySchema,
    accepted: [
      [{}, { limit: 30 }],
      [{ limit: '100' }, { limit: 100 }],
    ],
    refused: [{ limit: '0' }, { limit: '101' }, { cursor: 'next' }],
  },
};

function formatInput(input) {
  return inspect(input, { maxStringLength: 30, breakLength: Infinity });
}

for (const [description, { schema, accepted, refused }] of Object.entries(SCHEMA_CASES)) {
  describe(`the schema of ${description}`, () => {
    for (const [input, expectedOutput] of accepted) {
      test(`accepts ${formatInput(input)}`, () => {
        assert.deepEqual(schema.parse(input), expectedOutput);
      });
    }
    for (const input of refused) {
      test(`refuses ${formatInput(input)}`, () => {
        assert.equal(schema.safeParse(input).success, false);
      });
    }
  });
}

test('a percentage can be typed with its sign', () => {
  const policy = cancellationPolicySchema.parse({
    freeUntilDaysBefore: 7,
    penaltyPercent: '12,5 %',
  });

  assert.equal(policy.penaltyPercent, '12.50');
});
