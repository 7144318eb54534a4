import { StyleSheet } from 'react-native';
import AmountRow from '../../components/AmountRow';
import Button from '../../components/Button';
import BottomSheet from '../../components/sheets/BottomSheet';
import Text from '../../components/Text';
import EstimateLines from './EstimateLines';

function describeCause(previousEstimate, estimate) {
  if (previousEstimate.status !== estimate.status)
    return 'Someone has just confirmed this booking.';
  if (previousEstimate.version !== estimate.version)
    return 'Someone has just changed this booking.';
  return 'The free cancellation period has ended.';
}

/** Its button only closes it, so the second tap of a double tap cannot cancel at the new estimate. */
export default function EstimateChangedSheet({ previousEstimate, estimate, onClose }) {
  const hasRefundChanged = previousEstimate.refundEstimate !== estimate.refundEstimate;
  return (
    <BottomSheet
      title={hasRefundChanged ? 'The refund has changed' : 'The booking has changed'}
      footer={<Button label="Review again" onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="textMuted">
        {describeCause(previousEstimate, estimate)} Nothing is cancelled yet.
      </Text>
      <EstimateLines estimate={estimate}>
        {hasRefundChanged && (
          <AmountRow
            label="Previous estimate"
            amount={previousEstimate.refundEstimate}
            isMuted
            style={styles.previousAmount}
          />
        )}
      </EstimateLines>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ previousAmount: { textDecorationLine: 'line-through' } });
