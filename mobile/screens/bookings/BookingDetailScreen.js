import BookingConfirmedSheet from '../../components/booking/BookingConfirmedSheet';
import PriceLines from '../../components/booking/PriceLines';
import StayDates from '../../components/booking/StayDates';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import QueryView from '../../components/states/QueryView';
import TotalRow from '../../components/TotalRow';
import { useGetBookingQuery } from '../../services/api/bookingsApi';
import { convertBookingToQuote } from '../../utils/bookingConversions';
import { getUsableData } from '../../utils/queryData';

export default function BookingDetailScreen({ navigation, route }) {
  const { bookingId, isJustConfirmed } = route.params;
  const query = useGetBookingQuery(bookingId);
  const { reference = 'Booking', agencyName } = getUsableData(query) ?? {};
  return (
    <Screen>
      <Header title={reference} subtitle={agencyName} />
      <QueryView query={query} subject="this booking">
        {(booking) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <OfflineBanner query={query} />
              <Card>
                <StayDates checkIn={booking.checkIn} checkOut={booking.checkOut} />
              </Card>
              <Card>
                <CardTitle icon="receipt-text-outline" title="Price" />
                <PriceLines quote={convertBookingToQuote(booking)} />
                <TotalRow label="Grand total" amount={booking.grandTotal} variant="heading" />
              </Card>
            </ScrollContent>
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
