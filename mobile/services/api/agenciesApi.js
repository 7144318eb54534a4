import { baseApi } from './baseApi';
import { definePagedQuery } from './requests';

export const agenciesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listAgencies: definePagedQuery(builder, {
      buildRequest: (params) => ({ url: '/agencies', params }),
      providesTags: ['Agency'],
    }),
    getAgency: builder.query({
      query: (agencyId) => ({ url: `/agencies/${agencyId}` }),
      providesTags: ['Agency'],
    }),
  }),
});

export const { useListAgenciesInfiniteQuery, useGetAgencyQuery } = agenciesApi;
