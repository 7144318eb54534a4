import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const SCRIPT_PATH = fileURLToPath(new URL('testing/printFormattedValues.js', import.meta.url));

for (const locale of ['ar-SA', 'en-SA']) {
  test(`the ${locale} locale gets Gregorian dates and Western digits`, () => {
    const env = { ...process.env, LC_ALL: `${locale.replace('-', '_')}.UTF-8` };

    const output = execFileSync(process.execPath, [SCRIPT_PATH], { env });

    assert.deepEqual(JSON.parse(output), {
      locale,
      date: '10 Mar 2027',
      amount: '1,620.00',
      count: '5,000 bookings',
    });
  });
}
