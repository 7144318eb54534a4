import { useNavigation } from '@react-navigation/native';
import { hasPermission } from '@wakala/domain/permissions';
import { isolateText } from '@wakala/domain/text';
import { StyleSheet } from 'react-native';
import ChangeList from '../../components/ChangeList';
import Column from '../../components/Column';
import IconCircle from '../../components/IconCircle';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import useCurrentUser from '../../hooks/useCurrentUser';
import { getEventAppearance } from '../../utils/eventAppearances';
import { getEventRoute } from './eventRoutes';
import EventSummary from './EventSummary';

function describeChange({ label, oldValue, newValue }) {
  return `${label} from ${oldValue} to ${newValue}`;
}

/** One event of the feed, which opens its record. */
export default function ActivityRow({ event, timeText }) {
  const { summary, changes, byUserName, agencyName } = event;
  const navigation = useNavigation();
  const user = useCurrentUser();
  const route = getEventRoute(event, user);
  const names = [
    hasPermission(user, 'viewAllAgencies') && agencyName,
    byUserName ?? 'Automatic',
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={[summary, ...changes.map(describeChange), ...names, timeText].join(', ')}
      isDisabled={!route}
      onPress={() => navigation.navigate(route.name, route.params, { pop: true })}
      style={styles.row}
    >
      <IconCircle {...getEventAppearance(event.type)} />
      <Column shouldGrow gap="xs">
        <EventSummary summary={summary} />
        <Row align="flex-start">
          <Column shouldGrow>
            <Text variant="caption" color="textMuted">
              {names.map(isolateText).join(' · ')}
            </Text>
          </Column>
          <Text variant="caption" color="textMuted">
            {timeText}
          </Text>
        </Row>
        <ChangeList changes={changes} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
