import { baseApi } from './baseApi';
import { definePagedQuery, omitEmptyValues } from './requests';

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
  }),
});

export const { useListHotelsInfiniteQuery, useListCitiesQuery, useGetHotelQuery } = hotelsApi;
