import { BOOKING_STATUS_LABELS } from '@wakala/domain/labels';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import AgencyField from '../../components/forms/AgencyField';
import SelectField from '../../components/forms/SelectField';
import { spacing } from '../../constants/theme';
import usePermission from '../../hooks/usePermission';

const STATUS_OPTIONS = [
  { value: '', label: 'All statuses' },
  ...Object.entries(BOOKING_STATUS_LABELS).map(([value, label]) => ({ value, label })),
];

export default function FiltersCard({ form, values }) {
  const canChooseAgency = usePermission('viewAllAgencies');
  const hasFilters = values.agencyId !== '' || values.status !== '';

  function clearFilters() {
    form.setValue('agencyId', '');
    form.setValue('status', '');
  }

  return (
    <Card>
      <CardTitle icon="tune-variant" title="Filters">
        {hasFilters && (
          <Button
            variant="text"
            label="Clear filters"
            onPress={clearFilters}
            style={styles.clearButton}
          />
        )}
      </CardTitle>
      {canChooseAgency && <AgencyField form={form} emptyLabel="All agencies" />}
      <SelectField
        form={form}
        name="status"
        label="Status"
        icon="list-status"
        options={STATUS_OPTIONS}
      />
    </Card>
  );
}

// The negative margin keeps the card's height when the button appears.
const styles = StyleSheet.create({ clearButton: { marginVertical: -spacing.md } });
