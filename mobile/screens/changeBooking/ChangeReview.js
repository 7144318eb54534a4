import { applyLimitedQuantities } from '@wakala/domain/bookingChange';
import { useState } from 'react';
import RequoteSheet from '../../components/booking/RequoteSheet';
import useWalletQuery from '../../components/booking/useWalletQuery';
import QueryView from '../../components/states/QueryView';
import useBlockBack from '../../hooks/useBlockBack';
import assessChange from './assessChange';
import ChangeAddOnList from './ChangeAddOnList';
import ChangeFooter from './ChangeFooter';
import ChangeSettlement from './ChangeSettlement';
import useChangeSubmission from './useChangeSubmission';
import VersionConflictSheet from './VersionConflictSheet';

/** Only a re-quote replaces `initialQuote`, so no price changes unannounced. */
export default function ChangeReview({ draft, initialQuote }) {
  const [shownQuote, setShownQuote] = useState(initialQuote);
  const [refusedQuote, setRefusedQuote] = useState(null);
  const [newerBooking, setNewerBooking] = useState(null);
  const agencyQuery = useWalletQuery(draft.booking.agencyId);
  const quote = applyLimitedQuantities(shownQuote, draft.quantities);

  function showRequote(newQuote) {
    setRefusedQuote(quote);
    setShownQuote(newQuote);
  }

  const submission = useChangeSubmission(draft, quote, {
    onPriceChanged: showRequote,
    onVersionConflict: setNewerBooking,
  });
  useBlockBack(submission.isSubmitting);

  function acceptRequote() {
    setRefusedQuote(null);
    submission.submit();
  }

  return (
    <QueryView query={agencyQuery}>
      {(agency) => (
        <>
          <ChangeAddOnList draft={draft} quote={quote} isDisabled={submission.isSubmitting} />
          <ChangeFooter draft={draft} quote={quote} agency={agency} submission={submission} />
          {refusedQuote && (
            <RequoteSheet
              previousQuote={refusedQuote}
              quote={quote}
              acceptLabel="Accept and change"
              canAccept={assessChange(draft, quote, agency).canSubmit}
              onAccept={acceptRequote}
              onClose={() => setRefusedQuote(null)}
            >
              <ChangeSettlement draft={draft} quote={quote} agency={agency} />
            </RequoteSheet>
          )}
          {newerBooking && (
            <VersionConflictSheet
              events={newerBooking.history.slice(draft.booking.history.length)}
              onReview={() => draft.setBooking(newerBooking)}
              onClose={() => setNewerBooking(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
