import RNPickerSelect from 'react-native-picker-select';
import { colors } from '../../constants/theme';

const PICKER_STYLE = {
  // Without this, the child takes the touch and the picker does not open on iOS.
  inputIOSContainer: { pointerEvents: 'none' },
  done: { color: colors.brand },
  chevronContainer: { opacity: 0 },
};

/** Opens the system picker when `children` is pressed. Option values are strings, never null. */
export default function OptionPicker({ label, options, value, onChange, children }) {
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <RNPickerSelect
      items={options}
      value={value}
      placeholder={{}}
      // The library also calls this when its items change.
      onValueChange={(newValue) => newValue !== value && onChange(newValue)}
      style={PICKER_STYLE}
      fixAndroidTouchableBug
      useNativeAndroidPickerStyle={false}
      touchableWrapperProps={{
        accessibilityRole: 'combobox',
        'aria-label': label,
        'aria-valuetext': selectedLabel,
      }}
      pickerProps={{ accessibilityLabel: label, itemStyle: { color: colors.text } }}
    >
      {children}
    </RNPickerSelect>
  );
}
