import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import useSearchText from '../../hooks/useSearchText';
import { omitEmptyValues } from '../../services/api/requests';
import { EMPTY_DATE_FILTER, hasDateFilter } from './dateFilters';

function createFilter(values) {
  return { status: '', agencyId: '', ...EMPTY_DATE_FILTER, ...omitEmptyValues(values) };
}

/**
 * Holds the search text and the `filter` of the Bookings tab. The route's `params.filter` replaces
 * both. `queryParams` has only the values that narrow the list, so it is empty for all bookings.
 */
export default function useBookingFilter() {
  const navigation = useNavigation();
  const routeFilter = useRoute().params?.filter;
  const { text, setText, search } = useSearchText();
  const [filter, setFilter] = useState(() => createFilter(routeFilter));

  function resetFilter(values) {
    setText('');
    setFilter(createFilter(values));
  }

  // The param is cleared once applied, so that the same filter can be passed again.
  const applyRouteFilter = useEffectEvent((values) => {
    resetFilter(values);
    navigation.setParams({ filter: undefined });
  });
  useEffect(() => {
    if (routeFilter) applyRouteFilter(routeFilter);
  }, [routeFilter]);

  const dateField = hasDateFilter(filter) ? filter.dateField : undefined;
  return {
    text,
    setText,
    filter,
    updateFilter: (values) => setFilter((currentFilter) => ({ ...currentFilter, ...values })),
    resetFilter,
    queryParams: omitEmptyValues({ ...filter, dateField, search }),
  };
}
