import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

/** The root of every screen: a header, then scrolling content, then an optional Footer. */
export default function Screen({ children }) {
  return <View style={styles.screen}>{children}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
