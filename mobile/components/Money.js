import { CURRENCY, formatAmount, formatSignedAmount } from '@wakala/domain/money';
import { StyleSheet } from 'react-native';
import Text from './Text';

/** Shows an amount in tabular figures. It never shrinks in a row, so it is never truncated. */
export default function Money({
  amount,
  hasCurrency,
  hasSign,
  variant = 'label',
  color,
  style,
  ...props
}) {
  return (
    <Text variant={variant} color={color} style={[styles.amount, style]} {...props}>
      {hasCurrency && (
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          style={styles.currency}
        >{`${CURRENCY}\u00a0`}</Text>
      )}
      {hasSign ? formatSignedAmount(amount) : formatAmount(amount)}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  currency: { letterSpacing: 0 },
});
