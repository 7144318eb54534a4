import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../constants/theme';

/**
 * Wraps the scrolling body under a header with `hasOverlap`. It clips the body to the outline of
 * its first card, so that scrolled cards keep round corners and the header does not show between them.
 */
export default function OverlapViewport({ children }) {
  return (
    <View style={styles.viewport}>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    marginTop: spacing.md,
    marginHorizontal: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  body: { flex: 1, marginTop: -spacing.md, marginHorizontal: -spacing.lg },
});
