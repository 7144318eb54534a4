import { WALLET_TRANSACTION_LABELS } from '@wakala/domain/labels';
import {
  ZERO_AMOUNT,
  addAmounts,
  formatSignedAmount,
  isNegativeAmount,
} from '@wakala/domain/money';
import { isolateText } from '@wakala/domain/text';
import { calculateAvailableFunds } from '@wakala/domain/wallet';
import AmountRow from '../../../components/AmountRow';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import Notice from '../../../components/Notice';
import Skeleton from '../../../components/states/Skeleton';
import TotalRow from '../../../components/TotalRow';
import { describeFailure } from '../../../utils/failures';
import { formatTimestamp } from '../../../utils/timestamps';

function describeLatestTransaction(transaction) {
  if (!transaction) return { message: 'No top-up or adjustment yet' };
  const { type, amount, createdAt, byUserName, note } = transaction;
  const attribution = `${formatTimestamp(createdAt)} · ${isolateText(byUserName)}`;
  return {
    title: `Latest: ${WALLET_TRANSACTION_LABELS[type].toLowerCase()} of ${formatSignedAmount(amount)}`,
    message: note ? `${attribution}\n${note}` : attribution,
  };
}

/** Shows the balance before and after `signedAmount`, and the latest top-up or adjustment. */
export default function BalancePreview({ agencyName, summaryQuery, signedAmount = ZERO_AMOUNT }) {
  if (summaryQuery.isError) {
    return (
      <>
        <Notice
          tone="danger"
          title="Could not load the balance"
          message={describeFailure(summaryQuery.error).message}
        />
        <Button
          variant="text"
          icon="refresh"
          label="Try again"
          isOnlineOnly
          onPress={summaryQuery.refetch}
        />
      </>
    );
  }
  if (!summaryQuery.currentData) return <Skeleton cardCount={1} />;

  const { walletBalance, creditLimit, latestManualTransaction } = summaryQuery.currentData;
  const balanceAfter = addAmounts(walletBalance, signedAmount);
  const fundsAfter = calculateAvailableFunds({ walletBalance: balanceAfter, creditLimit });
  return (
    <>
      <AmountRow
        testID="balance-before"
        label="Balance before"
        detail={agencyName}
        amount={walletBalance}
      />
      <Divider />
      <TotalRow
        testID="balance-after"
        label="Balance after"
        detail={isNegativeAmount(fundsAfter) && 'Over the credit limit'}
        amount={balanceAfter}
        color={isNegativeAmount(balanceAfter) ? 'danger' : 'brand'}
      />
      <Notice icon="history" {...describeLatestTransaction(latestManualTransaction)} />
    </>
  );
}
