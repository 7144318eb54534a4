import { formatDateRange } from '@wakala/domain/dates';
import { shallowEqual } from 'react-redux';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import OptionRow from '../../components/OptionRow';
import Text from '../../components/Text';
import useCurrentUser from '../../hooks/useCurrentUser';
import { formatNightCount, omitPastNights } from './nightRanges';

export default function ClosedNightsCard({ stopSales, selectedRange, onSelect }) {
  const { businessDate } = useCurrentUser();
  const rows = stopSales.map((stopSale) => {
    const range = omitPastNights(stopSale, businessDate);
    return (
      <OptionRow
        key={stopSale.id}
        isCompact
        title={formatDateRange(range.startDate, range.endDate)}
        trailing={<Text color="textMuted">{formatNightCount(range)}</Text>}
        isSelected={shallowEqual(range, selectedRange)}
        onPress={() => onSelect(range)}
      />
    );
  });

  return (
    <Card gap="xs">
      <CardTitle icon="calendar-remove-outline" title="Closed nights" />
      <Text color="textMuted">
        {rows.length > 0 ? 'Select closed nights to reopen them.' : 'Every night is open.'} Closing
        a night stops new bookings; confirmed ones stay.
      </Text>
      {rows}
    </Card>
  );
}
