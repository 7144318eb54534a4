import { UNIT_BASIS_LABELS } from '@wakala/domain/labels';
import AmountRow from '../../components/AmountRow';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import Text from '../../components/Text';

export default function AddOnsCard({ hotel }) {
  return (
    <Card>
      <CardTitle icon="room-service-outline" title="Add-ons" />
      {hotel.addOns.map((addOn) => (
        <AmountRow
          key={addOn.id}
          label={addOn.name}
          detail={`${UNIT_BASIS_LABELS[addOn.unitBasis]}${addOn.active ? '' : ' · Inactive'}`}
          amount={addOn.unitPrice}
          isMuted={!addOn.active}
        />
      ))}
      {hotel.addOns.length === 0 && <Text color="textMuted">This hotel has no add-ons.</Text>}
    </Card>
  );
}
