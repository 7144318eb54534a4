import { hotelFormSchema } from '@wakala/domain/schemas/hotels';
import FormScreen from '../../components/forms/FormScreen';
import { useCreateHotelMutation } from '../../services/api/hotelsApi';
import HotelFields from './HotelFields';
import { NEW_HOTEL_FORM_VALUES } from './hotelFormValues';
import PolicyFields from './PolicyFields';
import useCreateForm from './useCreateForm';

export default function AddHotelScreen({ navigation }) {
  const [createHotel] = useCreateHotelMutation();

  function openHotel(hotel) {
    navigation.replace('HotelDetail', { hotelId: hotel.id });
  }

  const { form, submission } = useCreateForm({
    schema: hotelFormSchema,
    defaultValues: NEW_HOTEL_FORM_VALUES,
    createRecord: createHotel,
    onCreated: openHotel,
  });

  return (
    <FormScreen
      title="New hotel"
      subtitle="Room types and add-ons come next"
      form={form}
      submission={submission}
      submitLabel="Save hotel"
    >
      <HotelFields form={form} />
      <PolicyFields form={form} />
    </FormScreen>
  );
}
