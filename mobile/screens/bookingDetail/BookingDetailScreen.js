import { useState } from 'react';
import BookingConfirmedSheet from '../../components/booking/BookingConfirmedSheet';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import QueryView from '../../components/states/QueryView';
import { useGetBookingQuery } from '../../services/api/bookingsApi';
import { getUsableData } from '../../utils/queryData';
import BookingFooter from './BookingFooter';
import BookingSections from './BookingSections';
import MoreActionsSheet from './MoreActionsSheet';

export default function BookingDetailScreen({ navigation, route }) {
  const { bookingId, isJustConfirmed } = route.params;
  const [isActionsSheetOpen, setIsActionsSheetOpen] = useState(false);
  const query = useGetBookingQuery(bookingId);
  const loadedBooking = getUsableData(query);

  const moreButton = loadedBooking && (
    <IconButton
      icon="dots-horizontal"
      label="More actions"
      variant="header"
      onPress={() => setIsActionsSheetOpen(true)}
    />
  );
  return (
    <Screen>
      <Header
        title={loadedBooking?.reference ?? 'Booking'}
        subtitle={loadedBooking?.agencyName}
        action={moreButton}
      />
      <QueryView query={query} subject="this booking">
        {(booking) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <OfflineBanner query={query} />
              <BookingSections booking={booking} />
            </ScrollContent>
            <BookingFooter booking={booking} />
            {isActionsSheetOpen && (
              <MoreActionsSheet booking={booking} onClose={() => setIsActionsSheetOpen(false)} />
            )}
            {isJustConfirmed && (
              <BookingConfirmedSheet
                booking={booking}
                onClose={() => navigation.setParams({ isJustConfirmed: false })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
