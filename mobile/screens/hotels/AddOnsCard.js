import { UNIT_BASIS_LABELS } from '@wakala/domain/labels';
import { MAX_ADD_ONS_PER_HOTEL } from '@wakala/domain/limits';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import FieldMessage from '../../components/forms/FieldMessage';
import ListRow from '../../components/ListRow';
import Money from '../../components/Money';
import Text from '../../components/Text';
import usePermission from '../../hooks/usePermission';
import CardActions from './CardActions';
import EditableRow from './EditableRow';
import EditAddOnSheet from './EditAddOnSheet';
import InactiveItemBadge from './InactiveItemBadge';
import NewAddOnSheet from './NewAddOnSheet';

const LIMIT_HINT = `A hotel can have at most ${MAX_ADD_ONS_PER_HOTEL} add-ons. To offer another, edit one that is no longer sold.`;

export default function AddOnsCard({ hotel }) {
  const canEdit = usePermission('editCatalog');
  const [isAdding, setIsAdding] = useState(false);
  const [editedAddOn, setEditedAddOn] = useState(null);
  const isAtLimit = hotel.addOns.length >= MAX_ADD_ONS_PER_HOTEL;

  const rows = hotel.addOns.map((addOn) => (
    <EditableRow key={addOn.id} name={addOn.name} onEdit={() => setEditedAddOn(addOn)}>
      <ListRow
        accessible
        isCompact
        title={addOn.name}
        subtitle={UNIT_BASIS_LABELS[addOn.unitBasis]}
        trailing={<Money amount={addOn.unitPrice} color={addOn.active ? 'text' : 'textMuted'} />}
      >
        {!addOn.active && <InactiveItemBadge />}
      </ListRow>
    </EditableRow>
  ));

  return (
    <Card gap="sm">
      <CardTitle icon="room-service-outline" title="Add-ons" />
      {rows.length > 0 ? rows : <Text color="textMuted">This hotel has no add-ons.</Text>}
      {canEdit && isAtLimit && <FieldMessage hint={LIMIT_HINT} />}
      {canEdit && !isAtLimit && (
        <CardActions>
          <Button
            variant="text"
            icon="plus-circle-outline"
            label="New add-on"
            isOnlineOnly
            onPress={() => setIsAdding(true)}
          />
        </CardActions>
      )}
      {isAdding && <NewAddOnSheet hotelId={hotel.id} onClose={() => setIsAdding(false)} />}
      {editedAddOn && <EditAddOnSheet addOn={editedAddOn} onClose={() => setEditedAddOn(null)} />}
    </Card>
  );
}
