import { negateAmount } from '@wakala/domain/money';
import { calculateFunding } from '@wakala/domain/wallet';
import sql from 'sql-template-tag';
import { ApiError } from '../../errors.js';

/**
 * The only writer of wallet balances. One statement changes the balance and appends the
 * transaction, so the balance always equals the sum of the transactions.
 */
export function postWalletTransaction(
  { db, user, now },
  { agencyId, type, amount, bookingId = null, note = '' },
) {
  return db.queryRow(sql`
    WITH agency AS (
      UPDATE agencies SET wallet_balance = wallet_balance + ${amount}
      WHERE id = ${agencyId}
      RETURNING id, wallet_balance
    )
    INSERT INTO wallet_transactions
      (agency_id, type, amount, balance_after, booking_id, note, by_user_id, created_at)
    SELECT id, ${type}, ${amount}, wallet_balance, ${bookingId}, ${note}, ${user.id}, ${now}
    FROM agency
    RETURNING *`);
}

/** Debits the positive `amount`. `lockedAgency` must come from `lockAgency` in this transaction. */
export function debitWallet(context, lockedAgency, { bookingId, amount, note }) {
  const { id: agencyId, walletBalance, creditLimit } = lockedAgency;
  if (!calculateFunding(lockedAgency, amount).isSufficient) {
    throw new ApiError(
      'INSUFFICIENT_BALANCE',
      `walletBalance (${walletBalance}) plus creditLimit (${creditLimit}) is less than ${amount}`,
      { walletBalance, creditLimit },
    );
  }
  return postWalletTransaction(context, {
    agencyId,
    type: 'bookingDebit',
    amount: negateAmount(amount),
    bookingId,
    note,
  });
}
