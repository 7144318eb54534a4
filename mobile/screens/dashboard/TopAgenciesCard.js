import { formatMoney } from '@wakala/domain/money';
import { formatCount } from '@wakala/domain/text';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Money from '../../components/Money';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import ProgressBar from './ProgressBar';

/** `agencies` are sorted by revenue, highest first, and each revenue is positive. */
export default function TopAgenciesCard({ agencies, onOpen }) {
  return (
    <Card gap="xs">
      <CardTitle icon="trophy-outline" title="Top agencies" />
      {agencies.length === 0 && (
        <Text color="textMuted">No agency has revenue in this period.</Text>
      )}
      {agencies.map(({ agencyId, name, revenue, bookingCount }) => (
        <Touchable
          key={agencyId}
          aria-label={`${name}: ${formatMoney(revenue)} from ${formatCount(bookingCount, 'booking')}`}
          onPress={() => onOpen(agencyId)}
          style={styles.agency}
        >
          <Row gap="md" align="flex-end" justify="space-between">
            <Text variant="label">{name}</Text>
            <Money amount={revenue} />
          </Row>
          <ProgressBar fraction={Number(revenue) / Number(agencies[0].revenue)} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  agency: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
