import { isNegativeAmount, isPositiveAmount } from '@wakala/domain/money';
import { calculateAvailableFunds } from '@wakala/domain/wallet';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import HeadlineAmount from '../../../components/HeadlineAmount';
import Money from '../../../components/Money';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import AgencyStatusBadge from '../AgencyStatusBadge';

function Figure({ label, ...moneyProps }) {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Money {...moneyProps} />
    </Column>
  );
}

/** `children` are the card's actions. */
export default function WalletCard({ agency, children }) {
  const { walletBalance, creditLimit, status } = agency;
  const availableFunds = calculateAvailableFunds(agency);
  const canBook = status === 'active' && isPositiveAmount(availableFunds);
  return (
    <Card>
      <Column>
        <Row justify="space-between">
          <Text variant="caption" color="textMuted">
            Wallet balance
          </Text>
          <AgencyStatusBadge status={status} />
        </Row>
        <HeadlineAmount
          testID="wallet-balance"
          amount={walletBalance}
          color={isNegativeAmount(walletBalance) ? 'danger' : 'text'}
        />
      </Column>
      <Row canWrap justify="space-between">
        <Figure label="Credit limit" amount={creditLimit} />
        <Figure
          testID="available-funds"
          label="Available to book"
          amount={availableFunds}
          color={canBook ? 'brand' : 'textMuted'}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { minWidth: '48%' } });
