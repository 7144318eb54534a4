import { baseApi } from './baseApi';
import { buildIdempotentRequest, definePagedQuery, omitEmptyValues } from './requests';

const CATALOG_WRITE_TAGS = ['Catalog', 'Activity'];

function defineCreateMutation(builder, url) {
  return builder.mutation({
    query: (request) => buildIdempotentRequest('POST', url, request),
    invalidatesTags: CATALOG_WRITE_TAGS,
  });
}

function defineUpdateMutation(builder, url, extraTags = []) {
  return builder.mutation({
    query: ({ id, ...data }) => ({ method: 'PATCH', url: `${url}/${id}`, data }),
    invalidatesTags: [...CATALOG_WRITE_TAGS, ...extraTags],
  });
}

export const hotelsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listHotels: definePagedQuery(builder, {
      buildRequest: (params) => ({ url: '/hotels', params }),
      providesTags: ['Catalog'],
    }),
    listCities: builder.query({
      query: () => ({ url: '/hotels/cities' }),
      providesTags: ['Catalog'],
    }),
    getHotel: builder.query({
      query: ({ hotelId, ...params }) => ({
        url: `/hotels/${hotelId}`,
        params: omitEmptyValues(params),
      }),
      providesTags: ['Catalog', 'PricingRule'],
    }),
    createHotel: defineCreateMutation(builder, '/hotels'),
    // A pricing rule includes its hotel's name.
    updateHotel: defineUpdateMutation(builder, '/hotels', ['PricingRule']),
    createRoomType: defineCreateMutation(builder, '/room-types'),
    updateRoomType: defineUpdateMutation(builder, '/room-types'),
    createAddOn: defineCreateMutation(builder, '/add-ons'),
    updateAddOn: defineUpdateMutation(builder, '/add-ons'),
    createStopSale: builder.mutation({
      query: (data) => ({ method: 'POST', url: '/stop-sales', data }),
      invalidatesTags: CATALOG_WRITE_TAGS,
    }),
    deleteStopSale: builder.mutation({
      query: ({ id, ...params }) => ({ method: 'DELETE', url: `/stop-sales/${id}`, params }),
      invalidatesTags: CATALOG_WRITE_TAGS,
    }),
  }),
});

export const {
  useListHotelsInfiniteQuery,
  useListCitiesQuery,
  useGetHotelQuery,
  useCreateHotelMutation,
  useUpdateHotelMutation,
  useCreateRoomTypeMutation,
  useUpdateRoomTypeMutation,
  useCreateAddOnMutation,
  useUpdateAddOnMutation,
  useCreateStopSaleMutation,
  useDeleteStopSaleMutation,
} = hotelsApi;
