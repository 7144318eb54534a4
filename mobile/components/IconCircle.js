import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../constants/theme';
import Icon from './Icon';

export default function IconCircle({ icon, tone = 'brand', size = 40 }) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
