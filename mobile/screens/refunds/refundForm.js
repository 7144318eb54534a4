import { findRefundErrors } from '@wakala/domain/cancellation';
import { ZERO_AMOUNT, subtractAmounts } from '@wakala/domain/money';
import { totalSchema } from '@wakala/domain/schemas/bookings';
import { addFieldRules } from '../../utils/fieldRules';

// `limits` is `{ grandTotal, currentRefundAmount }`, where currentRefundAmount is null until set.

/** Extends a form schema that has `refundAmount` with the rules that depend on the booking. */
export function addRefundRules(schema, limits) {
  return addFieldRules(schema, (values) => findRefundErrors(values, limits));
}

/** Returns the `penalty` and `creditAmount` that a typed refund leads to, or null if it is invalid. */
export function previewRefund(refundText, limits) {
  const { success, data: refundAmount } = totalSchema.safeParse(refundText);
  if (!success || findRefundErrors({ refundAmount }, limits).refundAmount) return null;
  return {
    penalty: subtractAmounts(limits.grandTotal, refundAmount),
    creditAmount: subtractAmounts(refundAmount, limits.currentRefundAmount ?? ZERO_AMOUNT),
  };
}
