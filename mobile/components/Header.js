import { StyleSheet, View } from 'react-native';
import { sizes } from '../constants/theme';
import BackButton from './BackButton';
import Column from './Column';
import HeaderFrame from './HeaderFrame';
import Row from './Row';
import Text from './Text';

/** The header of a stack screen. `action` is an IconButton with `variant="header"`. */
export default function Header({ title, subtitle, action, hasOverlap, children }) {
  return (
    <HeaderFrame hasOverlap={hasOverlap}>
      <Row>
        <BackButton />
        <Column shouldGrow>
          <Text variant="heading" color="onBrand" align="center" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onBrand" align="center" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({ action: { minWidth: sizes.touchTarget } });
