import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import ActiveBadge from './ActiveBadge';

/** Follows the subtitle in the row of an inactive room type or add-on. */
export default function InactiveItemBadge() {
  return (
    <Row style={styles.row}>
      <ActiveBadge isActive={false} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs } });
