import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { HOTEL_SVGS } from '../../constants/artwork';
import { radius } from '../../constants/theme';

/** Hotels have no photos. A hotel's id selects its illustration. */
export default function HotelIllustration({ hotelId = '1', size }) {
  const xml = HOTEL_SVGS[(Number(hotelId) - 1) % HOTEL_SVGS.length];
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <SvgXml xml={xml} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.field, overflow: 'hidden' } });
