import { formatGuestSummary } from '@wakala/domain/bookingText';
import { formatDate, formatDateRange } from '@wakala/domain/dates';
import { formatCount } from '@wakala/domain/text';
import { StyleSheet } from 'react-native';
import BookingStatusBadge from '../../components/booking/BookingStatusBadge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Money from '../../components/Money';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colors, radius, spacing } from '../../constants/theme';
import useCurrentUser from '../../hooks/useCurrentUser';

export default function BookingCard({ booking, onPress }) {
  const { businessDate } = useCurrentUser();
  const stayDetails = [
    formatDateRange(booking.checkIn, booking.checkOut, businessDate),
    formatCount(booking.nights, 'night'),
    formatCount(booking.rooms, 'room'),
  ];
  return (
    <Card gap="sm" onPress={onPress} style={styles.card}>
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {booking.reference}
        </Text>
        <BookingStatusBadge status={booking.status} />
      </Row>
      <Row gap="md">
        <Column align="center" style={styles.date}>
          <Text variant="heading">{formatDate(booking.checkIn, 'd')}</Text>
          <Text variant="caption" color="textMuted">
            {formatDate(booking.checkIn, 'MMM')}
          </Text>
        </Column>
        <Column shouldGrow>
          <Text variant="subtitle">
            {formatGuestSummary(booking.leadGuestName, booking.guestCount)}
          </Text>
          <Text>{booking.hotelName}</Text>
        </Column>
      </Row>
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {stayDetails.join(' · ')}
        </Text>
        <Money amount={booking.grandTotal} hasCurrency variant="subtitle" color="brand" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  date: {
    minWidth: 48,
    padding: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
});
