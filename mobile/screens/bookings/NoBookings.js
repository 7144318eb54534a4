import HotelIllustration from '../../components/artwork/HotelIllustration';
import Button from '../../components/Button';
import StateMessage from '../../components/states/StateMessage';
import usePermission from '../../hooks/usePermission';

export default function NoBookings({ onCreate }) {
  const canBook = usePermission('manageBookings');
  const walletName = usePermission('viewAllAgencies') ? 'an agency’s wallet' : 'your agency wallet';
  const illustration = <HotelIllustration size={132} />;

  if (!canBook) {
    return (
      <StateMessage
        illustration={illustration}
        title="No bookings yet"
        message="Bookings appear here as agencies and the reservations team make them."
      />
    );
  }
  return (
    <StateMessage
      illustration={illustration}
      title="No bookings yet – create one"
      message={`Find a hotel, add the guests and confirm against ${walletName}.`}
    >
      <Button icon="plus" label="Create a booking" isOnlineOnly onPress={onCreate} />
    </StateMessage>
  );
}
