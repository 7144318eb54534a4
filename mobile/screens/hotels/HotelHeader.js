import { useNavigation } from '@react-navigation/native';
import HotelIllustration from '../../components/artwork/HotelIllustration';
import BackButton from '../../components/BackButton';
import Column from '../../components/Column';
import HeaderFrame from '../../components/HeaderFrame';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import StarRating from '../../components/StarRating';
import Text from '../../components/Text';
import useIsOnline from '../../hooks/useIsOnline';
import usePermission from '../../hooks/usePermission';

/** A longer name is set in smaller type, because the header does not scroll away. */
const MAX_TITLE_LENGTH = 32;

export default function HotelHeader({ hotel }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canEdit = usePermission('editCatalog');
  return (
    <HeaderFrame>
      <Row justify="space-between">
        <BackButton />
        {canEdit && (
          <IconButton
            icon="pencil-outline"
            label="Edit hotel"
            variant="header"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('EditHotel', { hotelId: hotel.id })}
          />
        )}
      </Row>
      <Row gap="md">
        <HotelIllustration hotelId={hotel.id} size={72} />
        <Column shouldGrow gap="xs">
          <Text
            variant={hotel.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            color="onBrand"
            role="heading"
            numberOfLines={4}
          >
            {hotel.name}
          </Text>
          <StarRating stars={hotel.stars} />
          <Text variant="caption" color="onBrand" numberOfLines={3} selectable>
            {[hotel.address, hotel.city].filter(Boolean).join(', ')}
          </Text>
        </Column>
      </Row>
    </HeaderFrame>
  );
}
