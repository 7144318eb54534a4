import { baseApi } from './baseApi';
import { buildIdempotentRequest, definePagedQuery } from './requests';

const PRICING_RULE_WRITE_TAGS = ['PricingRule', 'Activity'];

export const pricingRulesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listPricingRules: definePagedQuery(builder, {
      buildRequest: (params) => ({ url: '/pricing-rules', params }),
      providesTags: ['PricingRule'],
    }),
    createPricingRule: builder.mutation({
      query: (request) => buildIdempotentRequest('POST', '/pricing-rules', request),
      invalidatesTags: PRICING_RULE_WRITE_TAGS,
    }),
    updatePricingRule: builder.mutation({
      query: ({ ruleId, ...data }) => ({ method: 'PATCH', url: `/pricing-rules/${ruleId}`, data }),
      invalidatesTags: PRICING_RULE_WRITE_TAGS,
    }),
    deletePricingRule: builder.mutation({
      query: (ruleId) => ({ method: 'DELETE', url: `/pricing-rules/${ruleId}` }),
      invalidatesTags: PRICING_RULE_WRITE_TAGS,
    }),
  }),
});

export const {
  useListPricingRulesInfiniteQuery,
  useCreatePricingRuleMutation,
  useUpdatePricingRuleMutation,
  useDeletePricingRuleMutation,
} = pricingRulesApi;
