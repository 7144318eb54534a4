import { baseApi } from './baseApi';
import { definePagedQuery } from './requests';

export const refundsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listRefunds: definePagedQuery(builder, {
      buildRequest: (params) => ({ url: '/refunds', params }),
      providesTags: ['Booking'],
    }),
  }),
});

export const { useListRefundsInfiniteQuery } = refundsApi;
