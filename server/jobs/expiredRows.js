import { subDays } from 'date-fns/subDays';
import sql from 'sql-template-tag';
import { BATCH_SIZE, runBatches } from './batches.js';

const IDEMPOTENCY_KEY_DAYS = 30;

/** Skips locked rows, so any number of processes can run it at once. */
function deleteRows(db, table, condition) {
  return runBatches(
    db,
    sql`
      DELETE FROM ${table}
      WHERE ctid = ANY (ARRAY(
        SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
      ))
      RETURNING ctid`,
  );
}

export async function deleteExpiredRows({ db, now }) {
  // The access token of a rotated pair outlives its refresh token.
  await deleteRows(
    db,
    sql`session_tokens`,
    sql`refresh_expires_at <= ${now} AND access_expires_at <= ${now}`,
  );
  await deleteRows(
    db,
    sql`idempotency_keys`,
    sql`created_at < ${subDays(now, IDEMPOTENCY_KEY_DAYS)}`,
  );
  await deleteRows(db, sql`sign_in_throttles`, sql`expire <= ${now.getTime()}`);
  await deleteRows(db, sql`sso_attempts`, sql`expires_at <= ${now}`);
  await deleteRows(db, sql`sso_codes`, sql`expires_at <= ${now}`);
}
