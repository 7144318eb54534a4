import { isolateText } from '@wakala/domain/text';
import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../constants/theme';
import Column from './Column';
import Text from './Text';

/** The old and new values of an activity event. It renders nothing when `changes` is empty. */
export default function ChangeList({ changes }) {
  if (changes.length === 0) return null;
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

const styles = StyleSheet.create({
  changes: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
});
