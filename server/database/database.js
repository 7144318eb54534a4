import { camelCase } from 'change-case';
import pg from 'pg';
import { DatabaseUnavailableError } from '../errors.js';
import { hashText } from '../tokens.js';
import { memoizeFunction } from './memoize.js';

/** Without it, a connection whose peer vanished would occupy the pool until TCP gives up. */
const QUERY_TIMEOUT_MS = 30_000;

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, on a primary that a failover demoted
  '25P03', // idle in transaction timeout
  '28', // invalid authorization
  '3D', // the database does not exist
  '53', // insufficient resources
  '55000', // the database does not accept connections
  '57', // operator intervention
];

function isConnectionError(error) {
  if (!(error instanceof pg.DatabaseError)) return true;
  return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => error.code.startsWith(prefix));
}

/** Returns whether the rollback succeeded. */
function tryRollback(transaction) {
  return transaction.queryRows({ text: 'ROLLBACK' }, { isPrepared: false }).then(
    () => true,
    () => false,
  );
}

/**
 * Wraps a pg pool. Statements come from `sql-template-tag`, and rows have camelCase keys.
 *
 * Each distinct statement text is prepared once on each connection, so pass a variable-length list
 * as one array value. Pass `{ isPrepared: false }` when the best plan depends on the values.
 */
export function createDatabase(pool, { queryTimeoutMs = QUERY_TIMEOUT_MS } = {}) {
  const getStatementName = memoizeFunction((text) => hashText(text).toString('base64url'));
  const getPropertyName = memoizeFunction((columnName) => camelCase(columnName));

  function convertRows({ fields, rows }) {
    const propertyNames = fields.map((field) => getPropertyName(field.name));
    // pg's result survives until a major garbage collection. Emptying it frees the raw rows sooner.
    return rows.splice(0).map((values) => {
      const row = {};
      propertyNames.forEach((name, index) => {
        row[name] = values[index];
      });
      return row;
    });
  }

  function createQueryMethods(connection) {
    async function queryRows({ text, values }, { isPrepared = true } = {}) {
      const name = isPrepared ? getStatementName(text) : undefined;
      const query = { name, text, values, rowMode: 'array', query_timeout: queryTimeoutMs };
      try {
        return convertRows(await connection.query(query));
      } catch (error) {
        throw isConnectionError(error) ? new DatabaseUnavailableError(error) : error;
      }
    }

    /** Returns the first row, or undefined. */
    async function queryRow(statement, options) {
      const [row] = await queryRows(statement, options);
      return row;
    }

    return { queryRows, queryRow };
  }

  async function runTransaction(operation) {
    const client = await pool.connect().catch((error) => {
      throw new DatabaseUnavailableError(error);
    });
    const transaction = createQueryMethods(client);
    let isReusable = true;
    try {
      await transaction.queryRows({ text: 'BEGIN' }, { isPrepared: false });
      const result = await operation(transaction);
      await transaction.queryRows({ text: 'COMMIT' }, { isPrepared: false });
      return result;
    } catch (error) {
      isReusable = !(error instanceof DatabaseUnavailableError) && (await tryRollback(transaction));
      throw error;
    } finally {
      // A true argument makes the pool close the connection, which also rolls back.
      client.release(!isReusable);
    }
  }

  return { ...createQueryMethods(pool), runTransaction };
}
