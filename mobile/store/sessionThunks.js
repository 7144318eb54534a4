import { selectCurrentUser, sessionEnded, sessionStarted } from './sessionSlice';

/** Signs out locally at once. If the server cannot be told, its session expires by itself. */
export function signOut() {
  return (dispatch, getState, { httpClient }) => {
    httpClient.sendRequest({ method: 'POST', url: '/auth/logout', data: {} }).catch(() => {});
    dispatch(sessionEnded());
  };
}

/** Takes the body of a login response. A user who is still signed in is signed out first. */
export function startSession({ accessToken, refreshToken, user }) {
  return async (dispatch, getState, { httpClient }) => {
    if (selectCurrentUser(getState())) dispatch(signOut());
    await httpClient.saveTokens({ accessToken, refreshToken });
    dispatch(sessionStarted(user));
  };
}

/** A session needs both the stored user and the tokens. iOS keeps the tokens after an uninstall. */
export function restoreSession() {
  return async (dispatch, getState, { httpClient }) => {
    const hasTokens = await httpClient.restoreTokens();
    if (!hasTokens || !selectCurrentUser(getState())) dispatch(sessionEnded());
  };
}
