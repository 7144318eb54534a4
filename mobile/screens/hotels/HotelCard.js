import { StyleSheet } from 'react-native';
import HotelIllustration from '../../components/artwork/HotelIllustration';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Money from '../../components/Money';
import Row from '../../components/Row';
import StarRating from '../../components/StarRating';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import usePermission from '../../hooks/usePermission';
import ActiveBadge from './ActiveBadge';

export default function HotelCard({ hotel, onPress }) {
  const canViewInactive = usePermission('viewInactiveCatalog');
  const rateLabel = usePermission('viewNetRates') ? 'net from' : 'from';
  const hasRate = hotel.lowestNightlyRate !== null;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <HotelIllustration hotelId={hotel.id} size={80} />
        <Column shouldGrow gap="xs">
          <Text variant="subtitle">{hotel.name}</Text>
          <StarRating stars={hotel.stars} city={hotel.city} />
          <Row gap="xs" canWrap>
            {canViewInactive && <ActiveBadge isActive={hotel.active} />}
            <Row gap="xs" align="baseline" justify="flex-end" canWrap style={styles.rate}>
              <Text variant="caption" color="textMuted">
                {hasRate ? rateLabel : 'No rooms on sale'}
              </Text>
              {hasRate && <Money amount={hotel.lowestNightlyRate} hasCurrency color="brand" />}
            </Row>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  rate: { flexGrow: 1, flexShrink: 1 },
});
