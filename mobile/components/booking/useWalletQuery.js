import usePollingOptions from '../../hooks/usePollingOptions';
import { useGetAgencyQuery } from '../../services/api/agenciesApi';

const POLLING_INTERVAL_MS = 5000;

/** Polls the paying agency, so that a top-up appears without leaving the screen. */
export default function useWalletQuery(agencyId) {
  return useGetAgencyQuery(agencyId, usePollingOptions(POLLING_INTERVAL_MS));
}
