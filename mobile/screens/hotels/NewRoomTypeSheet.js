import { roomTypeSchema } from '@wakala/domain/schemas/hotels';
import FormSheet from '../../components/forms/FormSheet';
import { useCreateRoomTypeMutation } from '../../services/api/hotelsApi';
import RoomTypeFields from './RoomTypeFields';
import useCreateForm from './useCreateForm';

export default function NewRoomTypeSheet({ hotelId, onClose }) {
  const [createRoomType] = useCreateRoomTypeMutation();
  const { form, submission } = useCreateForm({
    schema: roomTypeSchema,
    defaultValues: { hotelId, name: '', maxOccupancy: '', netRatePerNight: '' },
    createRecord: createRoomType,
    onCreated: onClose,
  });
  return (
    <FormSheet
      title="New room type"
      form={form}
      submission={submission}
      submitLabel="Save room type"
      onClose={onClose}
    >
      <RoomTypeFields form={form} />
    </FormSheet>
  );
}
