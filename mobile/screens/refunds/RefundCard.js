import { formatAmount, isPositiveAmount } from '@wakala/domain/money';
import Badge from '../../components/Badge';
import BookingSummaryCard from '../../components/booking/BookingSummaryCard';
import { formatDay } from '../../utils/timestamps';

function getBadgeProps({ refundAmount, penalty }) {
  if (refundAmount === null)
    return { label: 'Refund awaited', tone: 'warning', icon: 'clock-outline' };
  if (!isPositiveAmount(refundAmount))
    return { label: 'No refund', tone: 'neutral', icon: 'cancel' };
  if (isPositiveAmount(penalty))
    return { label: 'Partly refunded', tone: 'info', icon: 'circle-half-full' };
  return { label: 'Fully refunded', tone: 'brand', icon: 'check-circle' };
}

function describePenalty(penalty) {
  if (penalty === null) return 'No fixed policy';
  return isPositiveAmount(penalty) ? `Penalty ${formatAmount(penalty)}` : 'No penalty';
}

/** Shows the refund, or the booking total while the refund is awaited. */
export default function RefundCard({ refund, onPress }) {
  const { refundAmount, grandTotal } = refund;
  const isCredited = refundAmount !== null && isPositiveAmount(refundAmount);
  return (
    <BookingSummaryCard
      booking={refund}
      badge={<Badge {...getBadgeProps(refund)} />}
      detail={`Cancelled · ${formatDay(refund.at)}`}
      note={{ text: describePenalty(refund.penalty), color: 'textMuted' }}
      amount={refundAmount ?? grandTotal}
      amountColor={isCredited ? 'brand' : 'textMuted'}
      onPress={onPress}
    />
  );
}
