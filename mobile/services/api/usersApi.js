import { baseApi } from './baseApi';
import { definePagedQuery } from './requests';

const USER_WRITE_TAGS = ['User', 'Activity'];

export const usersApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listUsers: definePagedQuery(builder, {
      buildRequest: (params) => ({ url: '/users', params }),
      providesTags: ['User'],
    }),
    updateUser: builder.mutation({
      query: ({ userId, ...data }) => ({ method: 'PATCH', url: `/users/${userId}`, data }),
      invalidatesTags: USER_WRITE_TAGS,
    }),
    createPasswordReset: builder.mutation({
      query: (userId) => ({ method: 'POST', url: `/users/${userId}/password-resets`, data: {} }),
      invalidatesTags: USER_WRITE_TAGS,
    }),
    createInvite: builder.mutation({
      query: (data) => ({ method: 'POST', url: '/invites', data }),
      invalidatesTags: USER_WRITE_TAGS,
    }),
    revokeInvite: builder.mutation({
      query: (inviteId) => ({ method: 'POST', url: `/invites/${inviteId}/revoke`, data: {} }),
      invalidatesTags: USER_WRITE_TAGS,
    }),
  }),
});

export const {
  useListUsersInfiniteQuery,
  useUpdateUserMutation,
  useCreatePasswordResetMutation,
  useCreateInviteMutation,
  useRevokeInviteMutation,
} = usersApi;
