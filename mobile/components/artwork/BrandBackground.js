import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { HEADER_ARCHES_SVG } from '../../constants/artwork';
import { brandGradient } from '../../constants/theme';

/** The green gradient, with arches in its lower right corner. */
export default function BrandBackground({ style, children }) {
  return (
    <LinearGradient {...brandGradient} style={[styles.background, style]}>
      <View aria-hidden style={styles.arches}>
        <SvgXml xml={HEADER_ARCHES_SVG} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden' },
  arches: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
});
