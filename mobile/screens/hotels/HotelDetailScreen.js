import Header from '../../components/Header';
import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import { useGetHotelQuery } from '../../services/api/hotelsApi';
import { getUsableData } from '../../utils/queryData';
import HotelDetail from './HotelDetail';
import HotelHeader from './HotelHeader';

export default function HotelDetailScreen({ route }) {
  const query = useGetHotelQuery({ hotelId: route.params.hotelId });
  const hotel = getUsableData(query);
  return (
    <Screen>
      {hotel ? <HotelHeader hotel={hotel} /> : <Header title="Hotel" />}
      <QueryView query={query} subject="this hotel">
        {() => <HotelDetail hotel={hotel} query={query} />}
      </QueryView>
    </Screen>
  );
}
