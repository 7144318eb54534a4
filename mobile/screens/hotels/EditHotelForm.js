import { useNavigation } from '@react-navigation/native';
import { hotelFormSchema } from '@wakala/domain/schemas/hotels';
import FormScreen from '../../components/forms/FormScreen';
import ListCard from '../../components/ListCard';
import { useUpdateHotelMutation } from '../../services/api/hotelsApi';
import ActiveField from './ActiveField';
import HotelFields from './HotelFields';
import { convertHotelToFormValues } from './hotelFormValues';
import PolicyFields from './PolicyFields';
import SnapshotHint from './SnapshotHint';
import useUpdateForm from './useUpdateForm';

export default function EditHotelForm({ hotel }) {
  const navigation = useNavigation();
  const [updateHotel] = useUpdateHotelMutation();

  function closeScreen() {
    navigation.popTo('HotelDetail', { hotelId: hotel.id });
  }

  const { form, submission } = useUpdateForm({
    schema: hotelFormSchema,
    record: hotel,
    defaultValues: convertHotelToFormValues(hotel),
    updateRecord: updateHotel,
    onUpdated: closeScreen,
  });

  return (
    <FormScreen
      title="Edit hotel"
      subtitle={hotel.name}
      form={form}
      submission={submission}
      submitLabel="Save changes"
    >
      <HotelFields form={form} />
      <ListCard>
        <ActiveField form={form} />
      </ListCard>
      <PolicyFields form={form} />
      <SnapshotHint />
    </FormScreen>
  );
}
