import { formatDate } from '@wakala/domain/dates';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import useAdapters from '../../hooks/useAdapters';
import useCurrentUser from '../../hooks/useCurrentUser';
import PressableField from './PressableField';

/** A date dialog bound to a form field that holds "YYYY-MM-DD", or "" or null when unset. */
export default function DateField({ form, name, minimumDate, ...fieldProps }) {
  const { DatePicker } = useAdapters();
  const { businessDate } = useCurrentUser();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectDate(date) {
    setIsPickerVisible(false);
    field.onChange(date);
    field.onBlur();
  }

  return (
    <View>
      <PressableField
        valueText={field.value ? formatDate(field.value) : ''}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
        {...fieldProps}
      />
      <DatePicker
        isVisible={isPickerVisible}
        date={field.value || minimumDate || businessDate}
        minimumDate={minimumDate}
        onConfirm={selectDate}
        onCancel={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
