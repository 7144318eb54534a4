import { StyleSheet } from 'react-native';
import { colors, radius, spacing, tones } from '../constants/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function Badge({ label, icon, tone = 'brand' }) {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
