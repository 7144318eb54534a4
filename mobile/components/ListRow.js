import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A row with `onPress` and no `trailing` element shows a chevron. `children` follow the subtitle. */
export default function ListRow({
  leading,
  title,
  subtitle,
  trailing,
  isCompact,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, isCompact && styles.compact]} {...props}>
      {leading}
      <Column shouldGrow>
        <Text variant="label">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing ?? (props.onPress && <Icon name="chevron-right" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  compact: { paddingVertical: spacing.xs },
});
