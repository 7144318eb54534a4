import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Divider from '../../components/Divider';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import usePermission from '../../hooks/usePermission';
import RoomTypeRow from './RoomTypeRow';

/** The active room types are a choice only when `selectedId` is set. */
export default function RoomTypesCard({ hotel, selectedId, onSelect }) {
  const canViewNetRates = usePermission('viewNetRates');
  const hasRoomTypes = hotel.roomTypes.length > 0;
  return (
    <Card>
      <CardTitle icon="bed-king-outline" title="Room types">
        {hasRoomTypes && (
          <Text variant="caption" color="textMuted">
            {canViewNetRates ? 'net per night' : 'per night'}
          </Text>
        )}
      </CardTitle>
      {hasRoomTypes ? (
        <View role={selectedId && 'radiogroup'} style={styles.rows}>
          {hotel.roomTypes.map((roomType) => (
            <Fragment key={roomType.id}>
              <Divider />
              <RoomTypeRow
                roomType={roomType}
                isSelected={roomType.id === selectedId}
                onSelect={selectedId && roomType.active ? () => onSelect(roomType.id) : undefined}
              />
            </Fragment>
          ))}
        </View>
      ) : (
        <Text color="textMuted">
          No rooms are on sale here yet. Choose another hotel, or ask our reservations team.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginBottom: -spacing.md } });
