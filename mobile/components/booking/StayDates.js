import { formatDate } from '@wakala/domain/dates';
import { countNights } from '@wakala/domain/stay';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

function DateColumn({ label, date, pattern, align }) {
  return (
    <Column style={styles.date}>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
      <Text variant="subtitle" color={date ? 'text' : 'textMuted'} align={align}>
        {date ? formatDate(date, pattern) : 'Select'}
      </Text>
    </Column>
  );
}

/** Check-in and check-out, with the nights in a circle between them. Either date may be unset. */
export default function StayDates({ checkIn, checkOut, pattern }) {
  const nights = checkIn && checkOut ? countNights({ checkIn, checkOut }) : null;
  return (
    <Row gap="xs">
      <DateColumn label="Check-in" date={checkIn} pattern={pattern} align="left" />
      <View style={styles.line} />
      <View style={styles.circle}>
        {nights === null ? (
          <Icon name="weather-night" color="brand" />
        ) : (
          <>
            <Text variant="subtitle" weight="bold" color="brand">
              {nights}
            </Text>
            <Text variant="caption" color="brand" style={styles.unit}>
              {nights === 1 ? 'night' : 'nights'}
            </Text>
          </>
        )}
      </View>
      <View style={styles.line} />
      <DateColumn label="Check-out" date={checkOut} pattern={pattern} align="right" />
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
  circle: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
  unit: { marginTop: -spacing.xs },
});
