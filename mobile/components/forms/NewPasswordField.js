import { MIN_PASSWORD_LENGTH } from '@wakala/domain/limits';
import PasswordField from './PasswordField';

/** The last field of a form that sets a password. Return calls `onSubmit`. */
export default function NewPasswordField({ onSubmit, ...props }) {
  return (
    <PasswordField
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={() => onSubmit()}
      {...props}
    />
  );
}
