import { getBookingFileName, getReportFileName } from '@wakala/domain/exportFiles';
import { MAX_PDF_REPORT_ROWS } from '@wakala/domain/limits';
import { resolveAgencyId } from '../../authorization.js';
import { ApiError } from '../../errors.js';
import { getAgency } from '../agencies/access.js';
import { getBooking } from '../bookings/access.js';
import { createCsvStream } from './csv.js';
import { findReportRows, findReportTotals } from './queries.js';

// An export is `{ fileName, format, content }`, where `content` is a Buffer or a stream.

/** Restricts `query` to the agency that the user may see, and adds `agencyName`. */
async function resolveFilter(context, query) {
  const agencyId = resolveAgencyId(context.user, query.agencyId);
  const agency = agencyId && (await getAgency(context, agencyId));
  return { ...query, agencyId, agencyName: agency?.name ?? null };
}

async function renderReportPdf(context, pdfRenderer, filter) {
  const rows = await findReportRows(context.db, filter, { limit: MAX_PDF_REPORT_ROWS + 1 });
  if (rows.length > MAX_PDF_REPORT_ROWS) {
    throw new ApiError(
      'REPORT_TOO_LARGE',
      `The filter matches more than ${MAX_PDF_REPORT_ROWS} bookings, the limit of format (pdf); use format=csv`,
    );
  }
  return pdfRenderer.renderPdf(context, { filter, rows });
}

export async function exportBooking(context, pdfRenderer, bookingId) {
  const booking = await getBooking(context, bookingId);
  const content = await pdfRenderer.renderPdf(context, booking);
  return { fileName: getBookingFileName(booking), format: 'pdf', content };
}

export async function exportReport(context, pdfRenderer, { format, ...query }) {
  const filter = await resolveFilter(context, query);
  const content =
    format === 'csv'
      ? await createCsvStream(context.db, filter)
      : await renderReportPdf(context, pdfRenderer, filter);
  return { fileName: getReportFileName({ ...filter, format }), format, content };
}

export async function getReportSummary(context, query) {
  const filter = await resolveFilter(context, query);
  return { ...(await findReportTotals(context.db, filter)), agencyName: filter.agencyName };
}
