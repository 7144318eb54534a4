import { formatAddOnFormula } from '@wakala/domain/bookingText';
import { MAX_ADD_ON_QUANTITY } from '@wakala/domain/limits';
import { formatAmount } from '@wakala/domain/money';
import { calculateLineTotal } from '@wakala/domain/pricing';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import Card from '../Card';
import Column from '../Column';
import Money from '../Money';
import QuantityStepper from '../QuantityStepper';
import Row from '../Row';
import Text from '../Text';

const STEP_DESCRIPTIONS = {
  perNight: 'Adds one per room per night',
  perStay: 'One covers the whole stay',
  perPersonNight: 'One covers all guests and nights',
};

/** One add-on line of `quote`. It has the same rows at every quantity, so no stepper moves. */
export default function AddOnCard({
  addOn,
  quote,
  quantity,
  maxQuantity = MAX_ADD_ON_QUANTITY,
  description = STEP_DESCRIPTIONS[addOn.unitBasis],
  isDisabled,
  onStep,
}) {
  const isSelected = quantity > 0;
  const stepPrice = calculateLineTotal(addOn, 1);
  return (
    <Card
      gap="sm"
      testID={`add-on-${addOn.name}`}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row>
        <Column shouldGrow>
          <Text variant="subtitle">{addOn.name}</Text>
          <Text variant="caption" color="textMuted">
            {formatAddOnFormula(addOn, quote)}
          </Text>
        </Column>
        <QuantityStepper
          key={addOn.addOnId}
          label={addOn.name}
          value={quantity}
          max={maxQuantity}
          isDisabled={isDisabled}
          onStep={onStep}
        />
      </Row>
      <Row accessible justify="space-between">
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
        {isSelected ? (
          <Money
            amount={calculateLineTotal(addOn, quantity)}
            variant="subtitle"
            color="brand"
            style={styles.amount}
          />
        ) : (
          <Text color="textMuted" style={styles.amount}>
            +{formatAmount(stepPrice)}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, borderWidth: 1, borderColor: colors.surface },
  selectedCard: { borderColor: colors.brand },
  amount: { flexShrink: 0, minWidth: 88, lineHeight: 22, textAlign: 'right' },
});
