import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { PERIOD_DAY_COUNTS, getPeriod } from './dashboard.js';
import { addDaysToDate, formatIsoDate } from './dates.js';

function getMonthPeriod(date) {
  return {
    startDate: `${date.slice(0, 7)}-01`,
    endDate: formatIsoDate(lastDayOfMonth(parseISO(date))),
  };
}

/** Returns the preset `{ label, startDate, endDate }` periods. Only a check-in lies in the future. */
export function listReportPeriods(dateField, businessDate) {
  const currentMonth = getMonthPeriod(businessDate);
  const months = [
    { label: 'This month', ...currentMonth },
    { label: 'Last month', ...getMonthPeriod(addDaysToDate(currentMonth.startDate, -1)) },
  ];
  const periods = PERIOD_DAY_COUNTS.map((dayCount) =>
    dateField === 'checkIn'
      ? {
          label: `Next ${dayCount} days`,
          startDate: businessDate,
          endDate: addDaysToDate(businessDate, dayCount - 1),
        }
      : { label: `Last ${dayCount} days`, ...getPeriod(businessDate, dayCount) },
  );
  return [...periods, ...months];
}
