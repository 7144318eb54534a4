import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../constants/theme';
import ChangedValue from './ChangedValue';
import Column from './Column';

/** The old and new values of an activity event. It renders nothing when `changes` is empty. */
export default function ChangeList({ changes }) {
  if (changes.length === 0) return null;
  return (
    <Column gap="sm" style={styles.changes}>
      {changes.map((change, index) => (
        <ChangedValue key={index} {...change} />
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
