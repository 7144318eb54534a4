import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import BrandBackground from '../../components/artwork/BrandBackground';
import FadeInView from '../../components/FadeInView';
import Text from '../../components/Text';
import { LOGO_SVG } from '../../constants/artwork';
import { colors, radius, shadows, spacing } from '../../constants/theme';

/** In a shorter window, the full-size logo would push the form's buttons off the screen. */
const MIN_TALL_WINDOW_HEIGHT = 740;
const TALL_LAYOUT = { discSize: 104, logoSize: 64, titleVariant: 'display', gap: spacing.md };
const SHORT_LAYOUT = { discSize: 64, logoSize: 40, titleVariant: 'title', gap: spacing.xs };

export default function AuthHeader({ backButton }) {
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const { discSize, logoSize, titleVariant, gap } = isTall ? TALL_LAYOUT : SHORT_LAYOUT;
  return (
    <BrandBackground style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>{backButton}</View>
      <FadeInView style={[styles.disc, { width: discSize, height: discSize, marginVertical: gap }]}>
        <SvgXml xml={LOGO_SVG} width={logoSize} height={logoSize} />
      </FadeInView>
      <Text variant={titleVariant} color="onBrand" role="heading">
        Wakala
      </Text>
      <Text color="onBrand" align="center">
        Hotel bookings for partner agencies
      </Text>
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: radius.sheet + spacing.lg,
  },
  backButton: { position: 'absolute', left: spacing.lg },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
