import { bookingFilterSchema } from '@wakala/domain/schemas/bookings';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import AgencyField from '../../components/forms/AgencyField';
import DateField from '../../components/forms/DateField';
import Row from '../../components/Row';
import SegmentedControl from '../../components/SegmentedControl';
import BottomSheet from '../../components/sheets/BottomSheet';
import Text from '../../components/Text';
import useCurrentUser from '../../hooks/useCurrentUser';
import usePermission from '../../hooks/usePermission';
import useSchemaForm from '../../hooks/useSchemaForm';
import { omitEmptyValues } from '../../services/api/requests';
import { EMPTY_DATE_FILTER, findMatchingPreset, listCheckInPresets } from './dateFilters';

const formSchema = z.preprocess((values) => omitEmptyValues(values), bookingFilterSchema);

const DATE_FIELD_OPTIONS = [
  { value: 'checkIn', label: 'Check-in date' },
  { value: 'createdAt', label: 'Booking date' },
];

export default function BookingFilterSheet({ filter, onApply, onClose }) {
  const canChooseAgency = usePermission('viewAllAgencies');
  const presets = listCheckInPresets(useCurrentUser().businessDate);
  const form = useSchemaForm(formSchema, filter);
  const values = useWatch({ control: form.control });
  const selectedPreset = findMatchingPreset(presets, values);

  function togglePreset(label) {
    const preset = presets.find((candidate) => candidate.label === label);
    form.reset({
      ...values,
      ...(preset === selectedPreset ? EMPTY_DATE_FILTER : preset.dateFilter),
    });
  }

  const footer = (
    <Row gap="md">
      <Button
        variant="secondary"
        label="Reset"
        onPress={() => onApply({ ...EMPTY_DATE_FILTER, agencyId: '' })}
      />
      <Button label="Show bookings" shouldGrow onPress={form.handleSubmit(() => onApply(values))} />
    </Row>
  );

  return (
    <BottomSheet title="Filter bookings" footer={footer} onClose={onClose}>
      <Column gap="xs">
        <Text variant="label" role="heading">
          Check-in
        </Text>
        <ChipGroup
          label="Check-in"
          canWrap
          options={presets.map(({ label }) => ({ value: label, label }))}
          value={selectedPreset?.label}
          onChange={togglePreset}
        />
      </Column>
      <Column gap="sm">
        <Text variant="label" role="heading">
          Date range
        </Text>
        <SegmentedControl
          label="Date range of"
          options={DATE_FIELD_OPTIONS}
          value={values.dateField}
          onChange={(dateField) => form.setValue('dateField', dateField)}
        />
      </Column>
      <Row gap="md" align="flex-start">
        <Column shouldGrow>
          <DateField form={form} name="startDate" label="From" placeholder="Any date" />
        </Column>
        <Column shouldGrow>
          <DateField
            form={form}
            name="endDate"
            label="To"
            placeholder="Any date"
            minimumDate={values.startDate}
          />
        </Column>
      </Row>
      {canChooseAgency && (
        <>
          <Divider />
          <AgencyField form={form} emptyLabel="All agencies" />
        </>
      )}
    </BottomSheet>
  );
}
