import { useNavigation } from '@react-navigation/native';
import { calculateTotalDifference } from '@wakala/domain/bookingChange';
import { describeSettlement } from '@wakala/domain/bookingChangeText';
import { getSelectedAddOns } from '@wakala/domain/pricing';
import * as Haptics from 'expo-haptics';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { useChangeBookingMutation } from '../../services/api/bookingChangesApi';
import { isRefusal } from '../../utils/failures';

function buildChangeRequest({ booking, stay, idempotencyKey }, quote) {
  return {
    ...stay,
    addOns: getSelectedAddOns(quote.addOns).map(({ addOnId, quantity }) => ({ addOnId, quantity })),
    bookingId: booking.id,
    version: booking.version,
    expectedGrandTotal: quote.grandTotal,
    idempotencyKey,
  };
}

/** Sends `draft` at the total of `quote`, and returns to Booking detail once it is saved. */
export default function useChangeSubmission(draft, quote, { onPriceChanged, onVersionConflict }) {
  const navigation = useNavigation();
  const toast = useToast();
  const [changeBooking] = useChangeBookingMutation();

  async function sendChange() {
    try {
      return await changeBooking(buildChangeRequest(draft, quote)).unwrap();
    } catch (failure) {
      draft.setIsOutcomeUnknown(!isRefusal(failure));
      throw failure;
    }
  }

  function showChangedBooking(changedBooking) {
    const difference = calculateTotalDifference(draft.booking, changedBooking);
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    navigation.popTo('BookingDetail', { bookingId: changedBooking.id });
    toast.showSuccess('Booking changed', describeSettlement(difference));
  }

  return useSubmission({
    sendRequest: sendChange,
    onSuccess: showChangedBooking,
    failureHandlers: {
      PRICE_CHANGED: (failure) => onPriceChanged(failure.quote),
      VERSION_CONFLICT: (failure) => onVersionConflict(failure.booking),
    },
  });
}
