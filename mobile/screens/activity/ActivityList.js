import { useState } from 'react';
import ListSegment from '../../components/ListSegment';
import PagedList from '../../components/PagedList';
import { sizes } from '../../constants/theme';
import usePollingOptions from '../../hooks/usePollingOptions';
import {
  ACTIVITY_POLLING_INTERVAL_MS,
  useListActivityInfiniteQuery,
} from '../../services/api/activityApi';
import { formatDay, formatTime } from '../../utils/timestamps';
import ActivityRow from './ActivityRow';

function renderEvent(event, index, events) {
  return (
    <ListSegment items={events} index={index} getGroupTitle={({ at }) => formatDay(at)}>
      <ActivityRow event={event} timeText={formatTime(event.at)} />
    </ListSegment>
  );
}

/** The feed, grouped by day. `agencyId` is "" for every agency that the user can access. */
export default function ActivityList({ agencyId, emptyState }) {
  // Polling pauses while the list is scrolled, because a new event would move the visible rows.
  const [isScrolled, setIsScrolled] = useState(false);
  const pollingOptions = usePollingOptions(isScrolled ? 0 : ACTIVITY_POLLING_INTERVAL_MS);
  const query = useListActivityInfiniteQuery({ agencyId }, pollingOptions);

  return (
    <PagedList
      query={query}
      gap="none"
      emptyState={emptyState}
      renderItem={renderEvent}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > sizes.touchTarget)}
    />
  );
}
