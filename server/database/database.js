import { camelCase } from 'change-case';
import pg from 'pg';
import { DatabaseUnavailableError } from '../errors.js';
import { hashText } from '../tokens.js';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

function isConnectionError(error) {
  return !(error instanceof pg.DatabaseError) || UNAVAILABLE_SQLSTATE_PATTERN.test(error.code);
}

function memoizeFunction(computeValue) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) cache.set(key, computeValue(key));
    return cache.get(key);
  };
}

/**
 * Wraps a pg pool. Statements come from `sql-template-tag`, and rows have camelCase keys.
 *
 * Each distinct statement text is prepared once on each connection, so pass a variable-length list
 * as one array value. Pass `{ isPrepared: false }` when the best plan depends on the values.
 */
export function createDatabase(pool) {
  const getStatementName = memoizeFunction((text) => hashText(text).toString('base64url'));
  const getPropertyName = memoizeFunction((columnName) => camelCase(columnName));

  function convertRows({ fields, rows }) {
    const propertyNames = fields.map((field) => getPropertyName(field.name));
    return rows.map((values) => {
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
      try {
        return convertRows(await connection.query({ name, text, values, rowMode: 'array' }));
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
    let rollbackError;
    try {
      await transaction.queryRows({ text: 'BEGIN' }, { isPrepared: false });
      const result = await operation(transaction);
      await transaction.queryRows({ text: 'COMMIT' }, { isPrepared: false });
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((cause) => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      // An error argument makes the pool close the connection instead of reusing it.
      client.release(rollbackError);
    }
  }

  return { ...createQueryMethods(pool), runTransaction };
}
