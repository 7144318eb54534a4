import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Divider from '../../components/Divider';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import usePermission from '../../hooks/usePermission';
import CardActions from './CardActions';
import EditableRow from './EditableRow';
import EditRoomTypeSheet from './EditRoomTypeSheet';
import NewRoomTypeSheet from './NewRoomTypeSheet';
import NoRoomTypes from './NoRoomTypes';
import RoomTypeRow from './RoomTypeRow';

/** The room types are a choice only when `selectedId` is set. */
export default function RoomTypesCard({ hotel, selectedId, onSelect }) {
  const navigation = useNavigation();
  const canEdit = usePermission('editCatalog');
  const rateLabel = usePermission('viewNetRates') ? 'net per night' : 'per night';
  const [isAdding, setIsAdding] = useState(false);
  const [editedRoomType, setEditedRoomType] = useState(null);
  const hasRoomTypes = hotel.roomTypes.length > 0;

  function openAvailability() {
    const roomTypeId = selectedId ?? hotel.roomTypes[0].id;
    navigation.navigate('Availability', { hotelId: hotel.id, roomTypeId });
  }

  const rows = hotel.roomTypes.map((roomType) => (
    <Fragment key={roomType.id}>
      <Divider />
      <EditableRow name={roomType.name} onEdit={() => setEditedRoomType(roomType)}>
        <RoomTypeRow
          roomType={roomType}
          isSelected={roomType.id === selectedId}
          onSelect={selectedId && (() => onSelect(roomType.id))}
        />
      </EditableRow>
    </Fragment>
  ));

  return (
    <Card>
      <CardTitle icon="bed-king-outline" title="Room types">
        {hasRoomTypes && (
          <Text variant="caption" color="textMuted">
            {rateLabel}
          </Text>
        )}
      </CardTitle>
      {hasRoomTypes ? (
        <View style={styles.rows}>{rows}</View>
      ) : (
        <NoRoomTypes onAdd={() => setIsAdding(true)} />
      )}
      {hasRoomTypes && canEdit && (
        <CardActions>
          <Button
            variant="text"
            icon="plus-circle-outline"
            label="Add room type"
            isOnlineOnly
            onPress={() => setIsAdding(true)}
          />
          <Button
            variant="text"
            icon="calendar-remove-outline"
            label="Availability"
            onPress={openAvailability}
          />
        </CardActions>
      )}
      {isAdding && <NewRoomTypeSheet hotelId={hotel.id} onClose={() => setIsAdding(false)} />}
      {editedRoomType && (
        <EditRoomTypeSheet roomType={editedRoomType} onClose={() => setEditedRoomType(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ rows: { marginBottom: -spacing.md } });
