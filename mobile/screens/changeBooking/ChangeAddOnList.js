import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import AddOnCard from '../../components/booking/AddOnCard';
import CardTitle from '../../components/CardTitle';
import Column from '../../components/Column';
import OfflineBanner from '../../components/states/OfflineBanner';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import ChangeSummary from './ChangeSummary';

/** Returns undefined where the card's own description applies. */
function describeAddOn({ isWithdrawn, maxQuantity, quantity }, heldQuantity) {
  if (isWithdrawn)
    return maxQuantity > 0 ? `No longer sold · ${maxQuantity} booked` : 'No longer sold';
  return heldQuantity && quantity !== heldQuantity ? `Changed from ${heldQuantity}` : undefined;
}

/** The body of the review step. The add-ons that the booking holds come first. */
export default function ChangeAddOnList({ draft, quote, isDisabled }) {
  const { heldQuantities, stepQuantity } = draft;
  const addOns = [
    ...quote.addOns.filter(({ addOnId }) => heldQuantities[addOnId]),
    ...quote.addOns.filter(({ addOnId }) => !heldQuantities[addOnId]),
  ];
  const changedCount = addOns.filter(
    ({ addOnId, quantity }) => quantity !== (heldQuantities[addOnId] ?? 0),
  ).length;

  function renderAddOn({ item: addOn }) {
    return (
      <View style={styles.row}>
        <AddOnCard
          addOn={addOn}
          quote={quote}
          quantity={addOn.quantity}
          maxQuantity={addOn.maxQuantity}
          description={describeAddOn(addOn, heldQuantities[addOn.addOnId])}
          isDisabled={isDisabled}
          onStep={(step) => stepQuantity(addOn, step)}
        />
      </View>
    );
  }

  const header = (
    <Column gap="md" style={styles.row}>
      <OfflineBanner />
      <ChangeSummary draft={draft} quote={quote} />
      {addOns.length > 0 && (
        <CardTitle title="Add-ons">
          {changedCount > 0 && <Text color="textMuted">{changedCount} changed</Text>}
        </CardTitle>
      )}
    </Column>
  );

  return (
    <FlashList
      data={addOns}
      keyExtractor={(addOn) => addOn.addOnId}
      renderItem={renderAddOn}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { paddingBottom: spacing.md },
});
