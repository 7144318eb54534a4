import { useState } from 'react';
import FieldButton from './FieldButton';
import TextField from './TextField';

/** Set `autoComplete` to "current-password" or "new-password". */
export default function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <FieldButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}
