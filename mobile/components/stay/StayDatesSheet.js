import { addDaysToDate } from '@wakala/domain/dates';
import { MAX_NIGHTS } from '@wakala/domain/limits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import useCurrentUser from '../../hooks/useCurrentUser';
import StayDates from '../booking/StayDates';
import Button from '../Button';
import Divider from '../Divider';
import BottomSheet from '../sheets/BottomSheet';
import Text from '../Text';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';
import { describeCalendarDay, selectStayDate } from './stayCalendar';

const CALENDAR_THEME = { weekVerticalMargin: 2 };
const MAX_DAYS_IN_MONTH = 31;

function describeMonth(dateInMonth, range, rules) {
  const firstDate = `${dateInMonth.slice(0, 7)}-01`;
  const dates = Array.from({ length: MAX_DAYS_IN_MONTH }, (_, index) =>
    addDaysToDate(firstDate, index),
  );
  return Object.fromEntries(dates.map((date) => [date, describeCalendarDay(date, range, rules)]));
}

export default function StayDatesSheet({ initialRange, stopSales, onSelect, onClose }) {
  const { businessDate } = useCurrentUser();
  const initialDate = initialRange.checkIn > businessDate ? initialRange.checkIn : businessDate;
  const [range, setRange] = useState(initialRange);
  const [visibleDate, setVisibleDate] = useState(initialDate);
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
      <Calendar
        initialDate={initialDate}
        markedDates={describeMonth(visibleDate, range, rules)}
        dayComponent={CalendarDay}
        customHeader={CalendarHeader}
        hideExtraDays
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={({ dateString }) => setRange(selectStayDate(range, dateString, rules))}
        onMonthChange={({ dateString }) => setVisibleDate(dateString)}
      />
      <Text variant="caption" color="textMuted">
        {stopSales.length > 0 && 'Crossed-out nights are closed for this room type. '}A stay can be
        up to {MAX_NIGHTS} nights.
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The height of six weeks, so that the month buttons do not move from one month to the next.
  calendar: { minHeight: 364, paddingLeft: 0, paddingRight: 0 },
});
