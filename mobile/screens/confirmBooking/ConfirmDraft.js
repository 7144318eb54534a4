import { useNavigation } from '@react-navigation/native';
import { calculateFunding } from '@wakala/domain/wallet';
import QuotePlaceholder from '../../components/booking/QuotePlaceholder';
import RequoteSheet from '../../components/booking/RequoteSheet';
import useWalletQuery from '../../components/booking/useWalletQuery';
import WalletStrip from '../../components/booking/WalletStrip';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import QueryView from '../../components/states/QueryView';
import useBlockBack from '../../hooks/useBlockBack';
import { isRefusal } from '../../utils/failures';
import ConfirmFooter from './ConfirmFooter';
import DraftAddOnList from './DraftAddOnList';
import useDraftField from './useDraftField';
import useDraftQuote from './useDraftQuote';
import useDraftSubmission from './useDraftSubmission';

export default function ConfirmDraft({ draftId, stay }) {
  const navigation = useNavigation();
  const quote = useDraftField(draftId, 'quote');
  const isOutcomeUnknown = useDraftField(draftId, 'isOutcomeUnknown');
  const agencyQuery = useWalletQuery(stay.agencyId);
  const { quoteQuery, showQuote, hasRemovedAddOns, requote, closeRequote } = useDraftQuote(
    draftId,
    stay,
  );
  const submission = useDraftSubmission(draftId, { onPriceChanged: showQuote });
  useBlockBack(submission.isSubmitting);

  function editStay() {
    if (!submission.isSubmitting) navigation.popTo('NewBooking', { draftId });
  }

  function acceptRequote() {
    closeRequote();
    submission.submit(requote.action);
  }

  function renderRequoteSheet(wallet) {
    const isConfirming = requote.action === 'confirm';
    const canAccept =
      !isConfirming || calculateFunding(wallet, requote.quote.grandTotal).isSufficient;
    return (
      <RequoteSheet
        previousQuote={requote.previousQuote}
        quote={requote.quote}
        acceptLabel={isConfirming ? 'Accept and confirm' : 'Accept and save'}
        canAccept={canAccept}
        onAccept={acceptRequote}
        onClose={closeRequote}
      >
        {!canAccept && <WalletStrip wallet={wallet} amount={requote.quote.grandTotal} />}
      </RequoteSheet>
    );
  }

  // An unanswered attempt can be retried even if the stay can no longer be quoted.
  const canSubmit = quote && (isOutcomeUnknown || !isRefusal(quoteQuery.error));
  const subtitle = [agencyQuery.currentData?.name, 'Step 2 of 2'].filter(Boolean).join(' · ');
  return (
    <Screen>
      <Header title="Confirm booking" subtitle={subtitle} />
      {canSubmit ? (
        <QueryView query={agencyQuery}>
          {(wallet) => (
            <>
              <DraftAddOnList
                draftId={draftId}
                quote={quote}
                isDisabled={submission.isSubmitting}
                hasRemovedAddOns={hasRemovedAddOns}
                onEditStay={editStay}
              />
              <ConfirmFooter
                draftId={draftId}
                quote={quote}
                wallet={wallet}
                submission={submission}
              />
              {requote && renderRequoteSheet(wallet)}
            </>
          )}
        </QueryView>
      ) : (
        <QuotePlaceholder quoteQuery={quoteQuery} onEditStay={editStay} />
      )}
    </Screen>
  );
}
