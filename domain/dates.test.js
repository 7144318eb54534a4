import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { getBusinessDate } from './businessDate.js';
import {
  addDaysToDate,
  addYearsToDate,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatIsoDate,
  formatTimeZone,
  formatWeekdayDate,
} from './dates.js';

// New York changes its clocks on 14 March and 7 November 2027. Cairo skips midnight on 30 April.
for (const timeZone of ['America/New_York', 'Asia/Jakarta', 'Asia/Riyadh', 'Africa/Cairo']) {
  describe(`on a device in ${timeZone}`, () => {
    before(() => {
      process.env.TZ = timeZone;
      assert.equal(new Intl.DateTimeFormat().resolvedOptions().timeZone, timeZone);
    });

    test('10 March picked at any time of day is 10 March', () => {
      assert.equal(formatIsoDate(new Date(2027, 2, 10, 0, 30)), '2027-03-10');
      assert.equal(formatIsoDate(new Date(2027, 2, 10, 23, 30)), '2027-03-10');
    });

    test('a stay date is displayed as its own day', () => {
      assert.equal(formatDate('2027-03-10'), '10 Mar 2027');
      assert.equal(formatWeekdayDate('2027-04-30'), 'Fri 30 Apr');
    });

    test('a clock change does not alter a count of days', () => {
      assert.equal(countDaysBetween('2027-03-13', '2027-03-15'), 2);
      assert.equal(countDaysBetween('2027-04-30', '2027-05-02'), 2);
      assert.equal(countDaysBetween('2027-11-06', '2027-11-08'), 2);
    });

    test('a clock change does not shift an added day', () => {
      assert.equal(addDaysToDate('2027-03-20', -7), '2027-03-13');
      assert.equal(addDaysToDate('2027-04-29', 1), '2027-04-30');
      assert.equal(addDaysToDate('2027-11-07', 1), '2027-11-08');
    });

    test('the business date changes at midnight in Riyadh', () => {
      assert.equal(getBusinessDate(new Date('2027-03-13T20:59:59Z'), 'Asia/Riyadh'), '2027-03-13');
      assert.equal(getBusinessDate(new Date('2027-03-13T21:00:00Z'), 'Asia/Riyadh'), '2027-03-14');
    });
  });
}

test('the business date follows the daylight saving time of its zone', () => {
  assert.equal(getBusinessDate(new Date('2027-01-01T04:30Z'), 'America/New_York'), '2026-12-31');
  assert.equal(getBusinessDate(new Date('2027-07-01T04:30Z'), 'America/New_York'), '2027-07-01');
});

test('2 years after 29 February is 28 February', () => {
  assert.equal(addYearsToDate('2028-02-29', 2), '2030-02-28');
});

for (const [startDate, endDate, expectedText] of [
  ['2027-01-20', '2027-01-20', '20 Jan 2027'],
  ['2027-01-20', '2027-01-23', '20 – 23 Jan 2027'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb 2027'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
]) {
  test(`${startDate} to ${endDate} is formatted as ${expectedText}`, () => {
    assert.equal(formatDateRange(startDate, endDate), expectedText);
  });
}

test('a range omits the year only when it is the business date’s', () => {
  assert.equal(formatDateRange('2027-01-20', '2027-01-23', '2027-01-08'), '20 – 23 Jan');
  assert.equal(formatDateRange('2028-01-20', '2028-01-23', '2027-01-08'), '20 – 23 Jan 2028');
});

test('a time zone is named after its city', () => {
  assert.equal(formatTimeZone('America/New_York'), 'New York time');
});
