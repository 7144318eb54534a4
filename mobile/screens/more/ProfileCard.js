import { ROLE_LABELS } from '@wakala/domain/labels';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useCurrentUser from '../../hooks/useCurrentUser';

export default function ProfileCard({ onPress }) {
  const { displayName, role, agencyName } = useCurrentUser();
  return (
    <Card accessibilityHint="Opens your profile" onPress={onPress}>
      <Row gap="md">
        <Avatar name={displayName} size={56} />
        <Column shouldGrow>
          <Text variant="heading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text color="textMuted" numberOfLines={2}>
            {[ROLE_LABELS[role], agencyName].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}
