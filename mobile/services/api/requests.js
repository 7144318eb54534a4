/** The tags that any write to a booking makes stale. "Agency" covers balances and transactions. */
export const BOOKING_WRITE_TAGS = ['Booking', 'Agency', 'Activity'];

/** Drops unset filters, which forms hold as an empty string. */
export function omitEmptyValues(values = {}) {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => (value ?? '') !== ''));
}

/** Defines an infinite query over a list route. `buildRequest(queryArg)` returns `{ url, params }`. */
export function definePagedQuery(builder, { buildRequest, providesTags }) {
  return builder.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => {
      const { url, params } = buildRequest(queryArg);
      return { url, params: omitEmptyValues({ ...params, cursor: pageParam }) };
    },
    providesTags,
  });
}

export function buildIdempotentRequest(method, url, { idempotencyKey, ...data }) {
  return { method, url, data, headers: { 'Idempotency-Key': idempotencyKey } };
}
