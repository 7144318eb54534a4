import { getCountryName } from '@wakala/domain/countries';
import { GUEST_TYPE_LABELS } from '@wakala/domain/labels';
import { GUEST_TYPES } from '@wakala/domain/stay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../constants/theme';
import Column from '../Column';
import FieldButton from '../forms/FieldButton';
import PressableField from '../forms/PressableField';
import TextBox from '../forms/TextBox';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';
import NationalitySheet from './NationalitySheet';

const TYPE_OPTIONS = GUEST_TYPES.map((type) => ({ value: type, label: GUEST_TYPE_LABELS[type] }));

/** The fields of one guest. Return asks for a missing nationality, and otherwise calls `onNext`. */
export default function GuestEditor({
  nameInputRef,
  guest,
  errors,
  hasNext,
  onChange,
  onNext,
  onRemove,
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function submitName() {
    if (guest.fullName.trim() === '') nameInputRef.current.blur();
    else if (guest.nationality === '') setIsSheetOpen(true);
    else onNext();
  }

  function selectNationality(nationality) {
    setIsSheetOpen(false);
    onChange({ nationality });
  }

  return (
    <Column gap="md">
      <TextBox
        ref={nameInputRef}
        label="Full name"
        placeholder="As in the passport"
        value={guest.fullName}
        error={errors?.fullName?.message}
        onChangeText={(fullName) => onChange({ fullName })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={hasNext ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={submitName}
        trailing={
          onRemove && (
            <FieldButton icon="trash-can-outline" label="Remove guest" onPress={onRemove} />
          )
        }
      />
      <Row gap="md" align="flex-start" canWrap>
        <Column style={styles.nationality}>
          <PressableField
            label="Nationality"
            valueText={guest.nationality && getCountryName(guest.nationality)}
            error={errors?.nationality?.message}
            onPress={() => setIsSheetOpen(true)}
          />
        </Column>
        <View style={styles.guestType}>
          <SegmentedControl
            label="Guest type"
            options={TYPE_OPTIONS}
            value={guest.type}
            onChange={(type) => onChange({ type })}
          />
        </View>
      </Row>
      {isSheetOpen && (
        <NationalitySheet
          value={guest.nationality}
          onSelect={selectNationality}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  nationality: { flexGrow: 1, flexBasis: 136 },
  guestType: { minHeight: sizes.field, justifyContent: 'center' },
});
