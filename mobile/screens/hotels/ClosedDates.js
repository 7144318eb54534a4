import { formatDateRange } from '@wakala/domain/dates';
import { formatCount } from '@wakala/domain/text';
import Text from '../../components/Text';
import useCurrentUser from '../../hooks/useCurrentUser';
import { omitPastNights } from './nightRanges';

const MAX_LISTED_RANGES = 2;

/** Lists the earliest stop-sales, one on each line, and counts the others. */
export default function ClosedDates({ stopSales }) {
  const { businessDate } = useCurrentUser();
  const lines = stopSales
    .slice(0, MAX_LISTED_RANGES)
    .map((stopSale) => omitPastNights(stopSale, businessDate))
    .map(({ startDate, endDate }) => `Closed ${formatDateRange(startDate, endDate, businessDate)}`);
  const unlistedCount = stopSales.length - lines.length;
  if (unlistedCount > 0) lines.push(`and ${formatCount(unlistedCount, 'later period')}`);

  return lines.map((line) => (
    <Text key={line} variant="caption" color="warning">
      {line}
    </Text>
  ));
}
