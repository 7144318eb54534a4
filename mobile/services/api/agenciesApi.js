import { baseApi } from './baseApi';
import { buildIdempotentRequest, definePagedQuery } from './requests';

export const agenciesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listAgencies: definePagedQuery(builder, {
      buildRequest: (params) => ({ url: '/agencies', params }),
      providesTags: ['Agency'],
    }),
    getAgency: builder.query({
      query: (agencyId) => ({ url: `/agencies/${agencyId}` }),
      providesTags: ['Agency', 'PricingRule'],
    }),
    createAgency: builder.mutation({
      query: (request) => buildIdempotentRequest('POST', '/agencies', request),
      invalidatesTags: ['Agency', 'Activity'],
    }),
    updateAgency: builder.mutation({
      query: ({ agencyId, ...data }) => ({ method: 'PATCH', url: `/agencies/${agencyId}`, data }),
      // Bookings and users hold the agency's name.
      invalidatesTags: ['Agency', 'Activity', 'Booking', 'User'],
    }),
  }),
});

export const {
  useListAgenciesInfiniteQuery,
  useGetAgencyQuery,
  useCreateAgencyMutation,
  useUpdateAgencyMutation,
} = agenciesApi;
