/** At 3 UTF-8 bytes a character, this stays under 1 MB. Android cannot read an entry over 2 MB. */
const MAX_CACHE_CHARACTERS = 300_000;

/** Matches the endpoints whose data is valid only when fresh, or whose argument is a secret. */
const TRANSIENT_ENDPOINT_PATTERN = /(Quote|Estimate|WalletSummary|Invite|PasswordReset)$/;

function isPersistable({ data, error, endpointName, originalArgs }) {
  const isRefused = error?.status === 403 || error?.status === 404;
  return (
    data !== undefined &&
    !isRefused &&
    !originalArgs?.search &&
    !TRANSIENT_ENDPOINT_PATTERN.test(endpointName)
  );
}

/** Stores an entry as fulfilled, since a restored pending entry would never be fetched again. */
function compactEntry({ data, error, direction, ...entry }) {
  const firstPage = data.pages && {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
  return { ...entry, status: 'fulfilled', data: firstPage ?? data };
}

function isUnfilteredList({ data, originalArgs }) {
  return Boolean(data.pages) && !Object.values(originalArgs ?? {}).some(Boolean);
}

function compareByPriority([, left], [, right]) {
  return (
    Number(isUnfilteredList(right)) - Number(isUnfilteredList(left)) ||
    right.fulfilledTimeStamp - left.fulfilledTimeStamp
  );
}

/** Returns the RTK Query entries to store: unfiltered lists, then the newest others that fit. */
export function selectPersistedQueries(queries) {
  const candidates = Object.entries(queries).filter(([, entry]) => isPersistable(entry));
  const persistedQueries = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of candidates.sort(compareByPriority)) {
    const compactedEntry = compactEntry(entry);
    characterCount += JSON.stringify([cacheKey, compactedEntry]).length;
    if (characterCount > MAX_CACHE_CHARACTERS) break;
    persistedQueries[cacheKey] = compactedEntry;
  }
  return persistedQueries;
}
