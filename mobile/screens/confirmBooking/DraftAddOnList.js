import { FlashList } from '@shopify/flash-list';
import { applyQuantities, getSelectedAddOns } from '@wakala/domain/pricing';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AddOnCard from '../../components/booking/AddOnCard';
import StaySummaryCard from '../../components/booking/StaySummaryCard';
import CardTitle from '../../components/CardTitle';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/states/OfflineBanner';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import { quantityStepped, selectDraft } from '../../store/bookingDraftsSlice';
import useDraftField from './useDraftField';

function DraftSummary({ draftId, quote, hasRemovedAddOns, onEditStay }) {
  const stay = useDraftField(draftId, 'stay');
  const pricedQuote = applyQuantities(quote, useDraftField(draftId, 'quantities'));
  const selectedCount = getSelectedAddOns(pricedQuote.addOns).length;
  return (
    <Column gap="md" style={styles.row}>
      <OfflineBanner />
      <StaySummaryCard stay={stay} quote={pricedQuote} onEdit={onEditStay} />
      {hasRemovedAddOns && (
        <Notice
          tone="warning"
          message="An add-on you chose is no longer offered, so it was removed."
        />
      )}
      <CardTitle title="Add-ons">
        {selectedCount > 0 && <Text color="textMuted">{selectedCount} selected</Text>}
      </CardTitle>
    </Column>
  );
}

function DraftAddOn({ draftId, addOn, quote, isDisabled }) {
  const dispatch = useDispatch();
  const { addOnId } = addOn;
  const quantity = useSelector((state) => selectDraft(state, draftId)?.quantities[addOnId] ?? 0);
  return (
    <View style={styles.row}>
      <AddOnCard
        addOn={addOn}
        quote={quote}
        quantity={quantity}
        isDisabled={isDisabled}
        onStep={(step) => dispatch(quantityStepped({ draftId, addOnId, step }))}
      />
    </View>
  );
}

/** The body of Confirm. Each row selects its own quantity, so a tap renders no other row. */
export default function DraftAddOnList({
  draftId,
  quote,
  isDisabled,
  hasRemovedAddOns,
  onEditStay,
}) {
  return (
    <FlashList
      testID="add-on-list"
      data={quote.addOns}
      keyExtractor={(addOn) => addOn.addOnId}
      renderItem={({ item }) => (
        <DraftAddOn draftId={draftId} addOn={item} quote={quote} isDisabled={isDisabled} />
      )}
      ListHeaderComponent={
        <DraftSummary
          draftId={draftId}
          quote={quote}
          hasRemovedAddOns={hasRemovedAddOns}
          onEditStay={onEditStay}
        />
      }
      ListEmptyComponent={
        <Notice icon="room-service-outline" message="This hotel offers no add-ons." />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { paddingBottom: spacing.md },
});
