import { useController } from 'react-hook-form';
import SegmentedControl from '../SegmentedControl';

/** A SegmentedControl bound to the field `name` of `form`. */
export default function SegmentedField({ form, name, label, options }) {
  const { field } = useController({ control: form.control, name });
  return (
    <SegmentedControl
      label={label}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
