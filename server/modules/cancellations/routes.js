import { cancelBookingSchema, refundBookingSchema } from '@wakala/domain/schemas/bookings';
import { idParamsSchema } from '@wakala/domain/schemas/common';
import { bookingResponse } from '../bookings/responses.js';
import { cancelEstimateResponse } from './responses.js';
import { cancelBooking, getCancelEstimate, setRefund } from './service.js';

export default async function registerCancellationRoutes(server) {
  server.get(
    '/bookings/:id/cancel-estimate',
    {
      config: { permission: 'manageBookings' },
      schema: { params: idParamsSchema, response: { 200: cancelEstimateResponse } },
    },
    ({ context, params }) => getCancelEstimate(context, params.id),
  );

  server.post(
    '/bookings/:id/cancel',
    {
      config: { permission: 'manageBookings', isIdempotent: true },
      schema: {
        params: idParamsSchema,
        body: cancelBookingSchema,
        response: { 200: bookingResponse },
      },
    },
    ({ context, params, body }) => cancelBooking(context, params.id, body),
  );

  server.post(
    '/bookings/:id/refund',
    {
      config: { permission: 'manageRefunds', isIdempotent: true },
      schema: {
        params: idParamsSchema,
        body: refundBookingSchema,
        response: { 200: bookingResponse },
      },
    },
    ({ context, params, body }) => setRefund(context, params.id, body),
  );
}
