import { baseApi } from './baseApi';

export const dashboardApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getDashboard: builder.query({
      query: (days) => ({ url: '/dashboard', params: { days } }),
      // Every write that changes a figure or completes a first step records an activity event.
      providesTags: ['Activity'],
    }),
  }),
});

export const { useGetDashboardQuery } = dashboardApi;
