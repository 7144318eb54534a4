import { useNavigation } from '@react-navigation/native';
import HotelIllustration from '../../components/artwork/HotelIllustration';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import usePermission from '../../hooks/usePermission';

/** Replaces the chart of a period without bookings. */
export default function EmptyChart({ days }) {
  const navigation = useNavigation();
  const canBook = usePermission('manageBookings');
  return (
    <Column gap="xs">
      <Divider />
      <ListRow
        leading={<HotelIllustration size={64} />}
        title={`No bookings in the last ${days} days`}
        subtitle="New ones appear here by day."
      />
      {canBook && (
        <Button
          isCompact
          variant="secondary"
          icon="magnify"
          label="Find a hotel"
          onPress={() => navigation.navigate('Hotels')}
        />
      )}
    </Column>
  );
}
