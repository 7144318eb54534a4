import { baseApi } from './baseApi';
import { defineBookingMutation } from './bookingsApi';
import { buildIdempotentRequest } from './requests';

const bookingChangesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    // The argument also holds the booking's `version`, so that each version is quoted separately.
    getChangeQuote: builder.query({
      query: ({ bookingId, stay }) => ({
        method: 'POST',
        url: `/bookings/${bookingId}/change-quote`,
        data: stay,
      }),
      keepUnusedDataFor: 0,
    }),
    changeBooking: defineBookingMutation(builder, ({ bookingId, ...request }) =>
      buildIdempotentRequest('PATCH', `/bookings/${bookingId}`, request),
    ),
  }),
});

export const { useGetChangeQuoteQuery, useChangeBookingMutation } = bookingChangesApi;
