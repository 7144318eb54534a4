import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertToWesternDigits, formatCount, removeInvisibleCharacters } from './text.js';

test('every Arabic-Indic and Persian digit is converted', () => {
  assert.equal(convertToWesternDigits('٠١٢٣٤٥٦٧٨٩'), '0123456789');
  assert.equal(convertToWesternDigits('۰۱۲۳۴۵۶۷۸۹'), '0123456789');
});

test('bidi controls and zero-width spaces are removed', () => {
  assert.equal(removeInvisibleCharacters('\u202eYusuf\u200b Rahman\u200f'), 'Yusuf Rahman');
});

test('the zero-width non-joiner of Persian names is kept', () => {
  assert.equal(removeInvisibleCharacters('علی\u200cرضا'), 'علی\u200cرضا');
});

test('only a count of 1 is singular', () => {
  const texts = [0, 1, 2].map((count) => formatCount(count, 'night'));

  assert.deepEqual(texts, ['0 nights', '1 night', '2 nights']);
});
