import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, colors, radius } from '../constants/theme';
import StepperButton from './StepperButton';
import Text from './Text';

const VALUE_WIDTH = 32;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Calls `onStep(1)` or `onStep(-1)`. Apply the step to the latest value, so that no tap is dropped. */
export default function QuantityStepper({
  label,
  value,
  min = 0,
  max,
  isDisabled = false,
  onStep,
}) {
  const { fontScale } = useWindowDimensions();
  const canDecrement = !isDisabled && value > min;
  const canIncrement = !isDisabled && value < max;

  function performAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'increment' && canIncrement) onStep(1);
    if (actionName === 'decrement' && canDecrement) onStep(-1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuetext={String(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={performAccessibilityAction}
      style={styles.stepper}
    >
      <StepperButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={!canDecrement}
        onStep={() => onStep(-1)}
      />
      <Text
        variant="subtitle"
        weight="bold"
        align="center"
        style={{ width: VALUE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
      >
        {value}
      </Text>
      <StepperButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={!canIncrement}
        onStep={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
});
