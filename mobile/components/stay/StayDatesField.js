import { formatDateRange } from '@wakala/domain/dates';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import StayDates from '../booking/StayDates';
import Column from '../Column';
import FieldBox from '../forms/FieldBox';
import FieldMessage from '../forms/FieldMessage';
import Touchable from '../Touchable';
import StayDatesSheet from './StayDatesSheet';

const FIELD_NAMES = ['checkIn', 'checkOut'];

export default function StayDatesField({ form, stopSales }) {
  const [checkIn, checkOut] = useWatch({ control: form.control, name: FIELD_NAMES });
  const { errors } = useFormState({ control: form.control });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const error = (errors.checkIn ?? errors.checkOut)?.message;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectRange(range) {
    for (const name of FIELD_NAMES) form.setValue(name, range[name], { shouldDirty: true });
    form.trigger(FIELD_NAMES);
    setIsSheetOpen(false);
  }

  return (
    <Column gap="xs">
      <Touchable
        aria-label="Stay dates"
        aria-valuetext={checkOut ? formatDateRange(checkIn, checkOut) : 'Not selected'}
        onPress={openSheet}
      >
        <FieldBox hasError={Boolean(error)}>
          <StayDates checkIn={checkIn} checkOut={checkOut} pattern="EEE d MMM" />
        </FieldBox>
      </Touchable>
      <FieldMessage error={error} />
      {isSheetOpen && (
        <StayDatesSheet
          initialRange={{ checkIn, checkOut }}
          stopSales={stopSales}
          onSelect={selectRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
