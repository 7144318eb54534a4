import Header from '../../components/Header';
import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import { useGetHotelQuery } from '../../services/api/hotelsApi';
import AvailabilityEditor from './AvailabilityEditor';

export default function AvailabilityScreen({ route }) {
  const { hotelId, roomTypeId } = route.params;
  const query = useGetHotelQuery({ hotelId });
  return (
    <Screen>
      <Header title="Availability" subtitle={query.currentData?.name} />
      <QueryView query={query} subject="this hotel">
        {({ roomTypes }) => (
          <AvailabilityEditor query={query} roomTypes={roomTypes} initialRoomTypeId={roomTypeId} />
        )}
      </QueryView>
    </Screen>
  );
}
