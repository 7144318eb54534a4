import { useEffect } from 'react';
import { Modal, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, radius, spacing } from '../../constants/theme';
import Column from '../Column';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import ToastHost from '../ToastHost';

const DISMISS_DISTANCE = 96;

/** The modal behind BottomSheet. The backdrop, the close button, a drag and Android's back all call `onDismiss`. */
export default function SheetFrame({ title, isFullHeight, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: durations.entrance }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onDismiss();
      offsetY.set(withTiming(0, { duration: durations.entrance }));
    });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <GestureHandlerRootView>
        <Animated.View style={[styles.backdrop, backdropStyle]}>
          <Pressable accessible={false} onPress={onDismiss} style={styles.fullHeight} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { marginTop: insets.top + spacing.sm }]}
        >
          <Animated.View
            onAccessibilityEscape={onDismiss}
            style={[
              styles.panel,
              { paddingBottom: insets.bottom + spacing.md },
              isFullHeight && styles.fullHeight,
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {Boolean(title) && (
                  <Row>
                    <Column shouldGrow>
                      <Text variant="heading" role="heading">
                        {title}
                      </Text>
                    </Column>
                    <IconButton icon="close" label="Close" variant="muted" onPress={onDismiss} />
                  </Row>
                )}
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
});
