import { formatGuestSummary } from '@wakala/domain/bookingText';
import { formatDate } from '@wakala/domain/dates';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import usePermission from '../../hooks/usePermission';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import Money from '../Money';
import Row from '../Row';
import Text from '../Text';

/** A booking as a card of a list. The optional `note` is `{ text, color }`, shown under `detail`. */
export default function BookingSummaryCard({
  booking,
  badge,
  detail,
  note,
  amount,
  amountColor,
  onPress,
}) {
  const shouldShowAgency = usePermission('viewAllAgencies');
  return (
    <Card gap="sm" onPress={onPress} style={styles.card}>
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {booking.reference}
        </Text>
        {badge}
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
          <Text numberOfLines={2}>{booking.hotelName}</Text>
          {shouldShowAgency && (
            <Row gap="xs">
              <Icon name="briefcase-outline" size={14} />
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {booking.agencyName}
              </Text>
            </Row>
          )}
        </Column>
      </Row>
      <Row canWrap align="flex-end">
        <Column style={styles.details}>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
          {note && (
            <Text variant="caption" color={note.color}>
              {note.text}
            </Text>
          )}
        </Column>
        <Money
          amount={amount}
          hasCurrency
          variant="subtitle"
          color={amountColor}
          style={styles.amount}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  details: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
  date: {
    minWidth: 48,
    padding: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
});
