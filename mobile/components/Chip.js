import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({ label, isSelected, ...props }) {
  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text weight="medium" color={isSelected ? 'onBrand' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
});
