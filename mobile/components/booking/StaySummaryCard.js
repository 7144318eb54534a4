import { formatGuestSummary, formatRoomFormula } from '@wakala/domain/bookingText';
import { formatDateRange } from '@wakala/domain/dates';
import { findLeadGuest } from '@wakala/domain/stay';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import AmountRow from '../AmountRow';
import HotelIllustration from '../artwork/HotelIllustration';
import Card from '../Card';
import Column from '../Column';
import Divider from '../Divider';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import CancellationTerms from './CancellationTerms';

/** The hotel, dates, lead guest, room line and cancellation terms of a quoted stay. */
export default function StaySummaryCard({ stay, quote, onEdit }) {
  const guestSummary = formatGuestSummary(findLeadGuest(stay.guests).fullName, stay.guests.length);
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="md">
        <HotelIllustration hotelId={quote.hotelId} size={44} />
        <Column shouldGrow>
          <Text variant="subtitle">{quote.hotelName}</Text>
          <Row canWrap>
            <Text variant="caption" color="textMuted">
              {formatDateRange(stay.checkIn, stay.checkOut)}
            </Text>
            <Text variant="caption">{guestSummary}</Text>
          </Row>
        </Column>
        {onEdit && (
          <IconButton
            icon="pencil-outline"
            label="Edit stay"
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </Row>
      <Divider />
      <AmountRow
        label={quote.roomTypeName}
        detail={formatRoomFormula(quote)}
        amount={quote.roomTotal}
      />
      <CancellationTerms booking={{ ...quote, checkIn: stay.checkIn }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  editButton: { marginHorizontal: -spacing.md },
});
