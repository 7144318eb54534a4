import { isRefusal } from './failures';

/** Returns a query's data for its current argument, unless the server has since refused it. */
export function getUsableData(query) {
  return isRefusal(query.error) ? undefined : query.currentData;
}

/** Returns the items of all loaded pages of an infinite query's data. */
export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
