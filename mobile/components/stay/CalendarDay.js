import { formatDate } from '@wakala/domain/dates';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../constants/theme';
import Text from '../Text';
import Touchable from '../Touchable';

function getTextColor({ isCheckIn, isCheckOut, isInRange, isToday, isSelectable }) {
  if (isCheckIn || isCheckOut) return 'onBrand';
  if (!isSelectable) return 'textDisabled';
  return isInRange || isToday ? 'brand' : 'text';
}

/** The `dayComponent` of the stay calendar. `marking` comes from describeCalendarDay. */
export default function CalendarDay({ date, marking = {}, onPress }) {
  const { isCheckIn, isCheckOut, isInRange, isToday, isClosed, isSelectable } = marking;
  const isSelected = isCheckIn || isInRange;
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
        <View style={[styles.band, isCheckIn && styles.bandStart, isCheckOut && styles.bandEnd]} />
      )}
      <View style={[styles.disc, (isCheckIn || isCheckOut) && styles.selectedDisc]}>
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
