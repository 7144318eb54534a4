import { calculateTotalDifference, calculateWaivedPenalty } from '@wakala/domain/bookingChange';
import {
  formatAmount,
  getAbsoluteAmount,
  isNegativeAmount,
  isPositiveAmount,
} from '@wakala/domain/money';
import Column from '../../components/Column';
import Money from '../../components/Money';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useCurrentUser from '../../hooks/useCurrentUser';

function getDifferenceLabel(difference) {
  if (isPositiveAmount(difference)) return 'To be debited';
  return isNegativeAmount(difference) ? 'To be refunded' : 'Nothing to debit or refund';
}

/** The difference between the two totals. It has two lines in every state, so a footer keeps its height. */
export default function DifferenceRow({ booking, quote }) {
  const { businessDate } = useCurrentUser();
  const difference = calculateTotalDifference(booking, quote);
  const waivedPenalty = calculateWaivedPenalty(booking, quote, businessDate);
  return (
    <Column accessible testID="total-difference">
      <Row justify="space-between">
        <Text variant="label">{getDifferenceLabel(difference)}</Text>
        <Money amount={getAbsoluteAmount(difference)} hasCurrency variant="heading" />
      </Row>
      {isPositiveAmount(waivedPenalty) ? (
        <Text variant="caption" weight="semibold" color="warning">
          Waives a penalty of {formatAmount(waivedPenalty)}
        </Text>
      ) : (
        <Text variant="caption" color="textMuted">
          {formatAmount(booking.grandTotal)} already paid
        </Text>
      )}
    </Column>
  );
}
