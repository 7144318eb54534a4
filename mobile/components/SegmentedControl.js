import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

/** A single choice among a few `{ value, label }` options. `variant` is "default" or "header". */
export default function SegmentedControl({ label, options, value, onChange, variant = 'default' }) {
  const unselectedColor = variant === 'header' ? 'onBrand' : 'textMuted';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, styles[variant]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="label" align="center" color={isSelected ? 'brand' : unselectedColor}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill },
  default: { backgroundColor: colors.surfaceMuted },
  header: { backgroundColor: colors.onBrandTrack },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
});
