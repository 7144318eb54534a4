import { baseApi } from './baseApi';

export const { useGetReportSummaryQuery } = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getReportSummary: builder.query({
      query: (params) => ({ url: '/reports/bookings/summary', params }),
      providesTags: ['Booking'],
      keepUnusedDataFor: 0,
    }),
  }),
});
