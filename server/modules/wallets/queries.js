import sql from 'sql-template-tag';
import { joinConditions, queryPage } from '../../database/statements.js';

const SELECT_TRANSACTIONS = sql`
  SELECT *,
    (SELECT display_name FROM users WHERE users.id = by_user_id) AS by_user_name,
    (SELECT reference FROM bookings WHERE bookings.id = booking_id) AS booking_reference
  FROM wallet_transactions`;

/** Returns a page of an agency's transactions, newest first. */
export function findWalletTransactionPage(db, agencyId, { cursor, limit }) {
  const conditions = joinConditions([sql`agency_id = ${agencyId}`, cursor && sql`id < ${cursor}`]);
  return queryPage(db, sql`${SELECT_TRANSACTIONS} WHERE ${conditions} ORDER BY id DESC`, limit);
}

/** Returns an agency's newest top-up or adjustment, or undefined. */
export function findLatestManualTransaction(db, agencyId) {
  return db.queryRow(sql`
    ${SELECT_TRANSACTIONS}
    WHERE agency_id = ${agencyId} AND booking_id IS NULL
    ORDER BY id DESC
    LIMIT 1`);
}
