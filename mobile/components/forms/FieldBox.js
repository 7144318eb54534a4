import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants/theme';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

/** The outlined box of every field, with its label above `children`. */
export default function FieldBox({ label, icon, trailing, isFocused, hasError, children }) {
  return (
    <Row gap="md" style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} />}
      <Column shouldGrow style={styles.content}>
        {Boolean(label) && (
          <Text variant="caption" color={hasError ? 'danger' : 'textMuted'} aria-hidden>
            {label}
          </Text>
        )}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.brand, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  content: { paddingVertical: spacing.sm },
});
