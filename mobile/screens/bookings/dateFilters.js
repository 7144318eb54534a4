import { addDaysToDate, formatDate, formatDateRange } from '@wakala/domain/dates';

export const EMPTY_DATE_FILTER = { dateField: 'checkIn', startDate: '', endDate: '' };

const DATE_FIELD_PREFIXES = { checkIn: 'Check-in', createdAt: 'Booked' };

/** Returns the check-in shortcuts as `{ label, dateFilter }`. "Next 7 days" includes today. */
export function listCheckInPresets(businessDate) {
  function createPreset(label, startOffset, endOffset) {
    const startDate = addDaysToDate(businessDate, startOffset);
    const endDate = addDaysToDate(businessDate, endOffset);
    return { label, dateFilter: { dateField: 'checkIn', startDate, endDate } };
  }
  return [
    createPreset('Today', 0, 0),
    createPreset('Tomorrow', 1, 1),
    createPreset('Next 7 days', 0, 6),
  ];
}

export function findMatchingPreset(presets, filter) {
  return presets.find(({ dateFilter }) =>
    Object.keys(dateFilter).every((name) => dateFilter[name] === filter[name]),
  );
}

function describeDates(filter, businessDate) {
  const { startDate, endDate } = filter;
  const preset = findMatchingPreset(listCheckInPresets(businessDate), filter);
  if (preset) return preset.label.toLowerCase();
  if (!endDate) return `from ${formatDate(startDate)}`;
  if (!startDate) return `until ${formatDate(endDate)}`;
  return formatDateRange(startDate, endDate, businessDate);
}

export function hasDateFilter({ startDate, endDate }) {
  return Boolean(startDate || endDate);
}

/** Formats a filter that has at least one date, as "Check-in tomorrow" or "Booked 2 – 8 Jan". */
export function describeDateFilter(filter, businessDate) {
  return `${DATE_FIELD_PREFIXES[filter.dateField]} ${describeDates(filter, businessDate)}`;
}
