import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ConfirmDraft from './ConfirmDraft';
import useDraftField from './useDraftField';

export default function ConfirmBookingScreen({ route }) {
  const { draftId } = route.params;
  const stay = useDraftField(draftId, 'stay');
  if (stay) return <ConfirmDraft draftId={draftId} stay={stay} />;

  // A booked draft is removed while Booking detail is still sliding in.
  return (
    <Screen>
      <Header title="Confirm booking" />
    </Screen>
  );
}
