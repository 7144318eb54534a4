import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import RefundAmountField from '../refunds/RefundAmountField';
import EstimateLines from './EstimateLines';

/** With `refundLimits`, the user enters the refund in `form`. */
export default function EstimateCard({ estimate, form, refundLimits }) {
  if (!refundLimits) {
    return (
      <Card>
        <EstimateLines estimate={estimate} />
      </Card>
    );
  }
  return (
    <Card>
      <AmountRow label="Booking total" amount={estimate.grandTotal} />
      <Notice
        tone="info"
        title="Estimate unavailable"
        message="Enter the refund. It can be raised later, but not lowered."
      />
      <RefundAmountField
        form={form}
        limits={refundLimits}
        label="Refund amount"
        nextField="reason"
      />
    </Card>
  );
}
