import HotelIllustration from '../../components/artwork/HotelIllustration';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import NoMatches from '../../components/states/NoMatches';
import StateMessage from '../../components/states/StateMessage';
import TabHeader from '../../components/TabHeader';
import useSearchText from '../../hooks/useSearchText';
import { useListBookingsInfiniteQuery } from '../../services/api/bookingsApi';
import BookingCard from './BookingCard';

export default function BookingsScreen({ navigation }) {
  const { text, setText, search } = useSearchText();
  const query = useListBookingsInfiniteQuery({ search });
  const emptyState = search ? (
    <NoMatches onClear={() => setText('')} />
  ) : (
    <StateMessage
      illustration={<HotelIllustration size={132} />}
      title="No bookings yet – create one"
      message="Find a hotel, add the guests and confirm against your agency wallet."
    />
  );
  return (
    <Screen>
      <TabHeader title="Bookings">
        <SearchField placeholder="Reference or guest name" value={text} onChange={setText} />
      </TabHeader>
      <PagedList
        query={query}
        emptyState={emptyState}
        renderItem={(booking) => (
          <BookingCard
            booking={booking}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        )}
      />
    </Screen>
  );
}
