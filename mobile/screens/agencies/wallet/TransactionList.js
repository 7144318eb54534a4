import ListSegment from '../../../components/ListSegment';
import PagedList from '../../../components/PagedList';
import StateMessage from '../../../components/states/StateMessage';
import { useListWalletTransactionsInfiniteQuery } from '../../../services/api/walletsApi';
import { formatDay } from '../../../utils/timestamps';
import TransactionRow from './TransactionRow';

function renderTransaction(transaction, index, transactions) {
  return (
    <ListSegment
      items={transactions}
      index={index}
      getGroupTitle={({ createdAt }) => formatDay(createdAt)}
    >
      <TransactionRow transaction={transaction} />
    </ListSegment>
  );
}

/** An agency's transactions, grouped by day. Other props go to its PagedList. */
export default function TransactionList({ agencyId, ...listProps }) {
  const query = useListWalletTransactionsInfiniteQuery({ agencyId });
  const emptyState = (
    <StateMessage
      icon="wallet-outline"
      title="No transactions yet"
      message="The finance team posts top-ups. They appear here, with every debit and refund."
    />
  );
  return (
    <PagedList
      query={query}
      gap="none"
      emptyState={emptyState}
      renderItem={renderTransaction}
      {...listProps}
    />
  );
}
