import { StyleSheet } from 'react-native';
import Column from './Column';
import Money from './Money';
import Row from './Row';
import Text from './Text';

/** The emphasized last line of a price breakdown. Other props go to its Money. */
export default function TotalRow({ label, detail, ...moneyProps }) {
  return (
    <Row accessible canWrap>
      <Column style={styles.labels}>
        <Text variant="subtitle">{label}</Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
      <Money hasCurrency variant="title" color="brand" style={styles.amount} {...moneyProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { flexShrink: 1 }, amount: { marginLeft: 'auto' } });
