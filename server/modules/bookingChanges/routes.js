import { changeBookingSchema, changeQuoteSchema } from '@wakala/domain/schemas/bookingChanges';
import { idParamsSchema } from '@wakala/domain/schemas/common';
import { bookingResponse } from '../bookings/responses.js';
import { changeQuoteResponse } from './responses.js';
import { changeBooking, getChangeQuote } from './service.js';

export default async function registerBookingChangeRoutes(server) {
  server.post(
    '/bookings/:id/change-quote',
    {
      config: { permission: 'changeBookings' },
      schema: {
        params: idParamsSchema,
        body: changeQuoteSchema,
        response: { 200: changeQuoteResponse },
      },
    },
    ({ context, params, body }) => getChangeQuote(context, params.id, body),
  );

  server.patch(
    '/bookings/:id',
    {
      config: { permission: 'changeBookings', isIdempotent: true },
      schema: {
        params: idParamsSchema,
        body: changeBookingSchema,
        response: { 200: bookingResponse },
      },
    },
    ({ context, params, body }) => changeBooking(context, params.id, body),
  );
}
