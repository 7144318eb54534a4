import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacing } from '../constants/theme';
import Chip from './Chip';

/** A single choice among `{ value, label }` options. It scrolls edge to edge, unless `canWrap`. */
export default function ChipGroup({ label, options, value, onChange, canWrap }) {
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [centersByValue, setCentersByValue] = useState({});

  const selectedCenter = centersByValue[value] ?? 0;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedCenter - windowWidth / 2, 0) });
  }, [selectedCenter, windowWidth]);

  function recordCenter(optionValue, { x, width }) {
    setCentersByValue((centers) => ({ ...centers, [optionValue]: x + width / 2 }));
  }

  const chips = options.map((option) => (
    <Chip
      key={option.value}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={({ nativeEvent }) => recordCenter(option.value, nativeEvent.layout)}
    />
  ));

  if (canWrap) {
    return (
      <View role="radiogroup" aria-label={label} style={styles.wrapping}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
