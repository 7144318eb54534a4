import { useState } from 'react';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import usePermission from '../../hooks/usePermission';
import AddOnsCard from './AddOnsCard';
import BookFooter from './BookFooter';
import PolicyNotice from './PolicyNotice';
import RoomTypesCard from './RoomTypesCard';

/** Returns the chosen room type while it is active, or else the first active one, or undefined. */
function findSelectedRoomType(roomTypes, chosenId) {
  const activeRoomTypes = roomTypes.filter((roomType) => roomType.active);
  return activeRoomTypes.find((roomType) => roomType.id === chosenId) ?? activeRoomTypes[0];
}

export default function HotelDetail({ hotel, query }) {
  const canBook = usePermission('manageBookings') && hotel.active;
  const [chosenId, setChosenId] = useState(null);
  const selectedRoomType = canBook ? findSelectedRoomType(hotel.roomTypes, chosenId) : undefined;

  return (
    <>
      <ScrollContent onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        {!hotel.active && (
          <Notice
            tone="warning"
            icon="pause-circle-outline"
            title="This hotel is inactive"
            message="Agencies cannot see it, and it takes no new bookings."
          />
        )}
        <PolicyNotice title="Cancellation policy" policy={hotel.cancellationPolicy} />
        <RoomTypesCard hotel={hotel} selectedId={selectedRoomType?.id} onSelect={setChosenId} />
        <AddOnsCard hotel={hotel} />
      </ScrollContent>
      {selectedRoomType && <BookFooter roomType={selectedRoomType} />}
    </>
  );
}
