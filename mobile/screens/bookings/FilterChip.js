import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { colors, radius, sizes, spacing } from '../../constants/theme';

export default function FilterChip({ icon, label, onRemove }) {
  return (
    <Touchable aria-label={`Remove filter ${label}`} onPress={onRemove} style={styles.target}>
      <Row gap="xs" style={styles.chip}>
        <Icon name={icon} size={16} color="brand" />
        <Text weight="medium" color="brand" numberOfLines={1}>
          {label}
        </Text>
        <Icon name="close" size={16} color="brand" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.brandSoft,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
});
