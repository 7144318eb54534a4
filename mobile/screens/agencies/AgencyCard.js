import { isNegativeAmount } from '@wakala/domain/money';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Money from '../../components/Money';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { sizes } from '../../constants/theme';
import AgencyStatusBadge from './AgencyStatusBadge';

export default function AgencyCard({ agency, onPress }) {
  const { name, contactEmail, status, walletBalance } = agency;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={name} size={sizes.touchTarget} />
        <Column shouldGrow>
          <Text variant="subtitle">{name}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {contactEmail}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <Row canWrap justify="space-between">
        <AgencyStatusBadge status={status} />
        <Row>
          <Icon name="wallet-outline" size={16} />
          <Money
            amount={walletBalance}
            hasCurrency
            variant="subtitle"
            color={isNegativeAmount(walletBalance) ? 'danger' : 'brand'}
          />
        </Row>
      </Row>
    </Card>
  );
}
