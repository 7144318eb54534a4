import useIsOnline from '../../hooks/useIsOnline';
import FailureState from './FailureState';
import Skeleton from './Skeleton';

/** What a query without usable data shows: a skeleton, or why it failed. */
export default function QueryPlaceholder({ query, subject }) {
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) return <Skeleton />;
  return <FailureState failure={query.error} subject={subject} onRetry={query.refetch} />;
}
