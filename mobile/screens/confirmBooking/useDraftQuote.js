import { applyQuantities } from '@wakala/domain/pricing';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { useGetQuoteQuery } from '../../services/api/bookingsApi';
import { addOnsRemoved, quoteShown, selectDraft } from '../../store/bookingDraftsSlice';
import { compareQuotes } from '../../utils/quoteChanges';

function findWithdrawnAddOnIds(quantities, quote) {
  return Object.keys(quantities).filter(
    (addOnId) => quantities[addOnId] > 0 && !quote.addOns.some((line) => line.addOnId === addOnId),
  );
}

/**
 * Keeps a draft's quote current. A new quote that differs from the one the user saw also sets
 * `requote`, which is `{ previousQuote, quote, action }`, so no price changes unannounced.
 */
export default function useDraftQuote(draftId, stay) {
  const store = useStore();
  const [requote, setRequote] = useState(null);
  const [hasRemovedAddOns, setHasRemovedAddOns] = useState(false);
  const quoteQuery = useGetQuoteQuery(stay);

  function showQuote(newQuote, action = 'confirm') {
    const { quote: shownQuote, quantities } = selectDraft(store.getState(), draftId);
    const addOnIds = findWithdrawnAddOnIds(quantities, newQuote);
    store.dispatch(quoteShown({ draftId, quote: newQuote }));
    store.dispatch(addOnsRemoved({ draftId, addOnIds }));
    if (!shownQuote) {
      setHasRemovedAddOns(addOnIds.length > 0);
      return;
    }
    const previousQuote = applyQuantities(shownQuote, quantities);
    const quote = applyQuantities(newQuote, quantities);
    if (compareQuotes(previousQuote, quote).hasChanges)
      setRequote({ previousQuote, quote, action });
  }

  // While the outcome is unknown the prices stay as sent, so that a retry repeats the request.
  const showFetchedQuote = useEffectEvent((fetchedQuote) => {
    const draft = selectDraft(store.getState(), draftId);
    if (draft && !(draft.isOutcomeUnknown && draft.quote)) showQuote(fetchedQuote);
  });

  const fetchedQuote = quoteQuery.currentData;
  useEffect(() => {
    if (fetchedQuote) showFetchedQuote(fetchedQuote);
  }, [fetchedQuote]);

  return { quoteQuery, showQuote, hasRemovedAddOns, requote, closeRequote: () => setRequote(null) };
}
