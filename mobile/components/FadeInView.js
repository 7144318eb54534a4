import Animated, { FadeInDown } from 'react-native-reanimated';

const DURATION_MS = 160;
const STAGGER_MS = 30;
const MAX_STAGGER_INDEX = 3;

/** Fades in on mount, staggered by `index`. Reanimated skips it when the system reduces motion. */
export default function FadeInView({ index = 0, ...props }) {
  const delay = Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS;
  return <Animated.View entering={FadeInDown.duration(DURATION_MS).delay(delay)} {...props} />;
}
