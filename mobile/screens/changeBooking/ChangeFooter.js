import { formatMoney } from '@wakala/domain/money';
import ExpandableTotal from '../../components/booking/ExpandableTotal';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import useChangeAnnouncement from '../../hooks/useChangeAnnouncement';
import { describeFailure } from '../../utils/failures';
import assessChange from './assessChange';
import ChangeSettlement from './ChangeSettlement';

export default function ChangeFooter({ draft, quote, agency, submission }) {
  const { errorCode, hasChanges, canSubmit } = assessChange(draft, quote, agency);
  const totalText = `New total ${formatMoney(quote.grandTotal)}`;
  useChangeAnnouncement(
    errorCode ? `${totalText}. ${describeFailure({ code: errorCode }).title}` : totalText,
  );

  return (
    <Footer>
      <ExpandableTotal quote={quote} label="New total" />
      <ChangeSettlement draft={draft} quote={quote} agency={agency} />
      <Button
        label={hasChanges ? 'Confirm change' : 'Nothing changed yet'}
        isOnlineOnly
        isDisabled={!canSubmit}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </Footer>
  );
}
