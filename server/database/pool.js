import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const SESSION_SETTINGS = [
  'DateStyle=ISO',
  // JIT compilation takes longer than any of this server's queries.
  'jit=off',
  // Frees the agency lock of a server process that froze or lost its network.
  'idle_in_transaction_session_timeout=30s',
];
const { DATE, TIMESTAMPTZ } = pg.types.builtins;

/** Dates stay "YYYY-MM-DD", since a local Date shifts the day. Timestamps become ISO strings. */
function createTypeOverrides() {
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return types;
}

/**
 * A lost connection emits "error", which ends the process unless it has a listener. There is
 * nothing to do: the running query rejects, and the pool discards the client.
 */
function ignoreConnectionError() {}

export function createPool(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    types: createTypeOverrides(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

/** Rejects with a one-line message that names DATABASE_URL, without its password. */
export async function verifyConnection(pool) {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`,
      { cause: error },
    );
  }
}
