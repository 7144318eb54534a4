import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getReportFileName } from './exportFiles.js';

test('a report’s file name lists its filters', () => {
  const fileName = getReportFileName({
    agencyName: 'Şahin Tours',
    status: 'confirmed',
    dateField: 'createdAt',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    format: 'csv',
  });

  assert.equal(
    fileName,
    'wakala-bookings-sahin-tours-confirmed-booked-from-2027-01-01-to-2027-01-31.csv',
  );
});

for (const [description, agencyName, expectedFileName] of [
  ['quotes and slashes', '../"A&B"; Travel\\', 'wakala-bookings-a-b-travel.pdf'],
  ['a name without Latin letters', 'رحلات السلام', 'wakala-bookings.pdf'],
  ['all but 40 characters of a name', 'a'.repeat(120), `wakala-bookings-${'a'.repeat(40)}.pdf`],
]) {
  test(`a report’s file name omits ${description}`, () => {
    const fileName = getReportFileName({ agencyName, dateField: 'checkIn', format: 'pdf' });

    assert.equal(fileName, expectedFileName);
  });
}
