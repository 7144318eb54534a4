import CancellationCard from '../../components/booking/CancellationCard';
import PriceLines from '../../components/booking/PriceLines';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Notice from '../../components/Notice';
import TotalRow from '../../components/TotalRow';
import { convertBookingToQuote } from '../../utils/bookingConversions';
import GuestListCard from './GuestListCard';
import HistoryCard from './HistoryCard';
import StayCard from './StayCard';
import WalletCard from './WalletCard';

export default function BookingSections({ booking }) {
  return (
    <>
      {booking.status === 'pending' && (
        <Notice
          tone="warning"
          icon="clock-outline"
          title="Room and price are not held"
          message="Nothing has been charged. Unless it is confirmed by the check-in date, this booking is cancelled."
        />
      )}
      <StayCard booking={booking} />
      {booking.cancellation && <CancellationCard booking={booking} />}
      <Card>
        <CardTitle icon="receipt-text-outline" title="Price" />
        <PriceLines quote={convertBookingToQuote(booking)} />
        <TotalRow label="Grand total" amount={booking.grandTotal} variant="heading" />
      </Card>
      <GuestListCard guests={booking.guests} />
      {booking.walletTransactions.length > 0 && (
        <WalletCard
          transactions={booking.walletTransactions}
          chargedAmount={booking.chargedAmount}
        />
      )}
      <HistoryCard history={booking.history} reference={booking.reference} />
    </>
  );
}
