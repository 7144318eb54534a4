import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, colors, fonts, typography } from '../constants/theme';

/** `variant`, `color` and `weight` are keys of the theme's typography, colors and fonts. */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'left',
  style,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, writingDirection: 'ltr' } });
