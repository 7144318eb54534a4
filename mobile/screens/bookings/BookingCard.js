import { formatDateRange } from '@wakala/domain/dates';
import { formatAmount, isPositiveAmount } from '@wakala/domain/money';
import { formatCount } from '@wakala/domain/text';
import BookingStatusBadge from '../../components/booking/BookingStatusBadge';
import BookingSummaryCard from '../../components/booking/BookingSummaryCard';
import useCurrentUser from '../../hooks/useCurrentUser';

/** Returns `{ text, color }` for a pending or cancelled booking, and otherwise null. */
function describePayment({ status, refundAmount, chargedAmount }) {
  if (status === 'pending') return { text: 'Room and price are not held', color: 'warning' };
  if (status !== 'cancelled') return null;
  if (refundAmount === null) return { text: 'Refund awaited', color: 'warning' };
  if (isPositiveAmount(refundAmount)) {
    return { text: `Refunded ${formatAmount(refundAmount)}`, color: 'textMuted' };
  }
  return {
    text: isPositiveAmount(chargedAmount) ? 'No refund' : 'Never charged',
    color: 'textMuted',
  };
}

export default function BookingCard({ booking, onPress }) {
  const { businessDate } = useCurrentUser();
  const paymentNote = describePayment(booking);
  const stayDetails = [
    formatDateRange(booking.checkIn, booking.checkOut, businessDate),
    formatCount(booking.nights, 'night'),
    formatCount(booking.rooms, 'room'),
  ];
  return (
    <BookingSummaryCard
      booking={booking}
      badge={<BookingStatusBadge status={booking.status} />}
      detail={stayDetails.join(' · ')}
      note={paymentNote}
      amount={booking.grandTotal}
      amountColor={paymentNote ? 'textMuted' : 'brand'}
      onPress={onPress}
    />
  );
}
