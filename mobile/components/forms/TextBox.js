import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, colors, typography } from '../../constants/theme';
import Column from '../Column';
import FieldBox from './FieldBox';
import FieldMessage from './FieldMessage';

/** A labeled text input. Other props go to its TextInput. */
export default function TextBox({
  ref,
  label,
  icon,
  hint,
  error,
  trailing,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  function finishEditing() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="xs">
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current.focus()}>
        <FieldBox
          label={label}
          icon={icon}
          trailing={trailing}
          isFocused={isFocused}
          hasError={Boolean(error)}
        >
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error}
            onFocus={() => setIsFocused(true)}
            onBlur={finishEditing}
            // The preview reads only this older form of `submitBehavior`.
            blurOnSubmit={inputProps.submitBehavior === 'submit' ? false : undefined}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.brand}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...inputProps}
          />
        </FieldBox>
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, minHeight: 22, padding: 0, color: colors.text },
  multiline: { minHeight: 64, textAlignVertical: 'top' },
});
