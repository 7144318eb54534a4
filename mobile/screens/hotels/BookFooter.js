import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import PriceFooter from '../../components/PriceFooter';
import usePermission from '../../hooks/usePermission';
import { openHotelDraft } from '../../store/bookingDraftThunks';

export default function BookFooter({ roomType }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const rateLabel = usePermission('viewNetRates') ? 'net rate' : 'per night';

  function openNewBooking() {
    const draftId = dispatch(
      openHotelDraft({ hotelId: roomType.hotelId, roomTypeId: roomType.id }),
    );
    navigation.navigate('NewBooking', { draftId });
  }

  return (
    <PriceFooter label={`${roomType.name}, ${rateLabel}`} amount={roomType.nightlyRate}>
      <Button label="Book" isOnlineOnly onPress={openNewBooking} />
    </PriceFooter>
  );
}
