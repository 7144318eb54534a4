import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../constants/theme';
import Divider from './Divider';
import Text from './Text';

/**
 * Draws `items[index]` of a virtualized list as one row of a card. Consecutive items with the same
 * `getGroupTitle(item)` share a card under that title. Use it in a PagedList with `gap="none"`.
 */
export default function ListSegment({ items, index, getGroupTitle = () => '', children }) {
  const title = getGroupTitle(items[index]);
  const isFirst = index === 0 || getGroupTitle(items[index - 1]) !== title;
  const isLast = index === items.length - 1 || getGroupTitle(items[index + 1]) !== title;
  return (
    <View>
      {isFirst && title !== '' && (
        <Text variant="caption" color="textMuted" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
