import sql from 'sql-template-tag';
import * as z from 'zod';
import { runInTransaction } from '../context.js';
import { ApiError } from '../errors.js';
import { hashText } from '../tokens.js';

const KEY_MESSAGE = 'Send an Idempotency-Key header of 1 to 200 characters';
const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': z.string(KEY_MESSAGE).min(1, KEY_MESSAGE).max(200, KEY_MESSAGE),
});

/** Returns false if the key is taken. Waits while another transaction holds the same key. */
async function claimKey({ db, user, now }, key, requestHash) {
  const claimedRow = await db.queryRow(sql`
    INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
    VALUES (${user.id}, ${key}, ${requestHash}, ${now})
    ON CONFLICT DO NOTHING
    RETURNING key`);
  return claimedRow !== undefined;
}

async function replayResponse({ db, user }, key, requestHash) {
  const stored = await db.queryRow(sql`
    SELECT request_hash, response FROM idempotency_keys WHERE user_id = ${user.id} AND key = ${key}`);
  if (!stored.requestHash.equals(requestHash)) {
    throw new ApiError(
      'IDEMPOTENCY_KEY_REUSED',
      `Idempotency-Key (${key}) was used for a different request`,
      { originalResponse: stored.response },
    );
  }
  return stored.response;
}

function storeResponse({ db, user }, key, response) {
  return db.queryRows(sql`
    UPDATE idempotency_keys SET response = ${JSON.stringify(response)}
    WHERE user_id = ${user.id} AND key = ${key}`);
}

function makeRouteIdempotent(route) {
  const { handler } = route;
  const [[statusCode, responseSchema]] = Object.entries(route.schema.response);
  route.schema.headers = route.config.isIdempotencyKeyOptional
    ? idempotencyHeadersSchema.partial()
    : idempotencyHeadersSchema;
  route.handler = (request, reply) => {
    const { method, url, params, body } = request;
    const key = request.headers['idempotency-key'];
    const requestHash = hashText(JSON.stringify([method, url, body]));
    reply.code(Number(statusCode));

    return runInTransaction(request.context, async (context) => {
      if (key === undefined) return handler({ context, params, body });
      const isClaimed = await claimKey(context, key, requestHash);
      if (!isClaimed) return replayResponse(context, key, requestHash);
      // Parsing strips undeclared fields, which originalResponse would otherwise expose.
      const response = responseSchema.parse(await handler({ context, params, body }));
      await storeResponse(context, key, response);
      return response;
    });
  };
}

/**
 * A route with `config.isIdempotent` requires an Idempotency-Key header. Its handler receives
 * `{ context, params, body }` and runs in the transaction that stores the key, so a failure leaves
 * the key unused. It replies with the status of its one response schema. With
 * `config.isIdempotencyKeyOptional`, a request without the header runs without a key.
 */
export function registerIdempotency(server) {
  server.addHook('onRoute', (route) => {
    if (route.config?.isIdempotent) makeRouteIdempotent(route);
  });
}
