import { indexQuantities } from '@wakala/domain/pricing';
import { randomUUID } from 'expo-crypto';
import { convertBookingToQuote, convertBookingToStay } from '../utils/bookingConversions';
import { draftCreated, draftSent, selectDraft, stayEdited } from './bookingDraftsSlice';
import { selectCurrentUser } from './sessionSlice';

function createDraft(fields) {
  return draftCreated({ ...fields, idempotencyKey: randomUUID(), createdAt: Date.now() });
}

/** Creates or resumes the draft for a hotel. The thunk returns its draftId. */
export function openHotelDraft({ hotelId, roomTypeId }) {
  return (dispatch, getState) => {
    const draftId = `hotel-${hotelId}`;
    const draft = selectDraft(getState(), draftId);
    // An unanswered draft stays as it was sent, so that it can be retried.
    if (draft?.isOutcomeUnknown) return draftId;
    if (draft) {
      dispatch(stayEdited({ draftId, stay: { ...draft.stay, roomTypeId } }));
      return draftId;
    }
    const stay = {
      agencyId: selectCurrentUser(getState()).agencyId ?? '',
      roomTypeId,
      checkIn: '',
      checkOut: '',
      rooms: 1,
      guests: [{ fullName: '', nationality: '', type: 'adult' }],
    };
    dispatch(createDraft({ draftId, hotelId, stay }));
    return draftId;
  };
}

/** Creates or resumes the draft for a pending booking. The thunk returns its draftId. */
export function openPendingBookingDraft(booking) {
  return (dispatch, getState) => {
    const draftId = `booking-${booking.id}`;
    if (!selectDraft(getState(), draftId)) {
      dispatch(
        createDraft({
          draftId,
          hotelId: booking.hotelId,
          pendingBookingId: booking.id,
          stay: convertBookingToStay(booking),
          quantities: indexQuantities(booking.addOns),
          quote: convertBookingToQuote(booking),
        }),
      );
    }
    return draftId;
  };
}

/** Resolves once the draft and its idempotency key are on disk, so that a restart can retry it. */
export function markDraftAsSent(draftId) {
  return (dispatch, getState, { flushStorage }) => {
    dispatch(draftSent({ draftId }));
    return flushStorage();
  };
}
