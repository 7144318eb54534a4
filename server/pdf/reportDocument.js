import { formatDate, formatDateRange } from '@wakala/domain/dates';
import { BOOKING_STATUS_LABELS } from '@wakala/domain/labels';
import { addAmounts, formatAmount, isPositiveAmount, subtractAmounts } from '@wakala/domain/money';
import { formatCount } from '@wakala/domain/text';
import { formatUserText } from './documentText.js';

const AMOUNT_FIELDS = ['roomTotal', 'addOnTotal', 'grandTotal', 'refundAmount', 'chargedAmount'];
const PERIOD_PREFIXES = { createdAt: 'Booked', checkIn: 'Check-in' };

function describePeriod({ dateField, startDate, endDate }) {
  const prefix = PERIOD_PREFIXES[dateField];
  if (startDate && endDate) return `${prefix} ${formatDateRange(startDate, endDate)}`;
  if (startDate) return `${prefix} from ${formatDate(startDate)}`;
  if (endDate) return `${prefix} through ${formatDate(endDate)}`;
  return 'All dates';
}

function describeFilters({ agencyName, status, search }) {
  return [
    agencyName ? formatUserText(agencyName) : 'All agencies',
    status ? BOOKING_STATUS_LABELS[status] : 'All statuses',
    search && `Search: ${formatUserText(search)}`,
  ].filter(Boolean);
}

/** Returns the amounts in column order. Only `refundAmount` can be null. */
function formatAmounts(record) {
  return AMOUNT_FIELDS.map((field) =>
    record[field] === null ? 'Awaited' : formatAmount(record[field]),
  );
}

function describeRow(row, nameFields) {
  return {
    reference: row.reference,
    names: nameFields.map((field) => formatUserText(row[field])),
    checkIn: formatDate(row.checkIn),
    status: row.status,
    statusLabel: BOOKING_STATUS_LABELS[row.status],
    amounts: formatAmounts(row),
  };
}

function sumField(rows, field) {
  return addAmounts(...rows.map((row) => row[field]).filter((amount) => amount !== null));
}

/** Converts report rows to the data of templates/report.typ. The totals are sums of `rows`. */
export function buildReportDocument({ filter, rows }) {
  const nameLabels = {
    ...(!filter.agencyId && { agencyName: 'Agency' }),
    hotelName: 'Hotel',
    leadGuestName: 'Lead guest',
  };
  const totals = Object.fromEntries(AMOUNT_FIELDS.map((field) => [field, sumField(rows, field)]));
  const debitedAmount = addAmounts(totals.chargedAmount, totals.refundAmount);
  const unchargedAmount = subtractAmounts(totals.grandTotal, debitedAmount);
  return {
    period: describePeriod(filter),
    filters: describeFilters(filter),
    nameLabels: Object.values(nameLabels),
    bookingCount: formatCount(rows.length, 'booking'),
    rows: rows.map((row) => describeRow(row, Object.keys(nameLabels))),
    totals: formatAmounts(totals),
    unchargedAmount: isPositiveAmount(unchargedAmount) ? formatAmount(unchargedAmount) : null,
  };
}
