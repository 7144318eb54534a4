import { View } from 'react-native';
import { spacing } from '../constants/theme';

/** Lays children out horizontally. `gap` is a key of the theme's spacing, or "none". */
export default function Row({ gap = 'sm', align = 'center', justify, canWrap, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: canWrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    columnGap: spacing[gap],
  };
  return <View style={[layout, style]} {...props} />;
}
