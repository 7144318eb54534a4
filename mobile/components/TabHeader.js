import { StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';
import Column from './Column';
import HeaderFrame from './HeaderFrame';
import Row from './Row';
import Text from './Text';

/** The header of a tab. `overline` is a line above the title, and `children` follow below it. */
export default function TabHeader({ title, overline, action, hasOverlap, children }) {
  return (
    <HeaderFrame hasOverlap={hasOverlap}>
      <Row style={styles.titleRow}>
        <Column shouldGrow>
          {Boolean(overline) && (
            <Text color="onBrand" numberOfLines={1}>
              {overline}
            </Text>
          )}
          <Text variant="title" color="onBrand" role="heading" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {action}
      </Row>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({ titleRow: { minHeight: sizes.touchTarget } });
