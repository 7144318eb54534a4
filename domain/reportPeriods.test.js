import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listReportPeriods } from './reportPeriods.js';

test('the periods of booking dates count back from the business date', () => {
  assert.deepEqual(listReportPeriods('createdAt', '2027-01-08'), [
    { label: 'Last 7 days', startDate: '2027-01-02', endDate: '2027-01-08' },
    { label: 'Last 30 days', startDate: '2026-12-10', endDate: '2027-01-08' },
    { label: 'Last 90 days', startDate: '2026-10-11', endDate: '2027-01-08' },
    { label: 'This month', startDate: '2027-01-01', endDate: '2027-01-31' },
    { label: 'Last month', startDate: '2026-12-01', endDate: '2026-12-31' },
  ]);
});

test('the periods of check-in dates count forward from the business date', () => {
  assert.deepEqual(listReportPeriods('checkIn', '2028-03-31'), [
    { label: 'Next 7 days', startDate: '2028-03-31', endDate: '2028-04-06' },
    { label: 'Next 30 days', startDate: '2028-03-31', endDate: '2028-04-29' },
    { label: 'Next 90 days', startDate: '2028-03-31', endDate: '2028-06-28' },
    { label: 'This month', startDate: '2028-03-01', endDate: '2028-03-31' },
    { label: 'Last month', startDate: '2028-02-01', endDate: '2028-02-29' },
  ]);
});
