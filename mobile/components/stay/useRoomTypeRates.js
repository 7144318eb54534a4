import { useGetHotelQuery } from '../../services/api/hotelsApi';

/** Returns the hotel's room types, with `nightlyRate` only once it is known for the agency and date. */
export default function useRoomTypeRates(hotel, { agencyId, checkIn }) {
  const { currentData } = useGetHotelQuery(
    { hotelId: hotel.id, agencyId, checkIn },
    { skip: !agencyId },
  );
  return (
    currentData?.roomTypes ??
    hotel.roomTypes.map((roomType) => ({ ...roomType, nightlyRate: null }))
  );
}
