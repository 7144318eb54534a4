import { isolateText } from '@wakala/domain/text';
import { StyleSheet, View } from 'react-native';
import Column from '../../components/Column';
import IconCircle from '../../components/IconCircle';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { BOOKING_STATUS_APPEARANCES } from '../../constants/bookingStatuses';
import { colors, radius, spacing } from '../../constants/theme';
import { formatTimestamp } from '../../utils/timestamps';

const APPEARANCES_BY_TYPE = {
  'booking.created': BOOKING_STATUS_APPEARANCES.pending,
  'booking.confirmed': BOOKING_STATUS_APPEARANCES.confirmed,
  'booking.cancelled': BOOKING_STATUS_APPEARANCES.cancelled,
  'booking.expired': BOOKING_STATUS_APPEARANCES.cancelled,
  'booking.completed': BOOKING_STATUS_APPEARANCES.completed,
  'booking.refunded': { tone: 'info', icon: 'cash-refund' },
};
const DEFAULT_APPEARANCE = { tone: 'neutral', icon: 'pencil-outline' };

function ChangeList({ changes }) {
  return (
    <Column gap="sm" style={styles.changes}>
      {changes.map(({ label, oldValue, newValue }, index) => (
        <Column key={index}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text color="textMuted">
            {isolateText(oldValue)} → <Text variant="label">{isolateText(newValue)}</Text>
          </Text>
        </Column>
      ))}
    </Column>
  );
}

/** One event of the timeline. A line joins its icon to the next event's. */
export default function HistoryEntry({ entry, isLast }) {
  const { type, summary, changes, byUserName, at } = entry;
  return (
    <Row accessible gap="md" align="stretch">
      <Column align="center">
        <IconCircle size={32} {...(APPEARANCES_BY_TYPE[type] ?? DEFAULT_APPEARANCE)} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column shouldGrow style={!isLast && styles.spacedContent}>
        <Text variant="label">{summary}</Text>
        <Text variant="caption" color="textMuted">
          {byUserName ? isolateText(byUserName) : 'Automatic'} · {formatTimestamp(at)}
        </Text>
        {changes.length > 0 && <ChangeList changes={changes} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.divider },
  spacedContent: { paddingBottom: spacing.lg },
  changes: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
});
