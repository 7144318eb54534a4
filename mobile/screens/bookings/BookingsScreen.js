import { useEffect, useRef, useState } from 'react';
import Button from '../../components/Button';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import NoMatches from '../../components/states/NoMatches';
import TabHeader from '../../components/TabHeader';
import usePermission from '../../hooks/usePermission';
import { useListBookingsInfiniteQuery } from '../../services/api/bookingsApi';
import BookingCard from './BookingCard';
import BookingFilterBar from './BookingFilterBar';
import BookingFilterSheet from './BookingFilterSheet';
import { hasDateFilter } from './dateFilters';
import NoBookings from './NoBookings';
import useBookingFilter from './useBookingFilter';

export default function BookingsScreen({ navigation }) {
  const canBook = usePermission('manageBookings');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { text, setText, filter, updateFilter, resetFilter, queryParams } = useBookingFilter();
  const query = useListBookingsInfiniteQuery(queryParams);
  const isFiltered = Object.keys(queryParams).length > 0;
  const hasNoBookings = !isFiltered && query.currentData?.pages[0].items.length === 0;

  // Cached results would otherwise appear at the previous list's scroll offset.
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [filter, queryParams.search]);

  function openHotels() {
    navigation.navigate('Hotels');
  }

  function applyFilter(values) {
    setIsFilterSheetOpen(false);
    updateFilter(values);
  }

  const newButton = canBook && (
    <Button variant="header" icon="plus" label="New" isOnlineOnly onPress={openHotels} />
  );
  return (
    <Screen>
      <TabHeader title="Bookings" action={newButton}>
        <Row>
          <Column shouldGrow>
            <SearchField placeholder="Reference or guest name" value={text} onChange={setText} />
          </Column>
          <IconButton
            icon="tune-variant"
            label="Filters"
            variant={hasDateFilter(filter) || filter.agencyId ? 'headerActive' : 'header'}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        </Row>
      </TabHeader>
      <PagedList
        ref={listRef}
        testID="booking-list"
        query={query}
        header={!hasNoBookings && <BookingFilterBar filter={filter} onChange={updateFilter} />}
        emptyState={
          isFiltered ? <NoMatches onClear={resetFilter} /> : <NoBookings onCreate={openHotels} />
        }
        renderItem={(booking) => (
          <BookingCard
            booking={booking}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        )}
      />
      {isFilterSheetOpen && (
        <BookingFilterSheet
          filter={filter}
          onApply={applyFilter}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
