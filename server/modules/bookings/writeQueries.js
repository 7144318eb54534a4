import { ZERO_AMOUNT } from '@wakala/domain/money';
import { getSelectedAddOns } from '@wakala/domain/pricing';
import { findLeadGuest } from '@wakala/domain/stay';
import sql from 'sql-template-tag';
import { buildInsertSql, updateRow } from '../../database/statements.js';
import { buildSearchTextSql } from './search.js';

/** A query for the next `reference` of the date. Its number has at least 4 digits. */
function buildReferenceSql(businessDate) {
  const prefix = `BK-${businessDate.slice(2).replaceAll('-', '')}-`;
  return sql`
    SELECT ${prefix} || to_char(allocate_booking_number(${businessDate}), 'FM999999990000') AS reference`;
}

/** The columns that snapshot a BookingInput and its Quote. */
function buildSnapshotColumns({ reference, status, input, quote }) {
  return {
    status,
    hotelName: quote.hotelName,
    roomTypeId: quote.roomTypeId,
    roomTypeName: quote.roomTypeName,
    rooms: input.rooms,
    checkIn: input.checkIn,
    checkOut: input.checkOut,
    nights: quote.nights,
    nightlyRate: quote.nightlyRate,
    roomTotal: quote.roomTotal,
    addOnTotal: quote.addOnTotal,
    grandTotal: quote.grandTotal,
    chargedAmount: status === 'pending' ? ZERO_AMOUNT : quote.grandTotal,
    cancellationPolicy: quote.cancellationPolicy,
    freeCancellationDeadline: quote.freeCancellationDeadline,
    leadGuestName: findLeadGuest(input.guests).fullName,
    guestCount: input.guests.length,
    searchText: buildSearchTextSql(reference, input.guests),
  };
}

/** Runs `bookingStatement`, inserts the children of the booking that it returns, and returns that row. */
function insertGuestsAndAddOns(db, bookingStatement, { input, quote }) {
  const guests = input.guests.map((guest, position) => ({ ...guest, position }));
  const lines = getSelectedAddOns(quote.addOns);
  return db.queryRow(sql`
    WITH booking AS (${bookingStatement}),
    inserted_guests AS (
      INSERT INTO guests (booking_id, position, full_name, nationality, type)
      SELECT booking.id, guest.* FROM booking, json_to_recordset(${JSON.stringify(guests)})
        AS guest (position integer, "fullName" text, nationality text, type text)
    ),
    inserted_add_ons AS (
      INSERT INTO booking_add_ons (booking_id, add_on_id, name_snapshot, unit_price_snapshot,
        unit_basis, stay_units, quantity, line_total)
      SELECT booking.id, line.* FROM booking, json_to_recordset(${JSON.stringify(lines)})
        AS line ("addOnId" bigint, name text, "unitPrice" numeric, "unitBasis" unit_basis,
          "stayUnits" integer, quantity integer, "lineTotal" numeric)
    )
    SELECT * FROM booking`);
}

/** Inserts a booking with its guests and add-on lines, in one round trip. */
export function insertBooking({ db, user, now, businessDate }, { status, input, quote }) {
  const reference = sql`(SELECT reference FROM allocation)`;
  const columns = {
    ...buildSnapshotColumns({ reference, status, input, quote }),
    reference,
    agencyId: quote.agencyId,
    hotelId: quote.hotelId,
    createdBy: user.id,
    createdOn: businessDate,
    createdAt: now,
    updatedAt: now,
  };
  const statement = sql`
    WITH allocation AS (${buildReferenceSql(businessDate)})
    ${buildInsertSql('bookings', columns)}
    RETURNING id, agency_id, reference, grand_total`;
  return insertGuestsAndAddOns(db, statement, { input, quote });
}

/** Sets `columns` on a locked booking, increments its version, and returns its row. */
export function updateBooking({ db, now }, lockedBooking, columns) {
  return updateRow(db, 'bookings', lockedBooking.id, {
    ...columns,
    version: lockedBooking.version + 1,
    updatedAt: now,
  });
}

/** Replaces the stay, prices, guests and add-on lines of a locked booking, and returns its row. */
export async function replaceBookingSnapshot(context, lockedBooking, { status, input, quote }) {
  const { id, reference } = lockedBooking;
  await context.db.queryRows(sql`
    WITH deleted_guests AS (DELETE FROM guests WHERE booking_id = ${id})
    DELETE FROM booking_add_ons WHERE booking_id = ${id}`);
  await insertGuestsAndAddOns(context.db, sql`SELECT ${id}::bigint AS id`, { input, quote });
  return updateBooking(
    context,
    lockedBooking,
    buildSnapshotColumns({ reference, status, input, quote }),
  );
}
