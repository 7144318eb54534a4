import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import Column from './Column';
import Footer from './Footer';
import Money from './Money';
import Row from './Row';
import Text from './Text';

/**
 * A Footer with a labeled price beside its button, or above it if too wide.
 * A null `amount` shows a dash.
 */
export default function PriceFooter({ label, amount, children }) {
  return (
    <Footer>
      <Row gap="md" canWrap style={styles.row}>
        <Column style={styles.price}>
          <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          {amount ? (
            <Money amount={amount} hasCurrency variant="heading" color="brand" />
          ) : (
            <Text variant="heading" color="textMuted">
              –
            </Text>
          )}
        </Column>
        <Column style={styles.action}>{children}</Column>
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  price: { minWidth: '42%' },
  label: { maxWidth: 180 },
  action: { flexGrow: 1 },
});
