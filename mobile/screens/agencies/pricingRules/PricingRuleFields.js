import { CURRENCY } from '@wakala/domain/money';
import { useWatch } from 'react-hook-form';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import AmountField from '../../../components/forms/AmountField';
import DateField from '../../../components/forms/DateField';
import SegmentedField from '../../../components/forms/SegmentedField';
import Row from '../../../components/Row';
import { useGetHotelQuery } from '../../../services/api/hotelsApi';
import ExamplePrice from './ExamplePrice';
import HotelField from './HotelField';

const TYPE_OPTIONS = [
  { value: 'percentMarkup', label: 'Percentage' },
  { value: 'fixedPerNight', label: 'Fixed amount' },
];
const UNITS_BY_TYPE = { percentMarkup: '%', fixedPerNight: `${CURRENCY} per night` };

export default function PricingRuleFields({ form }) {
  const { hotelId, type, value, validFrom, validTo } = useWatch({ control: form.control });
  const { currentData: hotel } = useGetHotelQuery({ hotelId }, { skip: !hotelId });

  function clearEndDate() {
    form.setValue('validTo', null, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <HotelField form={form} />
      <SegmentedField form={form} name="type" label="Markup type" options={TYPE_OPTIONS} />
      <AmountField
        form={form}
        name="value"
        label="Markup"
        icon="trending-up"
        unit={UNITS_BY_TYPE[type]}
        selectTextOnFocus
      />
      <ExamplePrice type={type} valueText={value} roomType={hotel?.roomTypes[0]} />
      <Row gap="md" align="flex-start">
        <Column shouldGrow>
          <DateField form={form} name="validFrom" label="First check-in" />
        </Column>
        <Column shouldGrow>
          <DateField
            form={form}
            name="validTo"
            label="Last check-in"
            placeholder="No end"
            minimumDate={validFrom}
          />
          {validTo && <Button variant="text" label="Remove end date" onPress={clearEndDate} />}
        </Column>
      </Row>
    </>
  );
}
