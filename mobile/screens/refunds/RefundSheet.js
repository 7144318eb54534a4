import { formatMoney, isPositiveAmount } from '@wakala/domain/money';
import { refundBookingSchema } from '@wakala/domain/schemas/bookings';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import AmountRow from '../../components/AmountRow';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useGetBookingQuery } from '../../services/api/bookingsApi';
import { useSetRefundMutation } from '../../services/api/cancellationsApi';
import RefundAmountField from './RefundAmountField';
import { addRefundRules, previewRefund } from './refundForm';

function getSubmitLabel(preview) {
  if (!preview) return 'Save refund';
  return isPositiveAmount(preview.creditAmount)
    ? `Credit ${formatMoney(preview.creditAmount)}`
    : 'Settle with no refund';
}

/** Lets staff enter the awaited refund of a cancelled booking, or raise a settled one. */
export default function RefundSheet({ booking, title, onClose }) {
  const toast = useToast();
  // This refetches the booking, because the credit depends on its current refund.
  const { isFetching } = useGetBookingQuery(booking.id);
  const [setRefund, mutation] = useSetRefundMutation();
  const currentRefundAmount = booking.cancellation.refundAmount;
  const isRaise = currentRefundAmount !== null;
  const limits = { grandTotal: booking.grandTotal, currentRefundAmount };
  const form = useSchemaForm(addRefundRules(refundBookingSchema, limits), {
    refundAmount: '',
    note: '',
  });
  const preview = previewRefund(useWatch({ control: form.control, name: 'refundAmount' }), limits);

  function finishRefund({ refundAmount }) {
    onClose();
    toast.showSuccess('Refund saved', `This booking’s refund is now ${formatMoney(refundAmount)}.`);
  }

  const submission = useSubmission({
    form,
    sendRequest: (values, idempotencyKey) =>
      setRefund({ ...values, bookingId: booking.id, idempotencyKey }).unwrap(),
    onSuccess: finishRefund,
  });

  // After a lost response, the refetched booking shows whether the request was applied.
  const isAppliedDespiteError =
    mutation.isError && mutation.originalArgs.refundAmount === currentRefundAmount;
  const finishAppliedRefund = useEffectEvent(() => finishRefund(booking));
  useEffect(() => {
    if (isAppliedDespiteError) finishAppliedRefund();
  }, [isAppliedDespiteError]);

  return (
    <FormSheet
      title={title}
      form={form}
      submission={submission}
      submitLabel={getSubmitLabel(preview)}
      isSubmitDisabled={isFetching}
      onClose={onClose}
    >
      <AmountRow label="Booking total" detail={booking.agencyName} amount={booking.grandTotal} />
      {isRaise && <AmountRow label="Already refunded" amount={currentRefundAmount} />}
      <RefundAmountField
        form={form}
        limits={limits}
        label={isRaise ? 'New total refund' : 'Refund amount'}
        nextField="note"
      />
      <TextField
        form={form}
        name="note"
        label={isRaise ? 'Note' : 'Note (optional)'}
        hint="The agency sees this note. A refund cannot be lowered later."
        multiline
      />
    </FormSheet>
  );
}
