import { countAwaitingRefunds, findRefundPage } from './queries.js';

export async function listRefunds({ db }, query) {
  const [page, awaitingCount] = await Promise.all([
    findRefundPage(db, query),
    countAwaitingRefunds(db),
  ]);
  return { ...page, awaitingCount };
}
