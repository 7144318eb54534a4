import { roomTypeSchema } from '@wakala/domain/schemas/hotels';
import FormSheet from '../../components/forms/FormSheet';
import { useUpdateRoomTypeMutation } from '../../services/api/hotelsApi';
import ActiveField from './ActiveField';
import RoomTypeFields from './RoomTypeFields';
import SnapshotHint from './SnapshotHint';
import useUpdateForm from './useUpdateForm';

export default function EditRoomTypeSheet({ roomType, onClose }) {
  const [updateRoomType] = useUpdateRoomTypeMutation();
  const { form, submission } = useUpdateForm({
    schema: roomTypeSchema,
    record: roomType,
    updateRecord: updateRoomType,
    onUpdated: onClose,
  });
  return (
    <FormSheet
      title="Edit room type"
      form={form}
      submission={submission}
      submitLabel="Save changes"
      onClose={onClose}
    >
      <RoomTypeFields form={form} />
      <ActiveField form={form} />
      <SnapshotHint />
    </FormSheet>
  );
}
