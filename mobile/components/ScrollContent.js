import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../constants/theme';
import useBottomInset from '../hooks/useBottomInset';
import useRefreshControl from '../hooks/useRefreshControl';

/** Keeps the focused field and its error above a Footer, which moves up with the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.md + sizes.field;

/** The padded, scrolling body of a screen. With `onRefresh`, it can be pulled to refresh. */
export default function ScrollContent({ onRefresh, ...props }) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.scroller}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
