import { MAX_NIGHTS } from '@wakala/domain/limits';
import { useState } from 'react';
import useCurrentUser from '../../hooks/useCurrentUser';
import StayDates from '../booking/StayDates';
import Button from '../Button';
import Divider from '../Divider';
import BottomSheet from '../sheets/BottomSheet';
import Text from '../Text';
import RangeCalendar from './RangeCalendar';
import { describeCalendarDay, selectStayDate } from './stayCalendar';

export default function StayDatesSheet({ initialRange, stopSales, onSelect, onClose }) {
  const { businessDate } = useCurrentUser();
  const initialDate = initialRange.checkIn > businessDate ? initialRange.checkIn : businessDate;
  const [range, setRange] = useState(initialRange);
  const rules = { businessDate, stopSales };

  const footer = (
    <>
      <Divider />
      <StayDates {...range} pattern="EEE d MMM" />
      <Button label="Done" isDisabled={!range.checkOut} onPress={() => onSelect(range)} />
    </>
  );

  return (
    <BottomSheet title="Select dates" footer={footer} onClose={onClose}>
      <RangeCalendar
        initialDate={initialDate}
        describeDay={(date) => describeCalendarDay(date, range, rules)}
        onSelectDate={(date) => setRange(selectStayDate(range, date, rules))}
      />
      <Text variant="caption" color="textMuted">
        {stopSales.length > 0 && 'Crossed-out nights are closed for this room type. '}A stay can be
        up to {MAX_NIGHTS} nights.
      </Text>
    </BottomSheet>
  );
}
