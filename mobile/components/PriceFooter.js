import { StyleSheet } from 'react-native';
import Column from './Column';
import Footer from './Footer';
import Money from './Money';
import Row from './Row';
import Text from './Text';

/** A Footer with a labeled price beside its button. A null `amount` shows a dash. */
export default function PriceFooter({ label, amount, children }) {
  return (
    <Footer>
      <Row gap="md">
        <Column style={styles.price}>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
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
        <Column shouldGrow>{children}</Column>
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({ price: { minWidth: '42%', maxWidth: '62%' } });
