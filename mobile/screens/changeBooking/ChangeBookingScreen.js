import { canChangeBooking } from '@wakala/domain/bookingStatus';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import useCurrentUser from '../../hooks/useCurrentUser';
import { useGetBookingQuery } from '../../services/api/bookingsApi';
import { getUsableData } from '../../utils/queryData';
import ChangeNavigator from './ChangeNavigator';
import UnchangeableState from './UnchangeableState';

export default function ChangeBookingScreen({ route }) {
  const { bookingId } = route.params;
  const { businessDate } = useCurrentUser();
  const bookingQuery = useGetBookingQuery(bookingId);
  const booking = getUsableData(bookingQuery);
  if (booking && canChangeBooking(booking, businessDate)) {
    return <ChangeNavigator initialBooking={booking} />;
  }

  return (
    <Screen>
      <Header title="Change booking" subtitle={booking?.reference} />
      <QueryView query={bookingQuery} subject="this booking">
        {() => <UnchangeableState bookingId={bookingId} />}
      </QueryView>
    </Screen>
  );
}
