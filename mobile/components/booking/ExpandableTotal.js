import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import Column from '../Column';
import Icon from '../Icon';
import Money from '../Money';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import PriceLines from './PriceLines';

const MAX_BREAKDOWN_HEIGHT_RATIO = 0.3;

/** A footer's grand total, which expands into the price breakdown of `quote`. */
export default function ExpandableTotal({ quote, label = 'Grand total' }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { height: windowHeight } = useWindowDimensions();
  return (
    <>
      {isExpanded && (
        <ScrollView
          style={{ maxHeight: windowHeight * MAX_BREAKDOWN_HEIGHT_RATIO }}
          contentContainerStyle={styles.breakdown}
        >
          <PriceLines quote={quote} />
        </ScrollView>
      )}
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row canWrap justify="space-between" style={styles.total}>
          <Column>
            <Text variant="subtitle">{label}</Text>
            <Row gap="xs">
              <Text variant="caption" color="brand">
                Price breakdown
              </Text>
              <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={18} color="brand" />
            </Row>
          </Column>
          <Money
            testID="grand-total"
            amount={quote.grandTotal}
            hasCurrency
            variant="title"
            color="brand"
          />
        </Row>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  breakdown: { paddingTop: spacing.xs },
  total: { minHeight: sizes.touchTarget, alignContent: 'center' },
});
