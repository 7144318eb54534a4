import {
  ZERO_AMOUNT,
  addAmounts,
  getMaxAmount,
  getMinAmount,
  negateAmount,
  subtractAmounts,
} from './money.js';

export const WALLET_TRANSACTION_TYPES = ['topup', 'adjustment', 'bookingDebit', 'refund'];

/** The result is negative after an adjustment took the balance below -creditLimit. */
export function calculateAvailableFunds({ walletBalance, creditLimit }) {
  return addAmounts(walletBalance, creditLimit);
}

/** Describes the effect of debiting `amount` from `wallet`, which is `{ walletBalance, creditLimit }`. */
export function calculateFunding(wallet, amount) {
  const balanceAfter = subtractAmounts(wallet.walletBalance, amount);
  const shortfall = getMaxAmount(
    subtractAmounts(amount, calculateAvailableFunds(wallet)),
    ZERO_AMOUNT,
  );
  return {
    balanceAfter,
    shortfall,
    creditUsed: getMinAmount(getMaxAmount(negateAmount(balanceAfter), ZERO_AMOUNT), amount),
    isSufficient: shortfall === ZERO_AMOUNT,
  };
}
