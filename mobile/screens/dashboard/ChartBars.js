import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';

export const PLOT_HEIGHT = 96;
const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 24;
const MAX_BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 2;
/** A drag selects bars if it first moves this far horizontally. Otherwise the screen scrolls. */
const DRAG_THRESHOLDS = [-spacing.sm, spacing.sm];

/**
 * Draws a bar for each of `counts` over a grid line for each of `ticks`, highest first. A tap or a
 * horizontal drag calls `onSelect(index)`, where `index` is out of range beyond the plot's edges.
 */
export default function ChartBars({ counts, ticks, selectedIndex, onSelect }) {
  const [plotWidth, setPlotWidth] = useState(0);
  const columnWidth = plotWidth / counts.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const getBarCenter = (index) => (index + 0.5) * columnWidth;
  const scaleCount = (count) => (count / ticks[0]) * PLOT_HEIGHT;

  function getBarBounds(index, count) {
    const height = Math.max(scaleCount(count), MIN_BAR_HEIGHT);
    return {
      x: getBarCenter(index) - barWidth / 2,
      y: PLOT_HEIGHT - height,
      width: barWidth,
      height,
      rx: Math.min(barWidth / 2, height / 2, MAX_BAR_RADIUS),
    };
  }

  function getBarColor(index) {
    if (index === selectedIndex) return colors.brandDark;
    return counts[index] > 0 ? colors.accent : colors.inputBorder;
  }

  const selectTouchedBar = ({ x }) => onSelect(Math.floor(x / columnWidth));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('chart-drag')
      .runOnJS(true)
      .activeOffsetX(DRAG_THRESHOLDS)
      .failOffsetY(DRAG_THRESHOLDS)
      .onUpdate(selectTouchedBar),
    Gesture.Tap()
      .withTestId('chart-tap')
      .runOnJS(true)
      .maxDistance(spacing.sm)
      .onEnd(selectTouchedBar),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="chart-plot"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        <Svg width={plotWidth} height={PLOT_HEIGHT}>
          {ticks.map((tick) => (
            <Rect
              key={tick}
              y={PLOT_HEIGHT - Math.max(scaleCount(tick), 1)}
              width={plotWidth}
              height={1}
              fill={colors.divider}
            />
          ))}
          <Line
            x1={getBarCenter(selectedIndex)}
            x2={getBarCenter(selectedIndex)}
            y2={PLOT_HEIGHT}
            stroke={colors.textDisabled}
            strokeDasharray="2 3"
          />
          {counts.map((count, index) => (
            <Rect key={index} {...getBarBounds(index, count)} fill={getBarColor(index)} />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT, overflow: 'hidden' } });
