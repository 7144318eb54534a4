import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;
const ROLE_HEADER = 'x-user-role';

/** `failure` is the serializable `{ status, code, ...errorBody }`. `status` is 0 without a response. */
export class RequestError extends Error {
  constructor(failure) {
    super(`Request failed with status ${failure.status} and code ${failure.code}`);
    this.failure = failure;
  }
}

function convertAxiosError(error) {
  if (!error.response) {
    return new RequestError({
      status: 0,
      code: axios.isCancel(error) ? 'TIMEOUT' : 'NETWORK_ERROR',
    });
  }
  const { status, data, headers } = error.response;
  // A proxy's error page has no code.
  if (!data?.code) return new RequestError({ status, code: 'SERVICE_UNAVAILABLE' });
  return new RequestError({ ...data, status, userRole: headers[ROLE_HEADER] });
}

/** `tokenStorage` has the async methods `readTokens`, `writeTokens` and `deleteTokens`. */
export function createHttpClient({ baseUrl, tokenStorage }) {
  const axiosInstance = axios.create({ baseURL: baseUrl });
  // `{ tokens, refreshPromise }`. Each sign-in creates a new object, so a request that outlives
  // its session is never retried with another user's tokens.
  let currentSession = null;

  async function sendOnce(request, accessToken) {
    // Android can ignore axios's `timeout` option once a response has started.
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    const headers = {
      ...request.headers,
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    };
    try {
      const response = await axiosInstance.request({
        ...request,
        headers,
        signal: abortController.signal,
      });
      return { data: response.data, userRole: response.headers[ROLE_HEADER] };
    } catch (error) {
      throw convertAxiosError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  async function refreshTokens(session) {
    const { refreshToken } = session.tokens;
    const { data } = await sendOnce({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    session.tokens = { accessToken: data.accessToken, refreshToken: data.refreshToken };
    if (session === currentSession) await tokenStorage.writeTokens(session.tokens);
  }

  /**
   * Calls `operation(accessToken)`, and once more with a refreshed token if it throws a
   * RequestError with status 401. Concurrent callers share one refresh.
   */
  async function runAuthorized(operation) {
    const session = currentSession;
    if (!session) throw new RequestError({ status: 401, code: 'INVALID_TOKEN' });
    const { accessToken } = session.tokens;
    try {
      return await operation(accessToken);
    } catch (error) {
      if (error.failure?.status !== 401) throw error;
    }
    if (session.tokens.accessToken === accessToken) {
      session.refreshPromise ??= refreshTokens(session).finally(() => {
        session.refreshPromise = null;
      });
      await session.refreshPromise;
    }
    return operation(session.tokens.accessToken);
  }

  /** Takes an axios request config, plus `isPublic` for a route that needs no token. */
  function sendRequest({ isPublic, ...request }) {
    return isPublic ? sendOnce(request) : runAuthorized((token) => sendOnce(request, token));
  }

  /** Resolves to whether tokens were found. The keystore can be unreadable after a reinstall. */
  async function restoreTokens() {
    const tokens = await tokenStorage.readTokens().catch(() => null);
    currentSession = tokens && { tokens };
    return Boolean(tokens);
  }

  async function saveTokens({ accessToken, refreshToken }) {
    await tokenStorage.writeTokens({ accessToken, refreshToken });
    currentSession = { tokens: { accessToken, refreshToken } };
  }

  async function clearTokens() {
    currentSession = null;
    await tokenStorage.deleteTokens();
  }

  return { baseUrl, sendRequest, runAuthorized, restoreTokens, saveTokens, clearTokens };
}
