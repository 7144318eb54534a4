import { isRefundAwaited } from '@wakala/domain/bookingStatus';
import { isPositiveAmount } from '@wakala/domain/money';
import { formatTimestamp } from '../../utils/timestamps';
import AmountRow from '../AmountRow';
import Card from '../Card';
import CardTitle from '../CardTitle';
import Column from '../Column';
import Divider from '../Divider';
import Notice from '../Notice';
import Text from '../Text';
import TotalRow from '../TotalRow';
import PenaltyRow from './PenaltyRow';

function RefundSummary({ booking }) {
  const { isDebited, penalty, refundAmount } = booking.cancellation;
  if (!isDebited) {
    return <Notice icon="wallet-outline" message="It was still pending, so nothing was charged." />;
  }
  if (isRefundAwaited(booking)) {
    return (
      <Notice
        tone="warning"
        icon="clock-outline"
        title="Refund awaited"
        message="Our staff set the amount. It is then credited to the agency wallet."
      />
    );
  }
  const isCredited = isPositiveAmount(refundAmount);
  return (
    <>
      <AmountRow label="Booking total" amount={booking.grandTotal} />
      <PenaltyRow penalty={penalty} />
      <Divider />
      <TotalRow
        testID="refund-amount"
        label="Refund"
        detail={isCredited ? 'Credited to the agency wallet' : 'Nothing was credited'}
        amount={refundAmount}
        variant="heading"
        color={isCredited ? 'brand' : 'textMuted'}
      />
    </>
  );
}

/** The time, reason, penalty and refund of a cancelled booking. */
export default function CancellationCard({ booking }) {
  const { at, reason } = booking.cancellation;
  return (
    <Card>
      <CardTitle icon="calendar-remove-outline" title="Cancellation">
        <Text variant="caption" color="textMuted">
          {formatTimestamp(at)}
        </Text>
      </CardTitle>
      {reason !== '' && (
        <Column accessible>
          <Text variant="caption" color="textMuted">
            Reason
          </Text>
          <Text>{reason}</Text>
        </Column>
      )}
      <RefundSummary booking={booking} />
    </Card>
  );
}
