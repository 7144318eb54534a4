import { useNavigation } from '@react-navigation/native';
import { applyQuantities, getSelectedAddOns } from '@wakala/domain/pricing';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useStore } from 'react-redux';
import useSubmission from '../../hooks/useSubmission';
import useToast from '../../hooks/useToast';
import { agenciesApi } from '../../services/api/agenciesApi';
import {
  useConfirmBookingMutation,
  useSavePendingBookingMutation,
} from '../../services/api/bookingsApi';
import { draftRefused, draftRemoved, selectDraft } from '../../store/bookingDraftsSlice';
import { markDraftAsSent } from '../../store/bookingDraftThunks';

/** The server sends these only when the idempotency key is unused, so no attempt has succeeded. */
const UNUSED_KEY_STATUSES = [400, 402, 409];

/** Any 4xx settles a first attempt. After an unanswered attempt, only an unused key does. */
function isProofOfNoBooking({ status }, { isOutcomeUnknown }) {
  return isOutcomeUnknown ? UNUSED_KEY_STATUSES.includes(status) : status >= 400 && status < 500;
}

function buildBookingRequest({ stay, quote, quantities, idempotencyKey }) {
  const selectedAddOns = getSelectedAddOns(applyQuantities(quote, quantities).addOns);
  const addOns = selectedAddOns.map(({ addOnId, quantity }) => ({ addOnId, quantity }));
  return { ...stay, addOns, idempotencyKey };
}

function buildConfirmRequest(draft) {
  return {
    ...buildBookingRequest(draft),
    pendingBookingId: draft.pendingBookingId,
    expectedGrandTotal: applyQuantities(draft.quote, draft.quantities).grandTotal,
    expectedCancellationPolicy: draft.quote.cancellationPolicy,
  };
}

/**
 * Sends a draft with `submit("confirm")` or `submit("savePending")`. Both use the draft's one
 * idempotency key, so a draft yields at most one booking.
 */
export default function useDraftSubmission(draftId, { onPriceChanged }) {
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const toast = useToast();
  const [confirmBooking] = useConfirmBookingMutation();
  const [savePendingBooking] = useSavePendingBookingMutation();
  const [lastAction, setLastAction] = useState(null);

  async function sendDraft(action) {
    setLastAction(action);
    const draft = selectDraft(getState(), draftId);
    await dispatch(markDraftAsSent(draftId));
    const request =
      action === 'confirm'
        ? confirmBooking(buildConfirmRequest(draft))
        : savePendingBooking(buildBookingRequest(draft));
    try {
      return await request.unwrap();
    } catch (failure) {
      if (isProofOfNoBooking(failure, draft)) dispatch(draftRefused({ draftId }));
      throw failure;
    }
  }

  function replaceDraftWithDetail(params) {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [
        { ...tabsRoute, params: { screen: 'Bookings' } },
        { name: 'BookingDetail', params },
      ],
    });
    dispatch(draftRemoved({ draftId }));
  }

  function showSavedBooking(booking) {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    replaceDraftWithDetail({
      bookingId: booking.id,
      isJustConfirmed: booking.status === 'confirmed',
    });
    if (booking.status === 'pending')
      toast.showSuccess('Saved as pending', 'Nothing has been charged.');
  }

  function showEarlierBooking({ originalResponse: booking }) {
    replaceDraftWithDetail({ bookingId: booking.id });
    toast.showWarning(
      booking.status === 'pending' ? 'Already saved as pending' : 'Already booked',
      'Your first attempt went through. Your later changes were not applied.',
    );
  }

  function showChangedBooking(failure) {
    replaceDraftWithDetail({ bookingId: selectDraft(getState(), draftId).pendingBookingId });
    toast.showFailure(failure);
  }

  function updateWallet({ walletBalance, creditLimit }) {
    const { agencyId } = selectDraft(getState(), draftId).stay;
    dispatch(
      agenciesApi.util.updateQueryData('getAgency', agencyId, (agency) => ({
        ...agency,
        walletBalance,
        creditLimit,
      })),
    );
  }

  const { submit, isSubmitting } = useSubmission({
    sendRequest: sendDraft,
    onSuccess: showSavedBooking,
    failureHandlers: {
      PRICE_CHANGED: (failure, action) => onPriceChanged(failure.quote, action),
      INSUFFICIENT_BALANCE: updateWallet,
      IDEMPOTENCY_KEY_REUSED: showEarlierBooking,
      INVALID_STATUS_TRANSITION: showChangedBooking,
    },
  });
  return { submit, isSubmitting, runningAction: isSubmitting ? lastAction : null };
}
