import { formatDate } from '@wakala/domain/dates';
import { getLatestCheckIn } from '@wakala/domain/stay';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import useCurrentUser from '../../hooks/useCurrentUser';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The `customHeader` of a RangeCalendar. The library passes `month` as an XDate. */
export default function CalendarHeader({ month, addMonth }) {
  const { businessDate } = useCurrentUser();
  const yearMonth = month.toString('yyyy-MM');
  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="brand"
          isDisabled={yearMonth <= businessDate.slice(0, 7)}
          onPress={() => addMonth(-1)}
        />
        <Text variant="subtitle" role="heading" aria-live="polite">
          {formatDate(`${yearMonth}-01`, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="brand"
          isDisabled={yearMonth > getLatestCheckIn(businessDate).slice(0, 7)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none">
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ weekday: { flex: 1, paddingVertical: spacing.sm } });
