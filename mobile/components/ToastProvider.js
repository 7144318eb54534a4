import { useCallback, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext } from '../hooks/useToast';
import { describeFailure } from '../utils/failures';
import ToastHost, { ToastHostContext } from './ToastHost';

const VISIBILITY_MS = { success: 3000, warning: 8000, error: 8000 };

/** Holds the current toast, and the stack of ToastHosts that can show it. */
export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [hostIds, setHostIds] = useState([]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const timer = setTimeout(() => setToast(null), VISIBILITY_MS[toast.type]);
    return () => clearTimeout(timer);
  }, [toast]);

  const registerHost = useCallback((hostId) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  const actions = useMemo(
    () => ({
      showSuccess: (title, message) => setToast({ type: 'success', title, message }),
      showWarning: (title, message) => setToast({ type: 'warning', title, message }),
      showFailure: (failure, onRetry) =>
        setToast({ type: 'error', ...describeFailure(failure), onRetry }),
      hideToast: () => setToast(null),
      hideRetryToast: () =>
        setToast((currentToast) => (currentToast?.onRetry ? null : currentToast)),
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      <ToastHostContext value={{ toast, topHostId: hostIds.at(-1), registerHost }}>
        {children}
        <ToastHost />
      </ToastHostContext>
    </ToastContext>
  );
}
