import { randomUUID } from 'node:crypto';
import { createApiClient, getSuccessBody } from '@wakala/dev/testing/apiClient';
import { waitUntil } from './waitUntil.js';

const CLIENT_COUNT = 8;
const ITERATION_COUNT = 4;

/**
 * Confirms 64 bookings and cancels 32 of them, from 8 concurrent clients. Attempts rotate through
 * `baseUrls`, and one that gets a 503 or no response is retried with the same idempotency key.
 * `onAcknowledged` receives the number of successful requests so far.
 */
export async function runBookingLoad({ accessToken, confirmInput }, { baseUrls, onAcknowledged }) {
  const clients = baseUrls.map((baseUrl) => createApiClient(baseUrl, accessToken));
  const acknowledgedStatuses = {};
  const failures = new Set();
  let attemptCount = 0;
  let acknowledgedCount = 0;

  async function attemptRequest(path, body, headers) {
    const client = clients[attemptCount++ % clients.length];
    const response = await client.post(path, body, headers).catch(() => undefined);
    if (response && response.status !== 503) return response;
    failures.add(response?.body.code ?? 'NO_RESPONSE');
  }

  async function writeBooking(path, body) {
    const headers = { 'idempotency-key': randomUUID() };
    const booking = getSuccessBody(await waitUntil(() => attemptRequest(path, body, headers)));
    acknowledgedStatuses[booking.reference] = booking.status;
    await onAcknowledged(++acknowledgedCount);
    return booking;
  }

  async function runClient() {
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
      await writeBooking('/bookings/confirm', confirmInput);
      const { id, version, grandTotal } = await writeBooking('/bookings/confirm', confirmInput);
      await writeBooking(`/bookings/${id}/cancel`, { version, expectedRefundAmount: grandTotal });
    }
  }

  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  return { acknowledgedStatuses, failures: [...failures] };
}
