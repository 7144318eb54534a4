import { useController } from 'react-hook-form';
import useAdapters from '../../hooks/useAdapters';
import Column from '../Column';
import ChoiceBox from './ChoiceBox';
import FieldMessage from './FieldMessage';

/** A system picker over `{ value, label }` options, bound to a form field. "" means no choice. */
export default function SelectField({
  form,
  name,
  label,
  icon,
  hint,
  options,
  placeholder = 'Choose',
}) {
  const { OptionPicker } = useAdapters();
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedOption = options.find((option) => option.value === field.value);
  // A system picker always highlights a row, so an unset field needs one of its own.
  const pickerOptions = selectedOption
    ? options
    : [{ value: field.value, label: placeholder }, ...options];

  return (
    <Column gap="xs">
      <OptionPicker
        label={label}
        options={pickerOptions}
        value={field.value}
        onChange={field.onChange}
      >
        <ChoiceBox
          label={label}
          icon={icon}
          valueText={selectedOption?.label}
          placeholder={placeholder}
          hasError={fieldState.invalid}
        />
      </OptionPicker>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Column>
  );
}
