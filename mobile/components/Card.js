import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../constants/theme';
import Touchable from './Touchable';

/** With `onPress`, the whole card is a button. `gap` is a key of the theme's spacing, or "none". */
export default function Card({ gap = 'md', style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, { rowGap: spacing[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
