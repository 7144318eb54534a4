import { useNavigation } from '@react-navigation/native';
import { isNegativeAmount, isPositiveAmount } from '@wakala/domain/money';
import { calculateAvailableFunds } from '@wakala/domain/wallet';
import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import { describeFailure } from '../../utils/failures';
import { getUsableData } from '../../utils/queryData';
import CardLink from './CardLink';
import CardPlaceholder from './CardPlaceholder';

function renderWallet(agency) {
  const availableFunds = calculateAvailableFunds(agency);
  return (
    <>
      <AmountRow
        label="Balance"
        amount={agency.walletBalance}
        color={isNegativeAmount(agency.walletBalance) ? 'danger' : 'text'}
      />
      <AmountRow isMuted label="Credit limit" amount={agency.creditLimit} />
      <Divider />
      {agency.status === 'suspended' ? (
        <Notice tone="danger" {...describeFailure({ code: 'AGENCY_SUSPENDED' })} />
      ) : (
        <AmountRow
          hasCurrency
          label="Available to book"
          amount={availableFunds}
          variant="heading"
          color={isPositiveAmount(availableFunds) ? 'brand' : 'danger'}
        />
      )}
    </>
  );
}

export default function WalletSummaryCard({ query }) {
  const navigation = useNavigation();
  const agency = getUsableData(query);
  return (
    <Card>
      <CardTitle icon="wallet-outline" title="Wallet">
        <CardLink
          label="Open"
          aria-label="Open wallet"
          onPress={() => navigation.navigate('MyAgency')}
        />
      </CardTitle>
      {agency ? renderWallet(agency) : <CardPlaceholder query={query} />}
    </Card>
  );
}
