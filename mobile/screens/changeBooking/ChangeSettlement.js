import FooterStrip from '../../components/booking/FooterStrip';
import UnknownOutcomeStrip from '../../components/booking/UnknownOutcomeStrip';
import WalletStrip from '../../components/booking/WalletStrip';
import assessChange from './assessChange';
import DifferenceRow from './DifferenceRow';

/** The amount to be debited or refunded, and what that does to the wallet of `agency`. */
export default function ChangeSettlement({ draft, quote, agency }) {
  const { difference, errorCode } = assessChange(draft, quote, agency);

  function renderStrip() {
    if (draft.isOutcomeUnknown) return <UnknownOutcomeStrip />;
    if (errorCode === 'AGENCY_SUSPENDED') {
      return (
        <FooterStrip
          tone="danger"
          icon="alert-circle-outline"
          title="This agency is suspended"
          message="The total cannot be increased."
        />
      );
    }
    return <WalletStrip wallet={agency} amount={difference} balanceAfterLabel="After change" />;
  }

  return (
    <>
      <DifferenceRow booking={draft.booking} quote={quote} />
      {renderStrip()}
    </>
  );
}
