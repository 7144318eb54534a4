import { cancelBookingSchema, totalSchema } from '@wakala/domain/schemas/bookings';
import * as Haptics from 'expo-haptics';
import { Keyboard } from 'react-native';
import usePermission from '../../hooks/usePermission';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import { useCancelBookingMutation } from '../../services/api/cancellationsApi';
import { addRefundRules } from '../refunds/refundForm';

const reasonSchema = cancelBookingSchema.pick({ reason: true });
const reasonAndRefundSchema = reasonSchema.extend({ refundAmount: totalSchema });

/**
 * Returns the `form` and `submission` that cancel a booking at `estimate`. `refundLimits` is null
 * unless the user has to enter the refund.
 */
export default function useCancelForm({ bookingId, estimate, onEstimateChanged }) {
  const [cancelBooking] = useCancelBookingMutation();
  const shouldEnterRefund = usePermission('manageRefunds') && estimate.refundEstimate === null;
  const refundLimits = shouldEnterRefund
    ? { grandTotal: estimate.grandTotal, currentRefundAmount: null }
    : null;
  const schema = refundLimits ? addRefundRules(reasonAndRefundSchema, refundLimits) : reasonSchema;
  const form = useSchemaForm(schema, { reason: '', refundAmount: '' });

  function sendCancellation(values, idempotencyKey) {
    Keyboard.dismiss();
    const { version, refundEstimate: expectedRefundAmount } = estimate;
    return cancelBooking({
      ...values,
      bookingId,
      version,
      expectedRefundAmount,
      idempotencyKey,
    }).unwrap();
  }

  const submission = useSubmission({
    form,
    sendRequest: sendCancellation,
    onSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    failureHandlers: { REFUND_CHANGED: (failure) => onEstimateChanged(failure.estimate) },
  });
  return { form, submission, refundLimits };
}
