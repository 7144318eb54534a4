import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, colors, radius, spacing, tones, typography } from '../../constants/theme';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

/** A status line that is two caption lines high in every state, so the footer keeps its height. */
export default function FooterStrip({ tone, icon, title, message, children }) {
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = tones[tone];
  const lineHeight = typography.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const minHeight = 2 * (lineHeight + spacing.xs);
  return (
    <Row accessible style={[styles.strip, { minHeight, backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <Column shouldGrow>
        {Boolean(title) && (
          <Text variant="caption" weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        {children}
        {Boolean(message) && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.field },
});
