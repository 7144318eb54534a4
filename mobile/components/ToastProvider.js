import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { ToastContext } from '../hooks/useToast';
import { describeFailure } from '../utils/failures';
import ToastHost from './ToastHost';

const VISIBILITY_MS = { success: 3000, warning: 8000, error: 8000 };

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  // An effect runs after a closing sheet has unmounted, so the toast does not disappear with it.
  useEffect(() => {
    if (!toast) return undefined;
    const { type, title, message, onRetry } = toast;
    Toast.show({
      type,
      text1: title,
      text2: message,
      props: { onRetry },
      visibilityTime: VISIBILITY_MS[type],
    });
    AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
    return () => Toast.hide();
  }, [toast]);

  const actions = useMemo(
    () => ({
      showSuccess: (title, message) => setToast({ type: 'success', title, message }),
      showWarning: (title, message) => setToast({ type: 'warning', title, message }),
      showFailure: (failure, onRetry) =>
        setToast({ type: 'error', ...describeFailure(failure), onRetry }),
      hideToast: () => setToast(null),
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      {children}
      <ToastHost />
    </ToastContext>
  );
}
