import { baseApi } from './baseApi';
import { buildIdempotentRequest, definePagedQuery } from './requests';

export const walletsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listWalletTransactions: definePagedQuery(builder, {
      buildRequest: ({ agencyId }) => ({ url: `/agencies/${agencyId}/wallet-transactions` }),
      providesTags: ['Agency'],
    }),
    // No tags: posting a transaction must not refetch the summary. See useWalletSubmission.
    getWalletSummary: builder.query({
      query: (agencyId) => ({ url: `/agencies/${agencyId}/wallet` }),
      keepUnusedDataFor: 0,
    }),
    postWalletTransaction: builder.mutation({
      query: ({ agencyId, ...request }) =>
        buildIdempotentRequest('POST', `/agencies/${agencyId}/wallet-transactions`, request),
      invalidatesTags: ['Agency', 'Activity'],
    }),
  }),
});

export const {
  useListWalletTransactionsInfiniteQuery,
  useGetWalletSummaryQuery,
  usePostWalletTransactionMutation,
} = walletsApi;
