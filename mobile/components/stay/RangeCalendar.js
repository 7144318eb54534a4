import { addDaysToDate } from '@wakala/domain/dates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';

const CALENDAR_THEME = { weekVerticalMargin: 2 };
const MAX_DAYS_IN_MONTH = 31;

/** A month calendar. `describeDay(date)` returns the `marking` of a CalendarDay. */
export default function RangeCalendar({ initialDate, describeDay, onSelectDate }) {
  const [visibleDate, setVisibleDate] = useState(initialDate);
  const firstDate = `${visibleDate.slice(0, 7)}-01`;
  const dates = Array.from({ length: MAX_DAYS_IN_MONTH }, (_, index) =>
    addDaysToDate(firstDate, index),
  );
  return (
    <Calendar
      initialDate={initialDate}
      markedDates={Object.fromEntries(dates.map((date) => [date, describeDay(date)]))}
      dayComponent={CalendarDay}
      customHeader={CalendarHeader}
      hideExtraDays
      theme={CALENDAR_THEME}
      style={styles.calendar}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
      onMonthChange={({ dateString }) => setVisibleDate(dateString)}
    />
  );
}

const styles = StyleSheet.create({
  // The height of six weeks, so that the month buttons do not move from one month to the next.
  calendar: { minHeight: 364, paddingLeft: 0, paddingRight: 0 },
});
