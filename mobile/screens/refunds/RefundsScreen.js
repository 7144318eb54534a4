import { useState } from 'react';
import Button from '../../components/Button';
import Header from '../../components/Header';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import StateMessage from '../../components/states/StateMessage';
import { useListRefundsInfiniteQuery } from '../../services/api/refundsApi';
import RefundCard from './RefundCard';

export default function RefundsScreen({ navigation }) {
  const [status, setStatus] = useState('awaiting');
  const query = useListRefundsInfiniteQuery({ status });
  const awaitingCount = query.data?.pages[0].awaitingCount;
  const statusOptions = [
    { value: 'awaiting', label: awaitingCount ? `Awaiting (${awaitingCount})` : 'Awaiting' },
    { value: 'settled', label: 'Settled' },
  ];

  const emptyStatesByStatus = {
    awaiting: (
      <StateMessage
        icon="check-all"
        title="No refunds are waiting"
        message="When an agency cancels at a hotel with no fixed policy, you enter the refund here."
      >
        <Button
          variant="secondary"
          label="See settled refunds"
          onPress={() => setStatus('settled')}
        />
      </StateMessage>
    ),
    settled: (
      <StateMessage
        icon="cash-refund"
        tone="neutral"
        title="No settled refunds yet"
        message="A cancelled booking appears here once its refund is set."
      />
    ),
  };

  return (
    <Screen>
      <Header title="Refunds">
        <SegmentedControl
          variant="header"
          label="Refund status"
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
      </Header>
      <PagedList
        key={status}
        query={query}
        emptyState={emptyStatesByStatus[status]}
        renderItem={(refund) => (
          <RefundCard
            refund={refund}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: refund.bookingId })}
          />
        )}
      />
    </Screen>
  );
}
