import { userUpdated } from '../../store/sessionSlice';
import { baseApi } from './baseApi';

function buildPublicPost(url, data) {
  return { method: 'POST', url, data, isPublic: true };
}

async function storeCurrentUser(queryArg, { dispatch, queryFulfilled }) {
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(userUpdated(result.data));
}

export const authApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getAuthOptions: builder.query({
      query: () => ({ url: '/auth/options', isPublic: true }),
    }),
    signIn: builder.mutation({
      query: (data) => buildPublicPost('/auth/login', data),
    }),
    exchangeSsoCode: builder.mutation({
      query: (data) => buildPublicPost('/auth/sso/exchange', data),
    }),
    getInvite: builder.query({
      query: (token) => ({ url: `/invites/${token}`, isPublic: true }),
    }),
    acceptInvite: builder.mutation({
      query: ({ token, ...data }) => buildPublicPost(`/invites/${token}/accept`, data),
    }),
    getPasswordReset: builder.query({
      query: (token) => ({ url: `/password-resets/${token}`, isPublic: true }),
    }),
    resetPassword: builder.mutation({
      query: ({ token, ...data }) => buildPublicPost(`/password-resets/${token}`, data),
    }),
    getCurrentUser: builder.query({
      query: () => ({ url: '/me' }),
      providesTags: ['User'],
      onQueryStarted: storeCurrentUser,
    }),
    updateProfile: builder.mutation({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: ['User', 'Activity'],
      onQueryStarted: storeCurrentUser,
    }),
    changePassword: builder.mutation({
      query: (data) => ({ method: 'POST', url: '/me/password', data }),
    }),
  }),
});

export const {
  useGetAuthOptionsQuery,
  useSignInMutation,
  useExchangeSsoCodeMutation,
  useGetInviteQuery,
  useAcceptInviteMutation,
  useGetPasswordResetQuery,
  useResetPasswordMutation,
  useGetCurrentUserQuery,
  useUpdateProfileMutation,
  useChangePasswordMutation,
} = authApi;
