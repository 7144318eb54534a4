import { ZERO_AMOUNT, isPositiveAmount } from '@wakala/domain/money';
import AmountRow from '../../components/AmountRow';
import PenaltyRow from '../../components/booking/PenaltyRow';
import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import TotalRow from '../../components/TotalRow';

/** The total, the penalty and the refund of an estimate. `children` precede the refund. */
export default function EstimateLines({ estimate, children }) {
  const { status, grandTotal, cancellationPolicy, penalty, refundEstimate } = estimate;
  const totalRow =
    status === 'pending' ? (
      <AmountRow label="Charged so far" amount={ZERO_AMOUNT} />
    ) : (
      <AmountRow label="Booking total" amount={grandTotal} />
    );

  if (refundEstimate === null) {
    return (
      <>
        {totalRow}
        <Notice
          tone="info"
          title="Estimate unavailable"
          message="The refund is credited to the agency wallet once its amount is set."
        />
      </>
    );
  }
  const hasRefund = isPositiveAmount(refundEstimate);
  return (
    <>
      {totalRow}
      <PenaltyRow penalty={penalty} percent={cancellationPolicy?.penaltyPercent} />
      <Divider />
      {children}
      <TotalRow
        testID="refund-estimate"
        label="Refund estimate"
        detail={hasRefund ? 'Credited to the agency wallet' : 'The wallet stays as it is'}
        amount={refundEstimate}
        color={hasRefund ? 'brand' : 'textMuted'}
      />
    </>
  );
}
