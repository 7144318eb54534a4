import { WALLET_TRANSACTION_LABELS } from '@wakala/domain/labels';
import { isolateText } from '@wakala/domain/text';
import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Divider from '../../components/Divider';
import { formatTimestamp } from '../../utils/timestamps';

/** A booking's debits and refunds. `chargedAmount` is the debits less the refunds. */
export default function WalletCard({ transactions, chargedAmount }) {
  return (
    <Card>
      <CardTitle icon="wallet-outline" title="Wallet" />
      {transactions.map(({ id, type, amount, note, createdAt }) => (
        <AmountRow
          key={id}
          label={WALLET_TRANSACTION_LABELS[type]}
          detail={[formatTimestamp(createdAt), note && isolateText(note)]
            .filter(Boolean)
            .join(' · ')}
          amount={amount}
          hasSign
          color={type === 'refund' ? 'brand' : 'text'}
        />
      ))}
      {transactions.length > 1 && (
        <>
          <Divider />
          <AmountRow label="Paid in total" amount={chargedAmount} />
        </>
      )}
    </Card>
  );
}
