import { BOOKING_STATUS_LABELS } from '@wakala/domain/labels';
import { StyleSheet } from 'react-native';
import ChipGroup from '../../components/ChipGroup';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import useCurrentUser from '../../hooks/useCurrentUser';
import { useGetAgencyQuery } from '../../services/api/agenciesApi';
import { EMPTY_DATE_FILTER, describeDateFilter, hasDateFilter } from './dateFilters';
import FilterChip from './FilterChip';

const STATUS_OPTIONS = [
  { value: '', label: 'All' },
  ...Object.entries(BOOKING_STATUS_LABELS).map(([value, label]) => ({ value, label })),
];

/** The status chips, and a removable chip for each filter of the sheet. */
export default function BookingFilterBar({ filter, onChange }) {
  const { businessDate } = useCurrentUser();
  const hasDates = hasDateFilter(filter);
  const hasAgency = filter.agencyId !== '';
  const { currentData: agency } = useGetAgencyQuery(filter.agencyId, { skip: !hasAgency });
  return (
    <>
      <ChipGroup
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      {(hasDates || hasAgency) && (
        <Row canWrap style={styles.activeFilters}>
          {hasDates && (
            <FilterChip
              icon="calendar-range"
              label={describeDateFilter(filter, businessDate)}
              onRemove={() => onChange(EMPTY_DATE_FILTER)}
            />
          )}
          {hasAgency && (
            <FilterChip
              icon="briefcase-outline"
              label={agency?.name ?? 'One agency'}
              onRemove={() => onChange({ agencyId: '' })}
            />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  activeFilters: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
