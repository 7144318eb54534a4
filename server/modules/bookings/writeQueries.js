import { ZERO_AMOUNT } from '@wakala/domain/money';
import { getSelectedAddOns } from '@wakala/domain/pricing';
import { findLeadGuest } from '@wakala/domain/stay';
import sql from 'sql-template-tag';
import { insertRow, updateRow } from '../../database/statements.js';
import { buildSearchText } from './search.js';

async function allocateReference(db, businessDate) {
  const { bookingNumber } = await db.queryRow(
    sql`SELECT allocate_booking_number(${businessDate}) AS booking_number`,
  );
  return `BK-${businessDate.slice(2).replaceAll('-', '')}-${bookingNumber.padStart(4, '0')}`;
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
    searchText: buildSearchText(reference, input.guests),
  };
}

function insertGuestsAndAddOns(db, bookingId, { input, quote }) {
  const guests = input.guests.map((guest, position) => ({ ...guest, position }));
  return db.queryRows(sql`
    WITH inserted_guests AS (
      INSERT INTO guests (booking_id, position, full_name, nationality, type)
      SELECT ${bookingId}, * FROM json_to_recordset(${JSON.stringify(guests)})
        AS guest (position integer, "fullName" text, nationality text, type text)
    )
    INSERT INTO booking_add_ons (booking_id, add_on_id, name_snapshot, unit_price_snapshot,
      unit_basis, stay_units, quantity, line_total)
    SELECT ${bookingId}, * FROM json_to_recordset(${JSON.stringify(getSelectedAddOns(quote.addOns))})
      AS line ("addOnId" bigint, name text, "unitPrice" numeric, "unitBasis" unit_basis,
        "stayUnits" integer, quantity integer, "lineTotal" numeric)`);
}

/** Inserts a booking with its guests and add-on lines, and returns its row. */
export async function insertBooking({ db, user, now, businessDate }, { status, input, quote }) {
  const reference = await allocateReference(db, businessDate);
  const booking = await insertRow(db, 'bookings', {
    ...buildSnapshotColumns({ reference, status, input, quote }),
    reference,
    agencyId: quote.agencyId,
    hotelId: quote.hotelId,
    createdBy: user.id,
    createdOn: businessDate,
    createdAt: now,
    updatedAt: now,
  });
  await insertGuestsAndAddOns(db, booking.id, { input, quote });
  return booking;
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
  await insertGuestsAndAddOns(context.db, id, { input, quote });
  return updateBooking(
    context,
    lockedBooking,
    buildSnapshotColumns({ reference, status, input, quote }),
  );
}
