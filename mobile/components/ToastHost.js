import { createContext, useContext, useEffect, useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radius, shadows, spacing } from '../constants/theme';
import useToast from '../hooks/useToast';
import Button from './Button';
import Column from './Column';
import IconCircle from './IconCircle';
import Text from './Text';

/** A toast covers the header's buttons, so a tap dismisses it. */
function renderToast({ isVisible, text1, text2, hide, props: { onRetry } }, appearance) {
  if (!isVisible) return null;
  return (
    <Pressable accessible={false} role="alert" onPress={() => hide()} style={styles.toast}>
      <IconCircle {...appearance} />
      <Column shouldGrow>
        <Text variant="label">{text1}</Text>
        {Boolean(text2) && (
          <Text variant="caption" color="textMuted">
            {text2}
          </Text>
        )}
      </Column>
      {onRetry && <Button variant="text" label="Retry" isOnlineOnly onPress={onRetry} />}
    </Pressable>
  );
}

const TOAST_CONFIG = {
  success: (toast) => renderToast(toast, { icon: 'check', tone: 'brand' }),
  warning: (toast) => renderToast(toast, { icon: 'alert-outline', tone: 'warning' }),
  error: (toast) => renderToast(toast, { icon: 'alert-circle-outline', tone: 'danger' }),
};

export const ToastHostContext = createContext(null);

/** Shows the current toast if this host mounted last. A sheet has its own, as it covers the root's. */
export default function ToastHost() {
  const { toast, topHostId, registerHost } = useContext(ToastHostContext);
  const { hideToast } = useToast();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const shownToast = hostId === topHostId ? toast : null;

  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  useEffect(() => {
    if (!shownToast) return;
    const { type, title, message, onRetry } = shownToast;
    Toast.show({ type, text1: title, text2: message, props: { onRetry } });
  }, [shownToast]);

  if (!shownToast) return null;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      autoHide={false}
      onHide={hideToast}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
