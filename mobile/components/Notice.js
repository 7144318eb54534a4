import { StyleSheet } from 'react-native';
import { colors, radius, spacing, tones } from '../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const DEFAULT_ICONS = {
  brand: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

export default function Notice({ tone = 'neutral', icon = DEFAULT_ICONS[tone], title, message }) {
  const { foreground, background } = tones[tone];
  return (
    <Row
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Column shouldGrow>
        {Boolean(title) && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text color={foreground}>{message}</Text>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radius.field } });
