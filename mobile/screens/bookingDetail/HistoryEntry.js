import { isolateText } from '@wakala/domain/text';
import { StyleSheet, View } from 'react-native';
import ChangedValue from '../../components/ChangedValue';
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

/** Summaries name their booking for the activity feed, which its own history need not repeat. */
function omitReference(summary, reference) {
  const text = summary.replace(new RegExp(`(of |for )?${reference} ?`), '').trim();
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** One event of the timeline. A line joins its icon to the next event's. */
export default function HistoryEntry({ entry, reference, isLast }) {
  const { type, summary, changes, byUserName, at } = entry;
  return (
    <Row accessible gap="md" align="stretch">
      <Column align="center">
        <IconCircle size={32} {...(APPEARANCES_BY_TYPE[type] ?? DEFAULT_APPEARANCE)} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column shouldGrow style={!isLast && styles.spacedContent}>
        <Text variant="label">{omitReference(summary, reference)}</Text>
        <Text variant="caption" color="textMuted">
          {byUserName ? isolateText(byUserName) : 'Automatic'} · {formatTimestamp(at)}
        </Text>
        {changes.length > 0 && (
          <Column gap="sm" style={styles.changes}>
            {changes.map((change, index) => (
              <ChangedValue key={index} {...change} />
            ))}
          </Column>
        )}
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
