import { formatDate, formatDateRange } from './dates.js';
import { formatMoney, formatPercent } from './money.js';

export const ALL_HOTELS_LABEL = 'All hotels';

/** Formats as "+10%" or "+SAR 25.00 per night". */
export function formatMarkup({ type, value }) {
  return type === 'percentMarkup' ? `+${formatPercent(value)}` : `+${formatMoney(value)} per night`;
}

export function formatRuleScope({ hotelName }) {
  return hotelName ?? ALL_HOTELS_LABEL;
}

/** Formats as "From 8 Jan 2027" or "8 – 31 Jan 2027". */
export function formatRuleDates({ validFrom, validTo }) {
  return validTo === null ? `From ${formatDate(validFrom)}` : formatDateRange(validFrom, validTo);
}
