import { baseApi } from './baseApi';
import { BOOKING_WRITE_TAGS, buildIdempotentRequest, definePagedQuery } from './requests';

/** Defines a mutation that returns a Booking, and caches it so that Booking detail opens at once. */
export function defineBookingMutation(builder, query) {
  return builder.mutation({
    query,
    invalidatesTags: BOOKING_WRITE_TAGS,
    async onQueryStarted(queryArg, { dispatch, getState, queryFulfilled }) {
      const userId = getState().session.user?.id;
      const result = await queryFulfilled.catch(() => null);
      if (!result || getState().session.user?.id !== userId) return;
      const entry = { endpointName: 'getBooking', arg: result.data.id, value: result.data };
      dispatch(baseApi.util.upsertQueryEntries([entry]));
    },
  });
}

export const bookingsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listBookings: definePagedQuery(builder, {
      buildRequest: (params) => ({ url: '/bookings', params }),
      providesTags: ['Booking'],
    }),
    getBooking: builder.query({
      query: (bookingId) => ({ url: `/bookings/${bookingId}` }),
      providesTags: ['Booking'],
    }),
    getQuote: builder.query({
      query: (data) => ({ method: 'POST', url: '/bookings/quote', data }),
      keepUnusedDataFor: 0,
    }),
    savePendingBooking: defineBookingMutation(builder, (request) =>
      buildIdempotentRequest('POST', '/bookings', request),
    ),
    confirmBooking: defineBookingMutation(builder, ({ pendingBookingId, ...request }) => {
      const url = pendingBookingId ? `/bookings/${pendingBookingId}/confirm` : '/bookings/confirm';
      return buildIdempotentRequest('POST', url, request);
    }),
  }),
});

export const {
  useListBookingsInfiniteQuery,
  useGetBookingQuery,
  useGetQuoteQuery,
  useSavePendingBookingMutation,
  useConfirmBookingMutation,
} = bookingsApi;
