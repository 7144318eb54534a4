import { isolateText } from '@wakala/domain/text';
import { StyleSheet, View } from 'react-native';
import ChangeList from '../../components/ChangeList';
import Column from '../../components/Column';
import IconCircle from '../../components/IconCircle';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { getEventAppearance } from '../../utils/eventAppearances';
import { formatTimestamp } from '../../utils/timestamps';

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
        <IconCircle size={32} {...getEventAppearance(type)} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column shouldGrow style={!isLast && styles.spacedContent}>
        <Text variant="label">{omitReference(summary, reference)}</Text>
        <Text variant="caption" color="textMuted">
          {byUserName ? isolateText(byUserName) : 'Automatic'} · {formatTimestamp(at)}
        </Text>
        <ChangeList changes={changes} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.divider },
  spacedContent: { paddingBottom: spacing.lg },
});
