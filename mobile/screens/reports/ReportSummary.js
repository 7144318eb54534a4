import { formatCount } from '@wakala/domain/text';
import FooterStrip from '../../components/booking/FooterStrip';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import TotalRow from '../../components/TotalRow';
import useIsOnline from '../../hooks/useIsOnline';

/** What the report would hold, or else why that is not known. */
export default function ReportSummary({ query }) {
  const isOnline = useIsOnline();
  const summary = query.currentData;

  if (summary?.bookingCount > 0) {
    return (
      <TotalRow
        label={formatCount(summary.bookingCount, 'booking')}
        detail="Net charged"
        amount={summary.chargedAmount}
      />
    );
  }
  if (summary) {
    return (
      <FooterStrip
        tone="info"
        icon="file-search-outline"
        title="No bookings match"
        message="Choose other dates or filters."
      />
    );
  }
  if (query.isUninitialized) {
    return (
      <FooterStrip
        tone="danger"
        icon="calendar-alert-outline"
        title="Correct the dates to export"
      />
    );
  }
  if (!isOnline) {
    return (
      <FooterStrip
        tone="neutral"
        icon="cloud-off-outline"
        message="Exporting needs a connection."
      />
    );
  }
  if (query.isError) {
    return (
      <Row>
        <Column shouldGrow>
          <FooterStrip
            tone="warning"
            icon="cloud-alert-outline"
            title="Could not count the bookings"
          />
        </Column>
        <Button variant="text" label="Try again" onPress={query.refetch} />
      </Row>
    );
  }
  return <FooterStrip tone="neutral" icon="timer-sand" message="Counting bookings…" />;
}
