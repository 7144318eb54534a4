import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

/** Polls `getResult` until it resolves to a truthy value, and returns that value. */
export async function waitUntil(getResult) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within ${TIMEOUT_MS} ms from ${getResult}`);
}
