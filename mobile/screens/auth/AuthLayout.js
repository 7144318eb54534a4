import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '../../components/Text';
import { colors, radius, sizes, spacing } from '../../constants/theme';
import AuthHeader from './AuthHeader';

/** Keeps the submit button below the last field above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * sizes.field;

/** The logo above a white panel, for the screens that need no session. */
export default function AuthLayout({ title, backButton, children }) {
  const insets = useSafeAreaInsets();
  // Once the panel can scroll under the status bar, the bar's light text needs its own background.
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.content}
      >
        <AuthHeader backButton={backButton} />
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          {Boolean(title) && (
            <Text variant="title" role="heading">
              {title}
            </Text>
          )}
          {children}
        </View>
      </KeyboardAwareScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: colors.brandDark,
  },
});
