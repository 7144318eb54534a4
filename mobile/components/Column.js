import { View } from 'react-native';
import { spacing } from '../constants/theme';

/** Lays children out vertically. `gap` is a key of the theme's spacing. */
export default function Column({ gap, align, shouldGrow, style, ...props }) {
  const layout = { rowGap: spacing[gap], alignItems: align, flex: shouldGrow ? 1 : undefined };
  return <View style={[layout, style]} {...props} />;
}
