import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { View } from 'react-native';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Divider from '../../components/Divider';
import Text from '../../components/Text';
import { getUsableData } from '../../utils/queryData';
import { formatDay, formatTime } from '../../utils/timestamps';
import ActivityRow from '../activity/ActivityRow';
import CardLink from './CardLink';
import CardPlaceholder from './CardPlaceholder';

function renderEvents(events) {
  if (events.length === 0) {
    return <Text color="textMuted">Bookings and other changes appear here as they happen.</Text>;
  }
  return events.map((event, index) => (
    <View key={event.id}>
      {index > 0 && <Divider />}
      <ActivityRow
        event={event}
        timeText={isToday(event.at) ? formatTime(event.at) : formatDay(event.at)}
      />
    </View>
  ));
}

export default function RecentActivityCard({ query }) {
  const navigation = useNavigation();
  const events = getUsableData(query)?.items;
  return (
    <Card gap="xs">
      <CardTitle icon="pulse" title="Recent activity">
        {events?.length > 0 && (
          <CardLink
            label="See all"
            aria-label="See all activity"
            onPress={() => navigation.navigate('Activity')}
          />
        )}
      </CardTitle>
      <View>{events ? renderEvents(events) : <CardPlaceholder query={query} />}</View>
    </Card>
  );
}
