import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius, spacing } from '../../constants/theme';
import Card from '../Card';
import Row from '../Row';

const PULSE_DURATION_MS = 800;

function Bar({ width, height }) {
  return <View style={[styles.bar, { width, height }]} />;
}

export default function Skeleton({ cardCount = 4 }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Animated.View style={[styles.stack, pulseStyle]}>
            <Row justify="space-between">
              <Bar width="34%" height={14} />
              <Bar width="26%" height={22} />
            </Row>
            <Bar width="58%" height={18} />
            <Row justify="space-between">
              <Bar width="43%" height={14} />
              <Bar width="28%" height={14} />
            </Row>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  bar: { borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
});
