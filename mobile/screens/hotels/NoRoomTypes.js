import Button from '../../components/Button';
import Text from '../../components/Text';
import usePermission from '../../hooks/usePermission';

export default function NoRoomTypes({ onAdd }) {
  const canEdit = usePermission('editCatalog');
  if (!canEdit) {
    return (
      <Text color="textMuted">
        No rooms are on sale here yet. Choose another hotel, or ask our reservations team.
      </Text>
    );
  }
  return (
    <>
      <Text color="textMuted">
        Add a room type with its rate, so that this hotel can be booked.
      </Text>
      <Button icon="plus" label="Add room type" isCompact isOnlineOnly onPress={onAdd} />
    </>
  );
}
