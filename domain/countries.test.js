import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COUNTRY_CODES, getCountryAliases, getCountryName } from './countries.js';

test('every country code has a name', () => {
  const unnamedCodes = COUNTRY_CODES.filter((countryCode) => !getCountryName(countryCode));

  assert.deepEqual(unnamedCodes, []);
});

test('a country’s aliases include its abbreviation', () => {
  assert.deepEqual(getCountryAliases('AE'), ['United Arab Emirates', 'UAE']);
});
