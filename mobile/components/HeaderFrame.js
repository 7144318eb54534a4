import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes, spacing } from '../constants/theme';
import BrandBackground from './artwork/BrandBackground';

/** The gradient behind every header. With `hasOverlap`, the content's first card overlaps it. */
export default function HeaderFrame({ hasOverlap, children }) {
  const insets = useSafeAreaInsets();
  return (
    <BrandBackground
      style={[
        styles.frame,
        { paddingTop: insets.top + spacing.sm },
        hasOverlap && styles.overlapped,
      ]}
    >
      {children}
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  overlapped: {
    paddingBottom: spacing.lg + sizes.headerOverlap,
    marginBottom: -(spacing.md + sizes.headerOverlap),
  },
});
