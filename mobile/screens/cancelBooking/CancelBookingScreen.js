import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import QueryView from '../../components/states/QueryView';
import Skeleton from '../../components/states/Skeleton';
import StateMessage from '../../components/states/StateMessage';
import { useGetBookingQuery } from '../../services/api/bookingsApi';
import { cancellationsApi, useGetCancelEstimateQuery } from '../../services/api/cancellationsApi';
import { getUsableData } from '../../utils/queryData';
import CancelForm from './CancelForm';
import CancelResult from './CancelResult';

export default function CancelBookingScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const dispatch = useDispatch();
  const bookingQuery = useGetBookingQuery(bookingId);
  const booking = getUsableData(bookingQuery);
  // Every attempt refetches the booking, so this also covers a cancel whose response was lost.
  const isCancelled = booking?.status === 'cancelled';
  const estimateArg = { bookingId, routeKey: route.key };
  const estimateQuery = useGetCancelEstimateQuery(estimateArg, { skip: isCancelled });

  function storeEstimate(estimate) {
    dispatch(
      cancellationsApi.util.updateQueryData('getCancelEstimate', estimateArg, () => estimate),
    );
  }

  function renderRefusal() {
    if (bookingQuery.isFetching) return <Skeleton />;
    return (
      <StateMessage
        icon="calendar-remove-outline"
        tone="warning"
        title="This booking cannot be cancelled"
        message="Its check-in date has passed, or it is already cancelled."
      >
        <Button variant="secondary" label="Back to booking" onPress={navigation.goBack} />
      </StateMessage>
    );
  }

  function renderBody() {
    if (isCancelled) return <CancelResult booking={booking} onDone={navigation.goBack} />;
    if (estimateQuery.error?.code === 'INVALID_STATUS_TRANSITION') {
      return <ScrollContent>{renderRefusal()}</ScrollContent>;
    }
    return (
      <QueryView query={estimateQuery} subject="this booking">
        {(estimate) => (
          <CancelForm booking={booking} estimate={estimate} onEstimateChanged={storeEstimate} />
        )}
      </QueryView>
    );
  }

  return (
    <Screen>
      <Header
        title="Cancel booking"
        subtitle={booking && `${booking.reference} · ${booking.hotelName}`}
      />
      <QueryView query={bookingQuery} subject="this booking">
        {renderBody}
      </QueryView>
    </Screen>
  );
}
