import { createSlice } from '@reduxjs/toolkit';
import { MAX_ADD_ON_QUANTITY } from '@wakala/domain/limits';
import { sessionEnded } from './sessionSlice';

const DRAFT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * There is one draft for each hotel being booked and each pending booking being confirmed, so
 * starting another booking never discards an idempotency key that may be in use. A draft holds:
 *
 * - `hotelId`, and `pendingBookingId` or null
 * - `stay`: a BookingInput without `addOns`, as far as it has been typed
 * - `quantities`: by addOnId
 * - `quote`: the prices that the user last saw for this stay, or null
 * - `idempotencyKey`
 * - `isOutcomeUnknown`: true from sending a request until the server answers one
 * - `createdAt`: milliseconds since the epoch
 */
export const bookingDraftsSlice = createSlice({
  name: 'bookingDrafts',
  initialState: { draftsById: {} },
  reducers: {
    draftCreated(state, { payload: { draftId, ...fields } }) {
      state.draftsById[draftId] = {
        pendingBookingId: null,
        quantities: {},
        quote: null,
        isOutcomeUnknown: false,
        ...fields,
      };
    },
    stayEdited: updateDraft((draft, { stay }) => {
      if (JSON.stringify(stay) === JSON.stringify(draft.stay)) return;
      draft.stay = stay;
      draft.quote = null;
    }),
    // The step is relative, so taps that arrive before a render are all counted.
    quantityStepped: updateDraft((draft, { addOnId, step }) => {
      const quantity = (draft.quantities[addOnId] ?? 0) + step;
      if (quantity >= 0 && quantity <= MAX_ADD_ON_QUANTITY) draft.quantities[addOnId] = quantity;
    }),
    addOnsRemoved: updateDraft((draft, { addOnIds }) => {
      for (const addOnId of addOnIds) delete draft.quantities[addOnId];
    }),
    quoteShown: updateDraft((draft, { quote }) => {
      draft.quote = quote;
    }),
    draftSent: updateDraft((draft) => {
      draft.isOutcomeUnknown = true;
    }),
    draftRefused: updateDraft((draft) => {
      draft.isOutcomeUnknown = false;
    }),
    draftRemoved(state, { payload: { draftId } }) {
      delete state.draftsById[draftId];
    },
    expiredDraftsRemoved(state, { payload: { now } }) {
      for (const [draftId, draft] of Object.entries(state.draftsById)) {
        if (now - draft.createdAt > DRAFT_LIFETIME_MS) delete state.draftsById[draftId];
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state) => {
      state.draftsById = {};
    });
  },
  selectors: {
    selectDraft: (state, draftId) => state.draftsById[draftId],
    selectUnansweredDraftId: ({ draftsById }) =>
      Object.keys(draftsById).find((draftId) => draftsById[draftId].isOutcomeUnknown),
  },
});

/** Builds a reducer for the draft `payload.draftId`, which a sign-out may have removed meanwhile. */
function updateDraft(applyUpdate) {
  return (state, { payload }) => {
    const draft = state.draftsById[payload.draftId];
    if (draft) applyUpdate(draft, payload);
  };
}

export const {
  draftCreated,
  stayEdited,
  quantityStepped,
  addOnsRemoved,
  quoteShown,
  draftSent,
  draftRefused,
  draftRemoved,
  expiredDraftsRemoved,
} = bookingDraftsSlice.actions;
export const { selectDraft, selectUnansweredDraftId } = bookingDraftsSlice.selectors;
