import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';

/** The last row of a Card. It aligns the labels of its text Buttons with the card's content. */
export default function CardActions({ children }) {
  return (
    <Row justify="space-between" canWrap style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { margin: -spacing.sm } });
