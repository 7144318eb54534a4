import {
  bookingInputSchema,
  bookingListQuerySchema,
  confirmBookingSchema,
} from '@wakala/domain/schemas/bookings';
import { idParamsSchema } from '@wakala/domain/schemas/common';
import { createPageResponse } from '../../responseSchemas.js';
import { getBooking } from './access.js';
import { bookingResponse, bookingRowResponse, quoteResponse } from './responses.js';
import {
  confirmPendingBooking,
  createConfirmedBooking,
  createPendingBooking,
  listBookings,
  quoteBooking,
} from './service.js';

export default async function registerBookingRoutes(server) {
  server.get(
    '/bookings',
    {
      config: { permission: 'viewBookings' },
      schema: {
        querystring: bookingListQuerySchema,
        response: { 200: createPageResponse(bookingRowResponse) },
      },
    },
    ({ context, query }) => listBookings(context, query),
  );

  server.get(
    '/bookings/:id',
    {
      config: { permission: 'viewBookings' },
      schema: { params: idParamsSchema, response: { 200: bookingResponse } },
    },
    ({ context, params }) => getBooking(context, params.id),
  );

  server.post(
    '/bookings/quote',
    {
      config: { permission: 'manageBookings' },
      schema: { body: bookingInputSchema, response: { 200: quoteResponse } },
    },
    ({ context, body }) => quoteBooking(context, body),
  );

  server.post(
    '/bookings',
    {
      config: { permission: 'manageBookings', isIdempotent: true },
      schema: { body: bookingInputSchema, response: { 201: bookingResponse } },
    },
    ({ context, body }) => createPendingBooking(context, body),
  );

  server.post(
    '/bookings/confirm',
    {
      config: { permission: 'manageBookings', isIdempotent: true },
      schema: { body: confirmBookingSchema, response: { 201: bookingResponse } },
    },
    ({ context, body }) => createConfirmedBooking(context, body),
  );

  server.post(
    '/bookings/:id/confirm',
    {
      config: { permission: 'manageBookings', isIdempotent: true },
      schema: {
        params: idParamsSchema,
        body: confirmBookingSchema,
        response: { 200: bookingResponse },
      },
    },
    ({ context, params, body }) => confirmPendingBooking(context, params.id, body),
  );
}
