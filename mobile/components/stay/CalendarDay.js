import { formatDate } from '@wakala/domain/dates';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, tones } from '../../constants/theme';
import Text from '../Text';
import Touchable from '../Touchable';

function getTextColor({ isRangeStart, isRangeEnd, isInRange, isToday, isSelectable, tone }) {
  if (isRangeStart || isRangeEnd) return 'onBrand';
  if (!isSelectable) return 'textDisabled';
  if (tone) return tones[tone].foreground;
  return isInRange || isToday ? 'brand' : 'text';
}

/** One day of a RangeCalendar. `marking.tone` is an optional key of the theme's tones. */
export default function CalendarDay({ date, marking = {}, onPress }) {
  const { isRangeStart, isRangeEnd, isInRange, isToday, isClosed, isSelectable, tone } = marking;
  const isSelected = isRangeStart || isInRange;
  const dateText = formatDate(date.dateString, 'EEEE d MMMM yyyy');
  return (
    <Touchable
      aria-label={isClosed ? `${dateText}, closed` : dateText}
      aria-selected={isSelected}
      isDisabled={!isSelectable}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {isInRange && (
        <View
          style={[styles.band, isRangeStart && styles.bandStart, isRangeEnd && styles.bandEnd]}
        />
      )}
      <View
        style={[
          styles.disc,
          tone && { backgroundColor: colors[tones[tone].background] },
          (isRangeStart || isRangeEnd) && styles.selectedDisc,
        ]}
      >
        <Text
          variant="subtitle"
          weight={isSelected || isToday ? 'bold' : 'regular'}
          color={getTextColor(marking)}
          maxFontSizeMultiplier={1.5}
          style={isClosed && styles.closed}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center' },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.brandTint,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selectedDisc: { backgroundColor: colors.brand },
  closed: { textDecorationLine: 'line-through' },
});
