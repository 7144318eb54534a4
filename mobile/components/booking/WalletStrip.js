import { formatAmount, isPositiveAmount } from '@wakala/domain/money';
import { calculateFunding } from '@wakala/domain/wallet';
import Money from '../Money';
import Row from '../Row';
import Text from '../Text';
import FooterStrip from './FooterStrip';

function LabeledAmount({ label, amount }) {
  return (
    <Text variant="caption" color="textMuted">
      {label} <Money amount={amount} variant="caption" weight="bold" />
    </Text>
  );
}

/** Shows what debiting `amount` does to `wallet`, which is `{ walletBalance, creditLimit }`. */
export default function WalletStrip({ wallet, amount, balanceAfterLabel = 'After booking' }) {
  const { isSufficient, shortfall, balanceAfter, creditUsed } = calculateFunding(wallet, amount);

  if (!isSufficient && isPositiveAmount(amount)) {
    const credit = isPositiveAmount(wallet.creditLimit) ? ' plus credit' : '';
    const message = `Wallet ${formatAmount(wallet.walletBalance)}${credit}, short by ${formatAmount(shortfall)}`;
    return (
      <FooterStrip
        tone="danger"
        icon="alert-circle-outline"
        title="Insufficient wallet balance"
        message={message}
      />
    );
  }

  const isUsingCredit = isPositiveAmount(creditUsed);
  return (
    <FooterStrip
      tone={isUsingCredit ? 'warning' : 'neutral'}
      icon="wallet-outline"
      message={isUsingCredit && `Uses ${formatAmount(creditUsed)} of credit`}
    >
      <Row canWrap justify="space-between">
        <LabeledAmount label="Wallet" amount={wallet.walletBalance} />
        <LabeledAmount label={balanceAfterLabel} amount={balanceAfter} />
      </Row>
    </FooterStrip>
  );
}
