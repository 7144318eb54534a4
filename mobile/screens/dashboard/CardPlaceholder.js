import { ActivityIndicator, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { colors, sizes } from '../../constants/theme';
import useIsOnline from '../../hooks/useIsOnline';

/** The body of a card whose own `query` has no data: it is loading, has failed, or is offline. */
export default function CardPlaceholder({ query }) {
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) {
    return <ActivityIndicator aria-label="Loading" color={colors.brand} style={styles.body} />;
  }
  return (
    <Row justify="space-between" style={styles.body}>
      <Text color="textMuted">
        {isOnline ? 'This could not be loaded.' : 'This will load when you are back online.'}
      </Text>
      {isOnline && <Button variant="text" label="Try again" onPress={query.refetch} />}
    </Row>
  );
}

const styles = StyleSheet.create({ body: { minHeight: sizes.touchTarget } });
