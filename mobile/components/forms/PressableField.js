import { Keyboard } from 'react-native';
import Column from '../Column';
import Touchable from '../Touchable';
import ChoiceBox from './ChoiceBox';
import FieldMessage from './FieldMessage';

/** A field that opens a sheet or a dialog. */
export default function PressableField({ label, valueText, error, hint, onPress, ...boxProps }) {
  function openChooser() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Column gap="xs">
      <Touchable
        aria-label={label}
        aria-valuetext={valueText || boxProps.placeholder}
        onPress={openChooser}
      >
        <ChoiceBox label={label} valueText={valueText} hasError={Boolean(error)} {...boxProps} />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}
