import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeSearchText } from './search.js';

for (const [typedText, storedText] of [
  ['sahin', 'Şahin'],
  ['ibrahim yildiz', 'İBRAHİM Yıldız'],
  ['jose', 'Jose\u0301'],
  ['nguyen duc', 'Nguyễn Đức'],
  ['lukasz', 'Łukasz'],
  ['strauss', 'Strauß'],
  ['οδυσσευσ', 'ΟΔΥΣΣΕΎΣ'],
  ["o'brien", 'O’Brien'],
  ["sa'id", 'Saʿīd'],
  ["o'brien", 'O\uff07Brien'],
  ["o'brien", 'O\u2032Brien'],
  ['obrien', "O'Brien"],
  ['al farsi', 'Al-Farsi'],
  [' bk-270108-0412 ', 'BK-270108-0412'],
  ['bk–270108–0412', 'BK-270108-0412'],
  ['٠٤١٢', '0412'],
  ['احمد', 'أحمد'],
  ['ابراهيم', 'إبراهيم'],
  ['امنه', 'آمنة'],
  ['مصطفي', 'مصطفى'],
  ['محمد', 'مُحَمَّد'],
  ['محمد', 'محـــمد'],
  ['علي اكبر', 'علی اکبر'],
  ['عليرضا', 'علی\u200cرضا'],
  ['rahman', 'Ra\u00adhman'],
  ['yusuf', '\u2068Yusuf\u2069'],
]) {
  test(`"${typedText}" and "${storedText}" have the same search text`, () => {
    assert.equal(normalizeSearchText(typedText), normalizeSearchText(storedText));
  });
}

test('Arabic letters that differ only in their dots stay distinct', () => {
  assert.notEqual(normalizeSearchText('حسن'), normalizeSearchText('خسن'));
});

test('percent signs and underscores are kept', () => {
  assert.equal(normalizeSearchText('100%_A'), '100%_a');
});
