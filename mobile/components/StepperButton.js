import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 120;
const ICON_COLORS = { minus: 'brand', plus: 'onBrand' };

/** Calls `onStep` with a haptic tick on a tap, and repeatedly while held. `icon` is "minus" or "plus". */
export default function StepperButton({ icon, label, isDisabled, onStep }) {
  const [isHeld, setIsHeld] = useState(false);
  // A button that becomes disabled while held may get no onPressOut.
  if (isHeld && isDisabled) setIsHeld(false);

  function performStep() {
    Haptics.selectionAsync();
    onStep();
  }

  function startRepeating() {
    performStep();
    setIsHeld(true);
  }

  const repeatStep = useEffectEvent(performStep);
  useEffect(() => {
    if (!isHeld) return undefined;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={performStep}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, !isDisabled && styles[icon]]}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'textDisabled' : ICON_COLORS[icon]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  minus: { borderWidth: 1, borderColor: colors.brand, backgroundColor: colors.surface },
  plus: { backgroundColor: colors.brand },
});
