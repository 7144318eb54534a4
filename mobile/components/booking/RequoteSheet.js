import { describePolicy } from '@wakala/domain/bookingText';
import { StyleSheet } from 'react-native';
import { compareQuotes } from '../../utils/quoteChanges';
import AmountRow from '../AmountRow';
import Button from '../Button';
import Divider from '../Divider';
import Notice from '../Notice';
import Row from '../Row';
import BottomSheet from '../sheets/BottomSheet';
import Text from '../Text';
import TotalRow from '../TotalRow';

/** Names what differs between two priced quotes, and asks to accept `quote`. `children` follow the total. */
export default function RequoteSheet({
  previousQuote,
  quote,
  acceptLabel,
  canAccept = true,
  onAccept,
  onClose,
  children,
}) {
  const { changedLines, hasPolicyChanged } = compareQuotes(previousQuote, quote);
  const isPolicyOnly = hasPolicyChanged && changedLines.length === 0;
  const hasTotalChanged = previousQuote.grandTotal !== quote.grandTotal;

  // The total is pinned, so that it is in view whenever the accept button is.
  const footer = (
    <>
      <Divider />
      {hasTotalChanged && (
        <AmountRow
          label="Previous total"
          amount={previousQuote.grandTotal}
          isMuted
          style={styles.previousTotal}
        />
      )}
      <TotalRow label={hasTotalChanged ? 'New total' : 'Total'} amount={quote.grandTotal} />
      {children}
      <Row gap="md">
        <Button variant="secondary" label="Go back" onPress={onClose} />
        <Button
          label={acceptLabel}
          shouldGrow
          isOnlineOnly
          isDisabled={!canAccept}
          onPress={onAccept}
        />
      </Row>
    </>
  );

  return (
    <BottomSheet
      title={isPolicyOnly ? 'The policy has changed' : 'The price has changed'}
      footer={footer}
      onClose={onClose}
    >
      <Text color="textMuted">
        This stay was updated since you last saw it. Nothing has been charged.
      </Text>
      {changedLines.map(({ key, label, detail, difference, isIncrease }) => (
        <AmountRow
          key={key}
          label={label}
          detail={detail}
          amount={difference}
          hasSign
          color={isIncrease ? 'danger' : 'brand'}
        />
      ))}
      {hasPolicyChanged && (
        <Notice
          tone="warning"
          icon="shield-alert-outline"
          title="New cancellation policy"
          message={`${describePolicy(quote.cancellationPolicy)}\n\nBefore: ${describePolicy(previousQuote.cancellationPolicy)}`}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ previousTotal: { textDecorationLine: 'line-through' } });
