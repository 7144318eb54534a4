import { formatMoney, getAbsoluteAmount, isPositiveAmount } from '@wakala/domain/money';
import { recordActivity } from '../activity/recordActivity.js';
import { getAgency, lockAgency } from '../agencies/access.js';
import { postWalletTransaction } from './ledger.js';
import { findLatestManualTransaction, findWalletTransactionPage } from './queries.js';

function buildWalletEvent({ type, amount }) {
  const amountText = formatMoney(getAbsoluteAmount(amount));
  if (type === 'topup') {
    return { type: 'wallet.toppedUp', summary: `Topped up the wallet with ${amountText}` };
  }
  const summary = isPositiveAmount(amount)
    ? `Added ${amountText} to the wallet as an adjustment`
    : `Deducted ${amountText} from the wallet as an adjustment`;
  return { type: 'wallet.adjusted', summary };
}

export async function listWalletTransactions(context, agencyId, query) {
  const agency = await getAgency(context, agencyId);
  return findWalletTransactionPage(context.db, agency.id, query);
}

export async function getWalletSummary(context, agencyId) {
  const { walletBalance, creditLimit } = await getAgency(context, agencyId);
  const transaction = await findLatestManualTransaction(context.db, agencyId);
  return { walletBalance, creditLimit, latestManualTransaction: transaction ?? null };
}

/** Posts a top-up or an adjustment. `context.db` must be a transaction. */
export async function postManualTransaction(context, agencyId, input) {
  await lockAgency(context, agencyId);
  const transaction = await postWalletTransaction(context, { ...input, agencyId });
  await recordActivity(context, { ...buildWalletEvent(transaction), refId: agencyId, agencyId });
  return { ...transaction, byUserName: context.user.displayName, bookingReference: null };
}
