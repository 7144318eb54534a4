import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';
import DiscardGuard from '../../components/forms/DiscardGuard';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import RoomTotalFooter from '../../components/stay/RoomTotalFooter';
import StayFields from '../../components/stay/StayFields';
import useRoomTypeRates from '../../components/stay/useRoomTypeRates';
import useStayForm from '../../components/stay/useStayForm';
import { findHeldRoomErrors, listRoomTypeChoices } from './roomTypeChoices';

export default function ChangeStayForm({ draft, hotel }) {
  const { booking } = draft;
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  function openReview(stay) {
    draft.setStay(stay);
    navigation.navigate('ReviewChange');
  }

  const { form, submitStay } = useStayForm({
    roomTypes: listRoomTypeChoices(booking, hotel),
    initialStay: draft.stay,
    findExtraErrors: (stay) => findHeldRoomErrors(booking, hotel, stay),
    onSubmit: openReview,
  });
  const { isDirty } = useFormState({ control: form.control });
  const checkIn = useWatch({ control: form.control, name: 'checkIn' });
  const pricedRoomTypes = useRoomTypeRates(hotel, { agencyId: booking.agencyId, checkIn });
  const roomTypes = listRoomTypeChoices(booking, { ...hotel, roomTypes: pricedRoomTypes });

  return (
    <>
      <ScrollContent>
        <OfflineBanner />
        <Notice
          tone="brand"
          icon="tag-check-outline"
          title="What is booked keeps its price"
          message="A new room type or add-on takes the current price. Add-ons come next."
        />
        <StayFields form={form} roomTypes={roomTypes} />
      </ScrollContent>
      <RoomTotalFooter form={form} roomTypes={roomTypes} onContinue={submitStay} />
      <DiscardGuard isDirty={(isDirty || draft.hasEdits) && isFocused} />
    </>
  );
}
