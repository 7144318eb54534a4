import { findLeadGuest } from '@wakala/domain/stay';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import GuestRow from '../booking/GuestRow';
import Button from '../Button';
import Card from '../Card';
import CardTitle from '../CardTitle';
import FieldMessage from '../forms/FieldMessage';
import Icon from '../Icon';
import Text from '../Text';
import GuestEditor from './GuestEditor';

/** Edits the `guests` field. One editor moves from guest to guest, so the keyboard stays open. */
export default function GuestsCard({ form, capacity }) {
  const { field, fieldState } = useController({ control: form.control, name: 'guests' });
  const guests = field.value;
  const [requestedIndex, setRequestedIndex] = useState(guests.length - 1);
  const editedIndex = Math.min(requestedIndex, guests.length - 1);
  const nameInputRef = useRef(null);
  const isLastGuest = editedIndex === guests.length - 1;
  const canAddGuest = guests.length < capacity;

  function editGuest(index) {
    setRequestedIndex(index);
    nameInputRef.current.focus();
  }

  function addGuest() {
    field.onChange([
      ...guests,
      { fullName: '', nationality: guests.at(-1).nationality, type: 'adult' },
    ]);
    editGuest(guests.length);
  }

  function updateGuest(changes) {
    field.onChange(
      guests.map((guest, index) => (index === editedIndex ? { ...guest, ...changes } : guest)),
    );
  }

  function removeGuest() {
    field.onChange(guests.filter((guest, index) => index !== editedIndex));
  }

  function editNextGuest() {
    if (!isLastGuest) editGuest(editedIndex + 1);
    else if (canAddGuest) addGuest();
    else nameInputRef.current.blur();
  }

  const leadGuest = findLeadGuest(guests);
  const rows = guests.map((guest, index) => {
    const errors = fieldState.error?.[index];
    return (
      <GuestRow
        key={index}
        guest={guest}
        isLead={guest === leadGuest}
        trailing={<Icon name="pencil-outline" />}
        onPress={() => editGuest(index)}
      >
        <FieldMessage error={(errors?.fullName ?? errors?.nationality)?.message} />
      </GuestRow>
    );
  });

  return (
    <Card gap="sm">
      <CardTitle icon="account-multiple-outline" title="Guests">
        <Text color={guests.length > capacity ? 'danger' : 'textMuted'}>
          {guests.length} of {capacity}
        </Text>
      </CardTitle>
      <FieldMessage error={(fieldState.error?.root ?? fieldState.error)?.message} />
      {rows.slice(0, editedIndex)}
      <GuestEditor
        nameInputRef={nameInputRef}
        guest={guests[editedIndex]}
        errors={fieldState.error?.[editedIndex]}
        hasNext={!isLastGuest || canAddGuest}
        onChange={updateGuest}
        onNext={editNextGuest}
        onRemove={guests.length > 1 ? removeGuest : undefined}
      />
      {rows.slice(editedIndex + 1)}
      {canAddGuest ? (
        <Button
          variant="text"
          icon="plus-circle-outline"
          label="Add guest"
          onPress={addGuest}
          style={styles.addButton}
        />
      ) : (
        <FieldMessage hint="These rooms are full." />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
});
