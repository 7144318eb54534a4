import { calculateRoomTotal } from '@wakala/domain/pricing';
import { countNights } from '@wakala/domain/stay';
import { useWatch } from 'react-hook-form';
import Button from '../Button';
import PriceFooter from '../PriceFooter';

/** The footer of StayFields. The total appears once the dates and the nightly rate are known. */
export default function RoomTotalFooter({ form, roomTypes, onContinue }) {
  const [roomTypeId, checkIn, checkOut, rooms] = useWatch({
    control: form.control,
    name: ['roomTypeId', 'checkIn', 'checkOut', 'rooms'],
  });
  const nightlyRate = roomTypes.find(({ id }) => id === roomTypeId)?.nightlyRate;
  const roomTotal =
    nightlyRate && checkOut
      ? calculateRoomTotal({ nightlyRate, nights: countNights({ checkIn, checkOut }), rooms })
      : null;
  return (
    <PriceFooter label="Room total" amount={roomTotal}>
      <Button label="Continue" isOnlineOnly onPress={onContinue} />
    </PriceFooter>
  );
}
