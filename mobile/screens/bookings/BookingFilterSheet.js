import DateRangeFields from '../../components/booking/DateRangeFields';
import useBookingFilterForm from '../../components/booking/useBookingFilterForm';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import AgencyField from '../../components/forms/AgencyField';
import Row from '../../components/Row';
import BottomSheet from '../../components/sheets/BottomSheet';
import Text from '../../components/Text';
import useCurrentUser from '../../hooks/useCurrentUser';
import usePermission from '../../hooks/usePermission';
import { EMPTY_DATE_FILTER, findMatchingPreset, listCheckInPresets } from './dateFilters';

export default function BookingFilterSheet({ filter, onApply, onClose }) {
  const canChooseAgency = usePermission('viewAllAgencies');
  const presets = listCheckInPresets(useCurrentUser().businessDate);
  const { form, values } = useBookingFilterForm(filter);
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
        <DateRangeFields form={form} />
      </Column>
      {canChooseAgency && (
        <>
          <Divider />
          <AgencyField form={form} emptyLabel="All agencies" />
        </>
      )}
    </BottomSheet>
  );
}
