import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { typography } from '../../constants/theme';
import ChartBars, { PLOT_HEIGHT } from './ChartBars';
import { calculateCountTicks, describeDay, listDateLabels, summarizeChart } from './chartData';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Axis labels keep their size, because they are aligned with the bars and the grid lines. */
const AXIS_TEXT_PROPS = { variant: 'caption', color: 'textMuted', allowFontScaling: false };

/** A screen reader speaks a summary, and adjusts the selected day as it does a slider. */
export default function DailyBookingsChart({ dailyBookings }) {
  const lastIndex = dailyBookings.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectionText = describeDay(dailyBookings, selectedIndex);
  const ticks = calculateCountTicks(dailyBookings);
  const dateLabels = listDateLabels(dailyBookings);
  const hasLabelForEachBar = dateLabels.length === dailyBookings.length;

  function selectDay(requestedIndex) {
    const index = Math.min(Math.max(requestedIndex, 0), lastIndex);
    if (index !== selectedIndex) Haptics.selectionAsync();
    setSelectedIndex(index);
  }

  return (
    <Column
      gap="lg"
      accessible
      accessibilityRole="adjustable"
      aria-label={summarizeChart(dailyBookings)}
      aria-valuetext={selectionText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
    >
      <Row canWrap justify="space-between">
        <Text variant="label">Daily bookings</Text>
        <Text variant="caption" weight="semibold" color="brandDark">
          {selectionText}
        </Text>
      </Row>
      <Row align="flex-start">
        <Column align="flex-end" style={styles.countAxis}>
          {ticks.map((tick) => (
            <Text key={tick} {...AXIS_TEXT_PROPS}>
              {tick.toLocaleString('en-US')}
            </Text>
          ))}
        </Column>
        <Column gap="sm" shouldGrow>
          <ChartBars
            counts={dailyBookings.map((day) => day.bookingCount)}
            ticks={ticks}
            selectedIndex={selectedIndex}
            onSelect={selectDay}
          />
          <Row gap="none" justify="space-between">
            {dateLabels.map((label) => (
              <Text
                key={label}
                align="center"
                style={hasLabelForEachBar && styles.barLabel}
                {...AXIS_TEXT_PROPS}
              >
                {label}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}

const { lineHeight } = typography.caption;
const styles = StyleSheet.create({
  countAxis: {
    height: PLOT_HEIGHT + lineHeight,
    marginTop: -lineHeight / 2,
    justifyContent: 'space-between',
  },
  barLabel: { flex: 1 },
});
