import axios from 'axios';
import { authApi } from './api/authApi';
import { REQUEST_TIMEOUT_MS, RequestError } from './httpClient';

const CODES_BY_STATUS = {
  400: 'VALIDATION_FAILED',
  401: 'INVALID_TOKEN',
  403: 'NOT_PERMITTED',
  404: 'NOT_FOUND',
  422: 'REPORT_TOO_LARGE',
  429: 'RATE_LIMITED',
};
const SESSION_STATUSES = [401, 403];

/** A native download discards the body of an error response, so `code` is derived from `status`. */
export function createDownloadError(status) {
  return new RequestError({ status, code: CODES_BY_STATUS[status] ?? 'SERVICE_UNAVAILABLE' });
}

/** Calls `downloadFile`, and aborts it once no data has arrived for REQUEST_TIMEOUT_MS. */
async function downloadWithIdleTimeout(downloadFile, { signal, onProgress, ...request }) {
  const timeoutController = new AbortController();
  let timer;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await downloadFile({
      ...request,
      signal: AbortSignal.any([signal, timeoutController.signal]),
      onProgress(progress) {
        restartTimer();
        onProgress(progress);
      },
    });
  } catch (error) {
    if (error instanceof RequestError) throw error;
    const code = timeoutController.signal.aborted ? 'TIMEOUT' : 'NETWORK_ERROR';
    throw new RequestError({ status: 0, code });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Returns a thunk that downloads the API route `url` with the adapter `downloadFile`. It resolves
 * to the file, or to null if `signal` was aborted, and rejects with a RequestError.
 */
export function downloadApiFile(downloadFile, { url, params, fileName, signal, onProgress }) {
  return async (dispatch, getState, { httpClient }) => {
    try {
      const file = await httpClient.runAuthorized((accessToken) =>
        downloadWithIdleTimeout(downloadFile, {
          url: axios.getUri({ baseURL: httpClient.baseUrl, url, params }),
          headers: { Authorization: `Bearer ${accessToken}` },
          fileName,
          signal,
          onProgress,
        }),
      );
      return signal.aborted ? null : file;
    } catch (error) {
      if (signal.aborted) return null;
      // The response to GET /me signs the user out or applies a changed role.
      if (SESSION_STATUSES.includes(error.failure?.status)) {
        dispatch(authApi.util.prefetch('getCurrentUser', undefined, { force: true }));
      }
      throw error;
    }
  };
}
