import Header from '../../components/Header';
import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import { useGetHotelQuery } from '../../services/api/hotelsApi';
import ChangeStayForm from './ChangeStayForm';

export default function ChangeStayScreen({ draft }) {
  const { hotelId, reference, version } = draft.booking;
  const hotelQuery = useGetHotelQuery({ hotelId });
  return (
    <Screen>
      <Header title="Change booking" subtitle={`${reference} · Step 1 of 2`} />
      <QueryView query={hotelQuery} subject="this hotel">
        {(hotel) => <ChangeStayForm key={version} draft={draft} hotel={hotel} />}
      </QueryView>
    </Screen>
  );
}
