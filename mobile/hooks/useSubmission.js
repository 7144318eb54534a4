import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { isRefusal } from '../utils/failures';
import useToast from './useToast';

/** Shows the server's messages under their fields. Returns false if the form lacks any of them. */
function applyFieldErrors(form, fieldErrors) {
  const entries = Object.entries(fieldErrors);
  const matchingEntries = entries.filter(([name]) => form.getValues(name) !== undefined);
  for (const [name, message] of matchingEntries) form.setError(name, { message });
  return matchingEntries.length === entries.length;
}

/**
 * Runs a write once at a time, and reports its failure with a toast that offers a retry.
 *
 * - `sendRequest(values, idempotencyKey)` returns a promise. The key is kept until a success.
 * - `form` is optional. With it, `values` are its validated values; without, `submit`'s argument.
 * - `failureHandlers` maps error codes to functions that replace the toast.
 *
 * If the key was used by an attempt whose response was lost, `onSuccess` gets that response.
 */
export default function useSubmission({ form, sendRequest, onSuccess, failureHandlers = {} }) {
  const toast = useToast();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // Refs, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const idempotencyKeyRef = useRef(null);
  const hasRetryToastRef = useRef(false);
  const latestSubmitRef = useRef(null);

  function reportFailure(failure, argument) {
    if (failureHandlers[failure.code]) {
      failureHandlers[failure.code](failure, argument);
    } else if (failure.code === 'IDEMPOTENCY_KEY_REUSED') {
      idempotencyKeyRef.current = null;
      onSuccess?.(failure.originalResponse);
      toast.showFailure(failure);
    } else if (!isRefusal(failure)) {
      hasRetryToastRef.current = true;
      toast.showFailure(failure, () => latestSubmitRef.current?.(argument));
    } else if (!(form && failure.fieldErrors && applyFieldErrors(form, failure.fieldErrors))) {
      toast.showFailure(failure);
    }
  }

  async function sendValues(values) {
    idempotencyKeyRef.current ??= randomUUID();
    const response = await sendRequest(values, idempotencyKeyRef.current);
    idempotencyKeyRef.current = null;
    await onSuccess?.(response);
  }

  async function submitRequest(argument) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    hasRetryToastRef.current = false;
    toast.hideToast();
    setIsSubmitting(true);
    try {
      await (form ? form.handleSubmit(sendValues)() : sendValues(argument));
    } catch (error) {
      reportFailure(error.failure ?? error, argument);
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  // A retry sends what the screen shows at that moment, and is withdrawn when the screen closes.
  useEffect(() => {
    latestSubmitRef.current = submitRequest;
  });
  useEffect(
    () => () => {
      if (hasRetryToastRef.current) toast.hideRetryToast();
    },
    [toast],
  );

  return { submit: submitRequest, isSubmitting };
}
