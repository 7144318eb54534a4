import { formatPercent, isPositiveAmount, negateAmount } from '@wakala/domain/money';
import AmountRow from '../AmountRow';

/** Shows `penalty` as a deduction. The label names the optional `percent` when there is a penalty. */
export default function PenaltyRow({ penalty, percent }) {
  const hasPenalty = isPositiveAmount(penalty);
  return (
    <AmountRow
      testID="penalty"
      label={hasPenalty && percent ? `Penalty (${formatPercent(percent)})` : 'Penalty'}
      amount={negateAmount(penalty)}
      color={hasPenalty ? 'danger' : 'text'}
    />
  );
}
