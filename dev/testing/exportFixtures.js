import { parse } from 'csv-parse/sync';
import sql from 'sql-template-tag';
import { extractText, getDocumentProxy } from 'unpdf';

/** Resolves to the text of each page of a PDF, with one space between words and lines. */
export async function extractPdfPages(pdfBytes) {
  const { text: pages } = await extractText(new Uint8Array(pdfBytes));
  return pages.map((page) => page.replace(/\s+/g, ' '));
}

export async function extractPdfText(pdfBytes) {
  return (await extractPdfPages(pdfBytes)).join(' ');
}

/** Resolves to the number of distinct glyphs that draw `character` on the first page of a PDF. */
export async function countPdfGlyphs(pdfBytes, character) {
  const document = await getDocumentProxy(new Uint8Array(pdfBytes));
  const page = await document.getPage(1);
  const { argsArray } = await page.getOperatorList();
  const glyphs = argsArray.flat(2).filter((argument) => argument?.unicode === character);
  return new Set(glyphs.map((glyph) => glyph.originalCharCode)).size;
}

/** Returns the rows of a CSV file as objects, keyed by its header row. */
export function parseCsv(csvBytes) {
  return parse(csvBytes, { bom: true, columns: true });
}

/** Inserts `copyCount` copies of a `bookings` row, without guests or wallet transactions. */
export function copyBooking(db, bookingId, copyCount) {
  const columns = sql`
    agency_id, hotel_id, hotel_name, room_type_id, room_type_name, rooms, check_in, check_out,
    nights, nightly_rate, room_total, add_on_total, grand_total, charged_amount, lead_guest_name,
    guest_count, status, created_by, created_on, created_at, updated_at`;
  return db.queryRows(sql`
    INSERT INTO bookings (reference, search_text, ${columns})
    SELECT left(reference, 10) || to_char(allocate_booking_number(created_on), 'FM9990000'), '',
      ${columns}
    FROM bookings, generate_series(1, ${copyCount}::integer)
    WHERE id = ${bookingId}`);
}
