import { MAX_PDF_REPORT_ROWS } from '@wakala/domain/limits';
import { formatCount } from '@wakala/domain/text';
import IconCircle from '../../components/IconCircle';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';

export default function FormatsCard() {
  return (
    <ListCard>
      <ListRow
        accessible
        leading={<IconCircle icon="table-large" />}
        title="CSV, for spreadsheets"
        subtitle="Any number of bookings"
      />
      <ListRow
        accessible
        leading={<IconCircle icon="file-document-outline" />}
        title="PDF, for printing"
        subtitle={`With totals, up to ${formatCount(MAX_PDF_REPORT_ROWS, 'booking')}`}
      />
    </ListCard>
  );
}
