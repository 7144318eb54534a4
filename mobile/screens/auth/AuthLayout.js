import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import BrandBackground from '../../components/artwork/BrandBackground';
import FadeInView from '../../components/FadeInView';
import Text from '../../components/Text';
import { LOGO_SVG } from '../../constants/artwork';
import { colors, radius, shadows, sizes, spacing } from '../../constants/theme';

/** Keeps the submit button below the last field above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * sizes.field;

/** The logo above a white panel, for the screens that need no session. */
export default function AuthLayout({ title, backButton, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <BrandBackground style={[styles.brand, { paddingTop: insets.top + spacing.xl }]}>
        <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>{backButton}</View>
        <FadeInView style={styles.logo}>
          <SvgXml xml={LOGO_SVG} />
        </FadeInView>
        <Text variant="display" color="onBrand">
          Wakala
        </Text>
        <Text color="onBrand" align="center">
          Hotel bookings for partner agencies
        </Text>
      </BrandBackground>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
        {Boolean(title) && (
          <Text variant="title" role="heading">
            {title}
          </Text>
        )}
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: radius.sheet + spacing.xl,
  },
  backButton: { position: 'absolute', left: spacing.lg },
  logo: {
    marginBottom: spacing.md,
    padding: spacing.lg + spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  panel: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
