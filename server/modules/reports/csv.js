import { Readable } from 'node:stream';
import { BOOKING_STATUS_LABELS } from '@wakala/domain/labels';
import { CURRENCY } from '@wakala/domain/money';
import { stringify } from 'csv-stringify/sync';
import { findReportRows } from './queries.js';

/** Larger batches outlive the young generation, and block other requests for longer. */
const BATCH_SIZE = 250;

const HEADERS_BY_FIELD = {
  reference: 'Reference',
  createdOn: 'Booked on',
  status: 'Status',
  agencyName: 'Agency',
  hotelName: 'Hotel',
  roomTypeName: 'Room type',
  leadGuestName: 'Lead guest',
  guestCount: 'Guests',
  checkIn: 'Check-in',
  checkOut: 'Check-out',
  nights: 'Nights',
  rooms: 'Rooms',
  roomTotal: `Room total (${CURRENCY})`,
  addOnTotal: `Add-on total (${CURRENCY})`,
  grandTotal: `Grand total (${CURRENCY})`,
  refundAmount: `Refund (${CURRENCY})`,
  chargedAmount: `Net charged (${CURRENCY})`,
};

/** `escape_formulas` would turn a negative amount into text, but no amount here is negative. */
function formatRows(rows, options) {
  const records = rows.map((row) => ({ ...row, status: BOOKING_STATUS_LABELS[row.status] }));
  return stringify(records, {
    columns: HEADERS_BY_FIELD,
    record_delimiter: 'windows',
    escape_formulas: true,
    ...options,
  });
}

async function* generateChunks(db, filter, firstRows) {
  yield formatRows(firstRows, { bom: true, header: true });
  let rows = firstRows;
  while (rows.length === BATCH_SIZE) {
    rows = await findReportRows(db, filter, { previousRow: rows.at(-1), limit: BATCH_SIZE });
    yield formatRows(rows);
  }
}

/**
 * Resolves to the report as a stream. Each batch is a query of its own, so a slow reader holds no
 * database connection. The first runs here, so that its failure can still set the response status.
 */
export async function createCsvStream(db, filter) {
  const firstRows = await findReportRows(db, filter, { limit: BATCH_SIZE });
  return Readable.from(generateChunks(db, filter, firstRows), { objectMode: false });
}
