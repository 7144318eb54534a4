import { formatDateRange } from '@wakala/domain/dates';
import { isolateText } from '@wakala/domain/text';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import CancellationCard from '../../components/booking/CancellationCard';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Footer from '../../components/Footer';
import IconCircle from '../../components/IconCircle';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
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
        <Column gap="xs" align="center" style={styles.summary}>
          <IconCircle icon="check-bold" size={72} />
          <Text variant="title" align="center" role="heading" style={styles.title}>
            {TITLE}
          </Text>
          <Text color="textMuted" align="center">
            {isolateText(booking.leadGuestName)} ·{' '}
            {formatDateRange(booking.checkIn, booking.checkOut)}
          </Text>
        </Column>
        <CancellationCard booking={booking} />
      </ScrollContent>
      <Footer>
        <Button label="Done" onPress={onDone} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
  title: { marginTop: spacing.sm },
});
