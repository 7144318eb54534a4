import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { brandGradient, colors, radius, sizes, spacing } from '../constants/theme';
import useIsOnline from '../hooks/useIsOnline';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { color: 'onBrand', textVariant: 'subtitle', isFilled: true },
  secondary: { color: 'brand', textVariant: 'subtitle' },
  danger: { color: 'onBrand', textVariant: 'subtitle', isFilled: true },
  dangerOutline: { color: 'danger', textVariant: 'subtitle' },
  text: { color: 'brand', textVariant: 'label' },
  header: { color: 'brand', textVariant: 'label' },
};

/** Set `isOnlineOnly` on a button that writes or starts a write: it is disabled while offline. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isLoading = false,
  isOnlineOnly,
  shouldGrow,
  onPress,
  style,
  ...props
}) {
  const isOnline = useIsOnline();
  const isUnavailable = Boolean(isDisabled || (isOnlineOnly && !isOnline)) && !isLoading;
  const { color, textVariant, isFilled } = VARIANTS[variant];
  const contentColor = isUnavailable && isFilled ? 'textDisabled' : color;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        shouldGrow && styles.growing,
        isUnavailable && (isFilled ? styles.disabledFill : styles.disabledOutline),
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && !isUnavailable && (
        <LinearGradient {...brandGradient} style={StyleSheet.absoluteFill} />
      )}
      <Row
        gap={textVariant === 'label' ? 'xs' : 'sm'}
        justify="center"
        style={isLoading && styles.hidden}
      >
        {icon && <Icon name={icon} color={contentColor} />}
        <Text variant={isCompact ? 'label' : textVariant} color={contentColor} align="center">
          {label}
        </Text>
      </Row>
      {isLoading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.brand },
  secondary: { borderWidth: 1, borderColor: colors.brand, backgroundColor: colors.surface },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.surface },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  header: {
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.field },
  growing: { flexGrow: 1, flexShrink: 1 },
  disabledFill: { backgroundColor: colors.divider },
  disabledOutline: { opacity: 0.5 },
  hidden: { opacity: 0 },
});
