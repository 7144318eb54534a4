import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/theme';

const BAR_HEIGHT = 6;

/** A decorative bar that is filled to `fraction`, from 0 to 1. */
export default function ProgressBar({ fraction }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
