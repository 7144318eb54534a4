import { formatDateRange } from '@wakala/domain/dates';
import { isolateText } from '@wakala/domain/text';
import { useEffect } from 'react';
import CancellationCard from '../../components/booking/CancellationCard';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import ScrollContent from '../../components/ScrollContent';
import StateMessage from '../../components/states/StateMessage';
import useAdapters from '../../hooks/useAdapters';

const TITLE = 'Booking cancelled';

export default function CancelResult({ booking, onDone }) {
  const { queueAnnouncement } = useAdapters();
  useEffect(() => {
    queueAnnouncement(TITLE);
  }, [queueAnnouncement]);

  return (
    <>
      <ScrollContent>
        <StateMessage
          icon="check-bold"
          title={TITLE}
          message={`${isolateText(booking.leadGuestName)} · ${formatDateRange(booking.checkIn, booking.checkOut)}`}
        />
        <CancellationCard booking={booking} />
      </ScrollContent>
      <Footer>
        <Button label="Done" onPress={onDone} />
      </Footer>
    </>
  );
}
