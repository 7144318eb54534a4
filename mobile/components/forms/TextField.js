import { useController } from 'react-hook-form';
import TextBox from './TextBox';

/** A TextBox bound to the field `name` of `form`. Return moves to `nextField`, if that is set. */
export default function TextField({ form, name, nextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const nextFieldProps = nextField && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };
  return (
    <TextBox
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...nextFieldProps}
      {...props}
    />
  );
}
