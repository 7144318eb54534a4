import * as z from 'zod';
import { createPageResponse } from '../../responseSchemas.js';
import { bookingRowResponse, cancellationResponse } from '../bookings/responses.js';

/** A Cancellation with a summary of its booking. `id` equals `bookingId`. */
const refundResponse = bookingRowResponse
  .pick({
    id: true,
    reference: true,
    agencyId: true,
    agencyName: true,
    hotelName: true,
    checkIn: true,
    checkOut: true,
    leadGuestName: true,
    guestCount: true,
    grandTotal: true,
  })
  .extend(cancellationResponse.shape);

export const refundPageResponse = createPageResponse(refundResponse).extend({
  awaitingCount: z.int().describe('All refunds that await an amount, whatever the status filter'),
});
