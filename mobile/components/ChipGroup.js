import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

/** A single choice among `{ value, label }` options. It scrolls edge to edge, unless `canWrap`. */
export default function ChipGroup({ label, options, value, onChange, canWrap }) {
  const chips = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
          <Text weight="medium" color={isSelected ? 'onBrand' : 'text'}>
            {option.label}
          </Text>
        </View>
      </Touchable>
    );
  });

  if (canWrap) {
    return (
      <View role="radiogroup" aria-label={label} style={styles.wrapping}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
});
