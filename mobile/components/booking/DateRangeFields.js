import { useController, useWatch } from 'react-hook-form';
import Column from '../Column';
import DateField from '../forms/DateField';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';

const DATE_FIELD_OPTIONS = [
  { value: 'checkIn', label: 'Check-in date' },
  { value: 'createdAt', label: 'Booking date' },
];

/** The `dateField`, `startDate` and `endDate` of a form from useBookingFilterForm. */
export default function DateRangeFields({ form }) {
  const { field } = useController({ control: form.control, name: 'dateField' });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  return (
    <Column gap="md">
      <SegmentedControl
        label="Date range of"
        options={DATE_FIELD_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <Row align="flex-start">
        <Column shouldGrow>
          <DateField
            form={form}
            name="startDate"
            label="From"
            placeholder="Any date"
            trailing={null}
          />
        </Column>
        <Column shouldGrow>
          <DateField
            form={form}
            name="endDate"
            label="To"
            placeholder="Any date"
            trailing={null}
            minimumDate={startDate}
          />
        </Column>
      </Row>
    </Column>
  );
}
