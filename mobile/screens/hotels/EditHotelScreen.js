import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import { useGetHotelQuery } from '../../services/api/hotelsApi';
import EditHotelForm from './EditHotelForm';

export default function EditHotelScreen({ route }) {
  const query = useGetHotelQuery({ hotelId: route.params.hotelId });
  if (query.currentData) return <EditHotelForm hotel={query.currentData} />;
  return (
    <Screen>
      <Header title="Edit hotel" />
      <ScrollContent>
        <QueryPlaceholder query={query} subject="this hotel" />
      </ScrollContent>
    </Screen>
  );
}
