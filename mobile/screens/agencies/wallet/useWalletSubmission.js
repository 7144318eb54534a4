import { WALLET_TRANSACTION_LABELS } from '@wakala/domain/labels';
import { formatMoney } from '@wakala/domain/money';
import * as Haptics from 'expo-haptics';
import useSubmission from '../../../hooks/useSubmission';
import useToast from '../../../hooks/useToast';
import {
  useGetWalletSummaryQuery,
  usePostWalletTransactionMutation,
} from '../../../services/api/walletsApi';
import { isRefusal } from '../../../utils/failures';

/** Loads an agency's wallet summary, and posts the top-up or adjustment that `form` holds. */
export default function useWalletSubmission({ agencyId, form, onPosted }) {
  const toast = useToast();
  const [postTransaction, postResult] = usePostWalletTransactionMutation();
  // After an attempt with a lost response, a refetched balance could already include the amount,
  // and the balance preview would count it twice.
  const summaryQuery = useGetWalletSummaryQuery(agencyId, {
    refetchOnFocus: postResult.isUninitialized,
    refetchOnReconnect: postResult.isUninitialized,
  });

  function reportSuccess({ type, balanceAfter }) {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onPosted();
    toast.showSuccess(
      `${WALLET_TRANSACTION_LABELS[type]} posted`,
      `New balance: ${formatMoney(balanceAfter)}`,
    );
  }

  const submission = useSubmission({
    form,
    sendRequest: (values, idempotencyKey) =>
      postTransaction({ ...values, agencyId, idempotencyKey }).unwrap(),
    onSuccess: reportSuccess,
  });

  return {
    submission,
    summaryQuery,
    canSubmit: summaryQuery.isSuccess && !summaryQuery.isFetching,
    isOutcomeUnknown: postResult.isError && !isRefusal(postResult.error),
  };
}
