import { BOOKING_STATUS_LABELS } from '@wakala/domain/labels';
import { formatCount } from '@wakala/domain/text';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import IconCircle from '../../components/IconCircle';
import Text from '../../components/Text';
import { BOOKING_STATUS_APPEARANCES } from '../../constants/bookingStatuses';
import { spacing } from '../../constants/theme';

const TILE_STATUSES = ['confirmed', 'pending', 'completed', 'cancelled'];
/** Above this scale, "Completed" does not fit in half of a 360-point screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

export default function StatusTiles({ countsByStatus, onOpen }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {TILE_STATUSES.map((status) => (
        <Card
          key={status}
          aria-label={`${BOOKING_STATUS_LABELS[status]}: ${formatCount(countsByStatus[status], 'booking')}`}
          onPress={() => onOpen(status)}
          style={[styles.tile, { flexBasis }]}
        >
          <IconCircle {...BOOKING_STATUS_APPEARANCES[status]} />
          <Column shouldGrow style={styles.text}>
            <Text variant="heading">{countsByStatus[status].toLocaleString('en-US')}</Text>
            <Text variant="caption" color="textMuted">
              {BOOKING_STATUS_LABELS[status]}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { marginLeft: spacing.sm },
});
