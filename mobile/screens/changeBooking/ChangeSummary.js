import { useNavigation } from '@react-navigation/native';
import { listStayChanges } from '@wakala/domain/bookingChangeText';
import StaySummaryCard from '../../components/booking/StaySummaryCard';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import ChangedValue from '../../components/ChangedValue';
import Notice from '../../components/Notice';

/** The changed stay. Its rows do not depend on add-on quantities, so no stepper below it moves. */
export default function ChangeSummary({ draft: { booking, stay }, quote }) {
  const navigation = useNavigation();
  const changes = listStayChanges(booking, stay, quote);
  const removedAddOns = quote.addOns.filter(({ maxQuantity }) => maxQuantity === 0);
  return (
    <>
      {removedAddOns.map(({ addOnId, name }) => (
        <Notice
          key={addOnId}
          tone="warning"
          title={`${name} will be removed`}
          message="It is no longer sold, so it cannot cover more nights, rooms or guests."
        />
      ))}
      {changes.length > 0 && (
        <Card gap="sm">
          <CardTitle icon="swap-horizontal" title="Changes to the stay" />
          {changes.map((change, index) => (
            <ChangedValue key={index} {...change} />
          ))}
        </Card>
      )}
      <StaySummaryCard stay={stay} quote={quote} onEdit={navigation.goBack} />
    </>
  );
}
