import { baseApi } from './baseApi';
import { defineBookingMutation } from './bookingsApi';
import { buildIdempotentRequest } from './requests';

export const cancellationsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    // The argument also has `routeKey`, so that no two screens share a cached estimate.
    getCancelEstimate: builder.query({
      query: ({ bookingId }) => ({ url: `/bookings/${bookingId}/cancel-estimate` }),
      providesTags: ['Booking'],
      keepUnusedDataFor: 0,
    }),
    cancelBooking: defineBookingMutation(builder, ({ bookingId, ...request }) =>
      buildIdempotentRequest('POST', `/bookings/${bookingId}/cancel`, request),
    ),
    setRefund: defineBookingMutation(builder, ({ bookingId, ...request }) =>
      buildIdempotentRequest('POST', `/bookings/${bookingId}/refund`, request),
    ),
  }),
});

export const { useGetCancelEstimateQuery, useCancelBookingMutation, useSetRefundMutation } =
  cancellationsApi;
