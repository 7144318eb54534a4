export const BATCH_SIZE = 1000;

/** Repeats `statement`, which returns a row for each row it changed, until a batch is not full. */
export async function runBatches(db, statement) {
  let rows;
  do {
    rows = await db.queryRows(statement, { isPrepared: false });
  } while (rows.length === BATCH_SIZE);
}
