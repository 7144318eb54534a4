import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatBusinessTime, formatUserText } from './documentText.js';

for (const [description, text, expectedText] of [
  ['joins lines', 'Ajyad\nStreet', 'Ajyad Street'],
  ['removes a soft hyphen and a trailing joiner', 'Yu\u00adsuf\u200d', 'Yusuf'],
  ['keeps the non-joiner of a Persian name', 'علی\u200cرضا', 'علی\u200cرضا'],
  ['keeps the vowels of Arabic and Bengali', 'مُحَمَّد রহমান', 'مُحَمَّد রহমান'],
  ['removes a Telugu vowel from an Arabic letter', 'ر\u0c48', 'ر'],
  ['removes a skin tone from punctuation', 'ر|\u{1f3ff}', 'ر|'],
  ['lets a word of 17 letters wrap', 'Venkatanarasimhan', 'Venkatan\u200barasimha\u200bn'],
]) {
  test(`formatUserText ${description}`, () => {
    assert.equal(formatUserText(text), `\u2068${expectedText}\u2069`);
  });
}

test('formatBusinessTime uses the date and time of the business time zone', () => {
  const text = formatBusinessTime(new Date('2027-01-08T21:05:00Z'), 'Asia/Riyadh');

  assert.equal(text, '9 Jan 2027, 00:05 Riyadh time');
});
