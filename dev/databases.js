import { randomBytes } from 'node:crypto';
import { createPool, verifyConnection } from '@wakala/server/database/pool';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/wakala_dev';

/** Returns the URL of the database `databaseName` on the server of DATABASE_URL. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function queryMaintenanceDatabase(text, values) {
  const pool = createPool(getDatabaseUrl('postgres'));
  try {
    await verifyConnection(pool);
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseName) {
  const { rowCount } = await queryMaintenanceDatabase(
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseName) {
  await queryMaintenanceDatabase(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}

/** Creates an empty, unmigrated database with a random name. */
export async function createTemporaryDatabase() {
  const databaseName = `wakala_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  return { databaseName, databaseUrl: getDatabaseUrl(databaseName) };
}
