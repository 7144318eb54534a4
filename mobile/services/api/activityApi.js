import { DEFAULT_PAGE_SIZE } from '@wakala/domain/limits';
import { flattenPages } from '../../utils/queryData';
import { baseApi } from './baseApi';
import { omitEmptyValues } from './requests';

export const ACTIVITY_POLLING_INTERVAL_MS = 30_000;
const RECENT_EVENT_COUNT = 5;

/** Builds the page that follows the event `cursor` from `cachedData`, or returns undefined. */
function findCachedPage(cachedData, cursor) {
  const events = flattenPages(cachedData);
  const cursorIndex = events.findIndex((event) => event.id === cursor);
  if (cursorIndex === -1 || cursorIndex === events.length - 1) return undefined;

  const olderEvents = events.slice(cursorIndex + 1);
  const items = olderEvents.slice(0, DEFAULT_PAGE_SIZE);
  const isLastCachedPage = items.length === olderEvents.length;
  return {
    items,
    nextCursor: isLastCachedPage ? cachedData.pages.at(-1).nextCursor : items.at(-1).id,
  };
}

export const activityApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listActivity: builder.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      // A refetch asks for every loaded page. Events never change, so it requests only the pages
      // that hold new events, and takes the others from the cache.
      queryFn({ queryArg, pageParam: cursor }, { getState }, extraOptions, sendApiRequest) {
        const { data } = activityApi.endpoints.listActivity.select(queryArg)(getState());
        const cachedPage = findCachedPage(data, cursor);
        if (cachedPage) return { data: cachedPage };
        return sendApiRequest({
          url: '/activity',
          params: omitEmptyValues({ ...queryArg, cursor }),
        });
      },
      providesTags: ['Activity'],
    }),
    getRecentActivity: builder.query({
      query: () => ({ url: '/activity', params: { limit: RECENT_EVENT_COUNT } }),
      providesTags: ['Activity'],
    }),
  }),
});

export const { useListActivityInfiniteQuery, useGetRecentActivityQuery } = activityApi;
