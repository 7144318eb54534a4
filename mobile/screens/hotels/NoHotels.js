import HotelIllustration from '../../components/artwork/HotelIllustration';
import Button from '../../components/Button';
import StateMessage from '../../components/states/StateMessage';
import usePermission from '../../hooks/usePermission';

export default function NoHotels({ onAdd }) {
  const canEdit = usePermission('editCatalog');
  const message = canEdit
    ? 'Add a hotel and its room types, so that agencies can book it.'
    : 'Hotels appear here as soon as our reservations team adds them.';
  return (
    <StateMessage
      illustration={<HotelIllustration size={132} />}
      title="No hotels"
      message={message}
    >
      {canEdit && <Button icon="plus" label="Add a hotel" isOnlineOnly onPress={onAdd} />}
    </StateMessage>
  );
}
