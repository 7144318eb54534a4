import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = {
  plain: 'textMuted',
  muted: 'textMuted',
  header: 'onBrand',
  headerActive: 'brand',
};

/** A round 44-point button. `label` is read by screen readers. */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isDisabled,
  onPress,
  style,
}) {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  header: { backgroundColor: colors.onBrandOverlay },
  headerActive: { backgroundColor: colors.surface },
  disabled: { opacity: 0.4 },
});
