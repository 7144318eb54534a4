import { normalizeSearchText } from './search.js';

export const MIME_TYPES_BY_FORMAT = { pdf: 'application/pdf', csv: 'text/csv' };

const MAX_SLUG_LENGTH = 40;
const DATE_FIELD_SLUGS = { createdAt: 'booked', checkIn: 'check-in' };

// File names hold only ASCII letters, digits and hyphens, so any header or file system takes them.

/** Returns "" for a name without Latin letters or digits. */
function createSlug(name) {
  const words = normalizeSearchText(name)
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? '';
}

export function getBookingFileName({ reference }) {
  return `wakala-${reference}.pdf`;
}

/** Formats as "wakala-bookings-nusantara-umrah-confirmed-booked-from-2027-01-01-to-2027-01-31.csv". */
export function getReportFileName({ agencyName, status, dateField, startDate, endDate, format }) {
  const parts = [
    'wakala-bookings',
    agencyName && createSlug(agencyName),
    status,
    (startDate || endDate) && DATE_FIELD_SLUGS[dateField],
    startDate && `from-${startDate}`,
    endDate && `to-${endDate}`,
  ];
  return `${parts.filter(Boolean).join('-')}.${format}`;
}
