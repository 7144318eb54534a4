import { createApi } from '@reduxjs/toolkit/query/react';
import { roleChanged, selectCurrentUser, sessionEnded } from '../../store/sessionSlice';

const SESSION_ENDING_CODES = ['INVALID_TOKEN', 'ACCESS_NOT_APPROVED'];
const UNUSED_DATA_LIFETIME_SECONDS = 24 * 60 * 60;

/** Sends an axios request config, and applies what the response says about the session. */
async function sendApiRequest(request, { dispatch, getState, extra }) {
  const requestUser = request.isPublic ? null : selectCurrentUser(getState());

  // A response can arrive after a sign-out or a role change.
  function isSameSession() {
    const user = selectCurrentUser(getState());
    return requestUser !== null && requestUser.id === user?.id && requestUser.role === user.role;
  }

  function applyRole(role) {
    if (role && isSameSession() && role !== requestUser.role) dispatch(roleChanged(role));
  }

  try {
    const response = await extra.httpClient.sendRequest(request);
    applyRole(response.userRole);
    return { data: response.data };
  } catch (error) {
    if (!error.failure) throw error;
    const { code, userRole } = error.failure;
    applyRole(userRole);
    if (SESSION_ENDING_CODES.includes(code) && isSameSession()) dispatch(sessionEnded(code));
    return { error: error.failure };
  }
}

/** Cached data is shown at once and refetched on mount, on foreground and on reconnect. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: ['Activity', 'Agency', 'Booking', 'Catalog', 'PricingRule', 'User'],
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
