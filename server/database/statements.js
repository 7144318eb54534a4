import { snakeCase } from 'change-case';
import pg from 'pg';
import sql, { join, raw } from 'sql-template-tag';
import { memoizeFunction } from './memoize.js';

const quoteIdentifier = memoizeFunction((name) => raw(pg.escapeIdentifier(snakeCase(name))));

function getDefinedEntries(values) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

/** An INSERT of the defined camelCase properties of `values`. */
export function buildInsertSql(tableName, values) {
  const entries = getDefinedEntries(values);
  return sql`
    INSERT INTO ${quoteIdentifier(tableName)} (${join(entries.map(([name]) => quoteIdentifier(name)))})
    VALUES (${join(entries.map(([, value]) => value))})`;
}

/** Inserts the defined camelCase properties of `values`, and returns the row. */
export function insertRow(db, tableName, values) {
  return db.queryRow(sql`${buildInsertSql(tableName, values)} RETURNING *`);
}

/** Sets the defined camelCase properties of `values`. Returns the row, or undefined if none has `id`. */
export function updateRow(db, tableName, id, values) {
  const table = quoteIdentifier(tableName);
  const assignments = getDefinedEntries(values).map(
    ([name, value]) => sql`${quoteIdentifier(name)} = ${value}`,
  );
  if (assignments.length === 0) return findRow(db, tableName, id);
  return db.queryRow(sql`UPDATE ${table} SET ${join(assignments)} WHERE id = ${id} RETURNING *`);
}

export function findRow(db, tableName, id) {
  return db.queryRow(sql`SELECT * FROM ${quoteIdentifier(tableName)} WHERE id = ${id}`);
}

/** Locks a row until the transaction ends. FOR UPDATE would also block foreign key checks. */
export function lockRow(db, tableName, id) {
  return db.queryRow(
    sql`SELECT * FROM ${quoteIdentifier(tableName)} WHERE id = ${id} FOR NO KEY UPDATE`,
  );
}

/** Joins SQL conditions with AND. Falsy items are skipped: write `status && sql`...``. */
export function joinConditions(conditions) {
  return join([sql`true`, ...conditions.filter(Boolean)], ' AND ');
}

export function escapeLikePattern(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** Formats a timestamptz expression as an ISO string in UTC, for use inside a JSON value. */
export function formatTimestampSql(expression) {
  return sql`to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Builds a page from up to `limit + 1` rows. The extra row shows that another page exists. */
function createPage(rows, limit) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : null };
}

/** Runs an ordered SELECT that has no LIMIT, and returns `{ items, nextCursor }`. */
export async function queryPage(db, statement, limit) {
  const rows = await db.queryRows(sql`${statement} LIMIT ${limit + 1}`, { isPrepared: false });
  return createPage(rows, limit);
}
