import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import IconButton from '../IconButton';

/** An IconButton for the `trailing` edge of a field. */
export default function FieldButton(props) {
  return <IconButton style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { marginHorizontal: -spacing.sm } });
