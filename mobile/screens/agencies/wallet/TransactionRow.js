import { useNavigation } from '@react-navigation/native';
import { WALLET_TRANSACTION_LABELS } from '@wakala/domain/labels';
import { formatAmount, isPositiveAmount } from '@wakala/domain/money';
import { isolateText } from '@wakala/domain/text';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import IconCircle from '../../../components/IconCircle';
import ListRow from '../../../components/ListRow';
import Money from '../../../components/Money';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { formatTime } from '../../../utils/timestamps';

const APPEARANCES = {
  topup: { icon: 'bank-transfer-in', tone: 'brand' },
  adjustment: { icon: 'plus-minus-variant', tone: 'warning' },
  bookingDebit: { icon: 'bed-king-outline', tone: 'neutral' },
  refund: { icon: 'cash-refund', tone: 'info' },
};

/** A debit or a refund opens its booking. */
export default function TransactionRow({ transaction }) {
  const { type, amount, balanceAfter, bookingId, bookingReference, note, byUserName, createdAt } =
    transaction;
  const navigation = useNavigation();

  const amounts = (
    <Column align="flex-end">
      <Money amount={amount} hasSign color={isPositiveAmount(amount) ? 'brand' : 'text'} />
      <Money
        aria-label={`Balance ${formatAmount(balanceAfter)}`}
        amount={balanceAfter}
        variant="caption"
        color="textMuted"
      />
    </Column>
  );

  return (
    <ListRow
      accessible
      leading={<IconCircle {...APPEARANCES[type]} />}
      title={WALLET_TRANSACTION_LABELS[type]}
      subtitle={note}
      trailing={amounts}
      onPress={bookingId ? () => navigation.navigate('BookingDetail', { bookingId }) : undefined}
    >
      {bookingId && (
        <Row gap="none">
          <Text variant="caption" color="brand">
            {bookingReference}
          </Text>
          <Icon name="chevron-right" size={14} color="brand" />
        </Row>
      )}
      <Text variant="caption" color="textMuted">
        {formatTime(createdAt)} · {isolateText(byUserName)}
      </Text>
    </ListRow>
  );
}
