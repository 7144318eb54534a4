import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import RangeCalendar from '../../components/stay/RangeCalendar';
import { spacing } from '../../constants/theme';
import useCurrentUser from '../../hooks/useCurrentUser';
import AvailabilityFooter from './AvailabilityFooter';
import ClosedNightsCard from './ClosedNightsCard';
import { containsDate, selectNight } from './nightRanges';

function createOption({ id, name, active }) {
  return { value: id, label: active ? name : `${name} (inactive)` };
}

export default function AvailabilityEditor({ query, roomTypes, initialRoomTypeId }) {
  const { businessDate } = useCurrentUser();
  const [roomTypeId, setRoomTypeId] = useState(initialRoomTypeId);
  const [range, setRange] = useState(null);
  const [calendarDate, setCalendarDate] = useState(businessDate);
  const roomType = roomTypes.find(({ id }) => id === roomTypeId);

  function describeDay(date) {
    const isSelectable = date >= businessDate;
    const isInRange = range !== null && containsDate(range, date);
    const isClosed =
      isSelectable && roomType.stopSales.some((stopSale) => containsDate(stopSale, date));
    return {
      isToday: date === businessDate,
      isRangeStart: date === range?.startDate,
      isRangeEnd: date === range?.endDate,
      isInRange,
      isClosed,
      isSelectable,
      tone: isClosed && !isInRange ? 'danger' : undefined,
    };
  }

  function selectClosedRange(closedRange) {
    setRange(closedRange);
    setCalendarDate(closedRange.startDate);
  }

  return (
    <>
      <ScrollContent onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <ChipGroup
          label="Room type"
          options={roomTypes.map(createOption)}
          value={roomTypeId}
          onChange={setRoomTypeId}
        />
        <Card style={styles.calendarCard}>
          <RangeCalendar
            initialDate={calendarDate}
            describeDay={describeDay}
            onSelectDate={(date) => setRange(selectNight(range, date))}
          />
        </Card>
        <ClosedNightsCard
          stopSales={roomType.stopSales}
          selectedRange={range}
          onSelect={selectClosedRange}
        />
      </ScrollContent>
      <AvailabilityFooter roomType={roomType} range={range} onClearRange={() => setRange(null)} />
    </>
  );
}

const styles = StyleSheet.create({ calendarCard: { padding: spacing.sm } });
