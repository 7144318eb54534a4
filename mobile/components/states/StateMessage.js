import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import Column from '../Column';
import IconCircle from '../IconCircle';
import Text from '../Text';

/** An empty, failed or refused state. It shows `illustration` or else `icon`. `children` are actions. */
export default function StateMessage({ illustration, icon, tone, title, message, children }) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      {illustration ?? <IconCircle icon={icon} tone={tone} size={104} />}
      <Column gap="sm" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.lg,
    paddingTop: 2 * spacing.xl,
    paddingBottom: spacing.xl,
  },
  text: { maxWidth: 300, marginTop: spacing.sm },
});
