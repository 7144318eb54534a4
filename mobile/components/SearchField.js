import { MAX_NAME_LENGTH } from '@wakala/domain/limits';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, colors, radius, sizes, spacing, typography } from '../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

/** `backgroundColor` is a key of the theme's colors. */
export default function SearchField({ placeholder, value, onChange, backgroundColor = 'surface' }) {
  return (
    <Row style={[styles.field, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderRadius: radius.pill },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
  },
});
