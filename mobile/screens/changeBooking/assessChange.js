import { calculateTotalDifference } from '@wakala/domain/bookingChange';
import { listBookingChanges } from '@wakala/domain/bookingChangeText';
import { isPositiveAmount } from '@wakala/domain/money';
import { calculateFunding } from '@wakala/domain/wallet';

function findErrorCode(agency, difference) {
  if (!isPositiveAmount(difference)) return null;
  if (agency.status === 'suspended') return 'AGENCY_SUSPENDED';
  return calculateFunding(agency, difference).isSufficient ? null : 'INSUFFICIENT_BALANCE';
}

/** `errorCode` is the code with which the server would refuse to debit `difference`, or null. */
export default function assessChange({ booking, stay, isOutcomeUnknown }, quote, agency) {
  const difference = calculateTotalDifference(booking, quote);
  // The unanswered attempt may itself have emptied the wallet, so nothing can block a retry.
  const errorCode = isOutcomeUnknown ? null : findErrorCode(agency, difference);
  const hasChanges = isOutcomeUnknown || listBookingChanges(booking, stay, quote).length > 0;
  return { difference, errorCode, hasChanges, canSubmit: hasChanges && errorCode === null };
}
