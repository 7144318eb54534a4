import { isToday } from 'date-fns/isToday';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants/theme';
import useIsOnline from '../../hooks/useIsOnline';
import { formatDay, formatTime } from '../../utils/timestamps';
import Button from '../Button';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

/** Shows while offline, and while the cached data of the optional `query` could not be refreshed. */
export default function OfflineBanner({ query }) {
  const isOnline = useIsOnline();
  if (isOnline && !query?.isError) return null;

  const updatedAt = query?.fulfilledTimeStamp;
  return (
    <Row role="alert" style={styles.banner}>
      <Icon name={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'} color="warning" />
      <Column shouldGrow>
        <Text variant="label" color="warning">
          {isOnline ? 'Could not refresh' : 'Offline'}
        </Text>
      </Column>
      {isOnline && <Button variant="text" label="Try again" onPress={query.refetch} />}
      {!isOnline && (
        <Text color="warning">
          {updatedAt ? describeUpdateTime(updatedAt) : 'Reconnect to continue'}
        </Text>
      )}
    </Row>
  );
}

function describeUpdateTime(timestamp) {
  return `Last updated ${isToday(timestamp) ? formatTime(timestamp) : formatDay(timestamp)}`;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.warningTint,
  },
});
