import { userUpdated } from '../../store/sessionSlice';
import { baseApi } from './baseApi';

export const authApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    signIn: builder.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/login', data, isPublic: true }),
    }),
    getCurrentUser: builder.query({
      query: () => ({ url: '/me' }),
      providesTags: ['User'],
      async onQueryStarted(queryArg, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(userUpdated(result.data));
      },
    }),
  }),
});

export const { useSignInMutation, useGetCurrentUserQuery } = authApi;
