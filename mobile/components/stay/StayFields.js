import { MAX_ROOMS } from '@wakala/domain/limits';
import { formatMoney } from '@wakala/domain/money';
import { formatCount } from '@wakala/domain/text';
import { useWatch } from 'react-hook-form';
import Card from '../Card';
import Column from '../Column';
import SelectField from '../forms/SelectField';
import QuantityStepper from '../QuantityStepper';
import Row from '../Row';
import Text from '../Text';
import GuestsCard from './GuestsCard';
import StayDatesField from './StayDatesField';

function createOption({ id, name, nightlyRate }) {
  return { value: id, label: nightlyRate ? `${name} · ${formatMoney(nightlyRate)}` : name };
}

/** The room type, dates, room count and guests of a useStayForm. `children` precede the room type. */
export default function StayFields({ form, roomTypes, children }) {
  const [roomTypeId, rooms] = useWatch({ control: form.control, name: ['roomTypeId', 'rooms'] });
  const roomType = roomTypes.find(({ id }) => id === roomTypeId);
  const capacity = rooms * (roomType?.maxOccupancy ?? 1);

  function stepRooms(step) {
    const roomCount = Math.min(Math.max(form.getValues('rooms') + step, 1), MAX_ROOMS);
    form.setValue('rooms', roomCount, { shouldDirty: true });
  }

  return (
    <>
      <Card>
        {children}
        <SelectField
          form={form}
          name="roomTypeId"
          label="Room type"
          icon="bed-king-outline"
          options={roomTypes.map(createOption)}
        />
        <StayDatesField form={form} stopSales={roomType?.stopSales ?? []} />
        <Row>
          <Column shouldGrow>
            <Text variant="subtitle">Rooms</Text>
            <Text variant="caption" color="textMuted">
              Sleeps up to {formatCount(capacity, 'guest')}
            </Text>
          </Column>
          <QuantityStepper label="Rooms" value={rooms} min={1} max={MAX_ROOMS} onStep={stepRooms} />
        </Row>
      </Card>
      <GuestsCard form={form} capacity={capacity} />
    </>
  );
}
