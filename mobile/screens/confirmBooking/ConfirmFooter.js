import { formatMoney } from '@wakala/domain/money';
import { applyQuantities } from '@wakala/domain/pricing';
import { calculateFunding } from '@wakala/domain/wallet';
import ExpandableTotal from '../../components/booking/ExpandableTotal';
import UnknownOutcomeStrip from '../../components/booking/UnknownOutcomeStrip';
import WalletStrip from '../../components/booking/WalletStrip';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import Row from '../../components/Row';
import useChangeAnnouncement from '../../hooks/useChangeAnnouncement';
import useDraftField from './useDraftField';

export default function ConfirmFooter({ draftId, quote, wallet, submission }) {
  const { submit, isSubmitting, runningAction } = submission;
  const pricedQuote = applyQuantities(quote, useDraftField(draftId, 'quantities'));
  const isPending = useDraftField(draftId, 'pendingBookingId') !== null;
  // The unanswered attempt may itself have emptied the wallet, so the balance cannot block a retry.
  const isRetry = useDraftField(draftId, 'isOutcomeUnknown') && !isSubmitting;
  const { isSufficient } = calculateFunding(wallet, pricedQuote.grandTotal);

  const totalText = `Grand total ${formatMoney(pricedQuote.grandTotal)}`;
  useChangeAnnouncement(
    isSufficient || isRetry ? totalText : `${totalText}. Insufficient wallet balance`,
  );

  return (
    <Footer>
      <ExpandableTotal quote={pricedQuote} />
      {isRetry ? (
        <UnknownOutcomeStrip />
      ) : (
        <WalletStrip wallet={wallet} amount={pricedQuote.grandTotal} />
      )}
      <Row gap="md">
        {!isPending && (
          <Button
            variant="text"
            label="Save as pending"
            isOnlineOnly
            isDisabled={isSubmitting}
            isLoading={runningAction === 'savePending'}
            onPress={() => submit('savePending')}
          />
        )}
        <Button
          label="Confirm"
          shouldGrow
          isOnlineOnly
          isDisabled={isSubmitting || !(isSufficient || isRetry)}
          isLoading={runningAction === 'confirm'}
          onPress={() => submit('confirm')}
        />
      </Row>
    </Footer>
  );
}
