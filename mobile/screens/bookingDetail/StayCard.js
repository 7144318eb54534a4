import { canCancelBooking } from '@wakala/domain/bookingStatus';
import { describePolicy } from '@wakala/domain/bookingText';
import { StyleSheet } from 'react-native';
import BookingStatusBadge from '../../components/booking/BookingStatusBadge';
import CancellationTerms from '../../components/booking/CancellationTerms';
import StayDates from '../../components/booking/StayDates';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import StarRating from '../../components/StarRating';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import useCurrentUser from '../../hooks/useCurrentUser';

function CaptionRow({ icon, text }) {
  return (
    <Row gap="xs">
      <Icon name={icon} />
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

/** Describes the terms of a booking whose policy cannot charge anything today. */
function describeInactiveTerms({ status, cancellationPolicy }) {
  if (status === 'pending') return 'Free to cancel while pending';
  if (status === 'cancelled') return describePolicy(cancellationPolicy);
  return 'The check-in date has passed, so it cannot be cancelled';
}

export default function StayCard({ booking }) {
  const { businessDate } = useCurrentUser();
  const isPolicyActive = booking.status === 'confirmed' && canCancelBooking(booking, businessDate);
  return (
    <Card>
      <Row justify="space-between" style={styles.titleRow}>
        <Column style={styles.hotel}>
          <Text variant="heading">{booking.hotelName}</Text>
          <StarRating stars={booking.hotelStars} city={booking.hotelCity} />
        </Column>
        <BookingStatusBadge status={booking.status} />
      </Row>
      <StayDates checkIn={booking.checkIn} checkOut={booking.checkOut} />
      <Column gap="sm">
        {booking.hotelAddress !== '' && (
          <CaptionRow icon="map-marker-outline" text={booking.hotelAddress} />
        )}
        {isPolicyActive ? (
          <CancellationTerms booking={booking} />
        ) : (
          <CaptionRow icon="shield-outline" text={describeInactiveTerms(booking)} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The badge wraps above a long name. With wrap-reverse, flex-end aligns to the top.
  titleRow: { flexWrap: 'wrap-reverse', alignItems: 'flex-end', rowGap: spacing.sm },
  hotel: { flexShrink: 1 },
});
