import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../constants/theme';
import Text from './Text';

const LARGE_SIZE = 56;

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export default function Avatar({ name, size = 40, tone = 'brand' }) {
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text
        variant={size >= LARGE_SIZE ? 'heading' : 'label'}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
