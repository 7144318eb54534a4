import usePollingOptions from '../../hooks/usePollingOptions';
import {
  ACTIVITY_POLLING_INTERVAL_MS,
  useGetRecentActivityQuery,
} from '../../services/api/activityApi';
import { useGetAgencyQuery } from '../../services/api/agenciesApi';
import { useGetDashboardQuery } from '../../services/api/dashboardApi';

/**
 * Loads and polls what the Dashboard shows. `agencyId` is null for staff, who have no wallet.
 * Refetching the returned `dashboardQuery` also refetches the other two queries.
 */
export default function useDashboardQueries(days, agencyId) {
  const pollingOptions = usePollingOptions(ACTIVITY_POLLING_INTERVAL_MS);
  const dashboardQuery = useGetDashboardQuery(days, pollingOptions);
  const activityQuery = useGetRecentActivityQuery(undefined, pollingOptions);
  const agencyQuery = useGetAgencyQuery(agencyId, { ...pollingOptions, skip: !agencyId });

  function refetchAll() {
    const queries = [dashboardQuery, activityQuery, agencyQuery];
    return Promise.all(
      queries.filter((query) => !query.isUninitialized).map((query) => query.refetch()),
    );
  }

  // While a new value of `days` loads, the previous one's data is shown instead of a skeleton.
  const interimData = dashboardQuery.isFetching ? dashboardQuery.data : undefined;
  return {
    dashboardQuery: {
      ...dashboardQuery,
      currentData: dashboardQuery.currentData ?? interimData,
      refetch: refetchAll,
    },
    activityQuery,
    agencyQuery,
  };
}
