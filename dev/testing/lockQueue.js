import { setTimeout } from 'node:timers/promises';
import { lockRow } from '@wakala/server/database/statements';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 20_000;

async function countBlockedQueries(db) {
  const rows = await db.queryRows({
    text: `SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  });
  return rows.length;
}

/**
 * Makes a race deterministic. It locks the row `rowId`, calls each of `requestFunctions` once
 * the previous request is blocked on a lock, then unlocks the row and resolves to the responses.
 */
export async function queueBehindRowLock(db, tableName, rowId, requestFunctions) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const requests = [];
  await db.runTransaction(async (transaction) => {
    await lockRow(transaction, tableName, rowId);
    for (const sendRequest of requestFunctions) {
      requests.push(sendRequest());
      while ((await countBlockedQueries(db)) < requests.length) {
        await setTimeout(POLL_INTERVAL_MS, null, { signal });
      }
    }
  });
  return Promise.all(requests);
}
