import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `showSuccess(title, message)`, `showWarning(title, message)`,
 * `showFailure(failure, onRetry)` and `hideToast()`.
 */
export default function useToast() {
  return useContext(ToastContext);
}
