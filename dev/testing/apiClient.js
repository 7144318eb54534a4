import { randomUUID } from 'node:crypto';

/**
 * An HTTP client whose methods resolve to `{ status, headers, body }` for any status. `body` is
 * parsed JSON, or else a Buffer. Each call has a new Idempotency-Key unless `headers` sets one.
 */
export function createApiClient(baseUrl, accessToken) {
  async function sendRequest(method, path, body, headers) {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      redirect: 'manual',
      body: JSON.stringify(body),
      headers: {
        'idempotency-key': randomUUID(),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    accessToken,
    sendRequest,
    get: (path, query) =>
      sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    patch: (path, body, headers) => sendRequest('PATCH', path, body, headers),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Returns the body of a 2xx response. Fixtures use it so that a failed setup step fails loudly. */
export function getSuccessBody({ status, body }) {
  if (status >= 300)
    throw new Error(`Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
