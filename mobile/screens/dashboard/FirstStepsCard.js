import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import HotelIllustration from '../../components/artwork/HotelIllustration';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import ProgressBar from './ProgressBar';

const STEPS = [
  {
    fieldName: 'hasHotel',
    icon: 'bed-king-outline',
    title: 'Add a hotel',
    subtitle: 'With its room types and rates',
    routeName: 'AddHotel',
  },
  {
    fieldName: 'hasAgency',
    icon: 'briefcase-outline',
    title: 'Add an agency',
    subtitle: 'With its markup and credit limit',
    routeName: 'AddAgency',
  },
  {
    fieldName: 'hasFinanceUser',
    icon: 'account-cash-outline',
    title: 'Invite a finance user',
    subtitle: 'Only finance can top up a wallet',
    routeName: 'Users',
  },
];

export default function FirstStepsCard({ firstSteps }) {
  const navigation = useNavigation();
  const doneCount = STEPS.filter((step) => firstSteps[step.fieldName]).length;

  return (
    <Card>
      <Row gap="md">
        <HotelIllustration size={64} />
        <Column shouldGrow>
          <Text variant="heading" role="heading">
            Welcome to Wakala
          </Text>
          <Text color="textMuted">Three steps get you ready for the first booking.</Text>
        </Column>
      </Row>
      <Column gap="xs">
        <Text variant="caption" color="textMuted">{`${doneCount} of ${STEPS.length} done`}</Text>
        <ProgressBar fraction={doneCount / STEPS.length} />
      </Column>
      <View>
        {STEPS.map(({ fieldName, icon, title, subtitle, routeName }, index) => (
          <View key={fieldName}>
            {index > 0 && <Divider />}
            {firstSteps[fieldName] ? (
              <ListRow
                accessible
                aria-label={`${title}: done`}
                leading={<IconCircle icon="check-bold" />}
                title={title}
                trailing={<Badge label="Done" />}
              />
            ) : (
              <ListRow
                leading={<IconCircle icon={icon} tone="neutral" />}
                title={title}
                subtitle={subtitle}
                onPress={() => navigation.navigate(routeName)}
              />
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
