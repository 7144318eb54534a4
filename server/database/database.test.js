import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '@wakala/dev/databases';
import sql from 'sql-template-tag';
import { createDatabase } from './database.js';
import { createPool } from './pool.js';

const { databaseName, databaseUrl } = await createTemporaryDatabase();
const pool = createPool(databaseUrl);
const db = createDatabase(pool);

after(async () => {
  await pool.end();
  await dropDatabase(databaseName);
});

test('a row has camelCase keys, and its date stays a string', async () => {
  const row = await db.queryRow(sql`SELECT date '2027-03-10' AS check_in`);

  assert.deepEqual(row, { checkIn: '2027-03-10' });
});

test('a transaction whose operation throws is rolled back', async () => {
  const transactionPromise = db.runTransaction(async (transaction) => {
    await transaction.queryRows(sql`CREATE TABLE uncommitted ()`);
    throw new Error('Operation failed');
  });

  await assert.rejects(transactionPromise, { message: 'Operation failed' });
  assert.deepEqual(await db.queryRow(sql`SELECT to_regclass('uncommitted') AS oid`), { oid: null });
});

test('a statement error keeps its SQLSTATE', async () => {
  await assert.rejects(db.queryRow(sql`SELECT 1 / 0`), { code: '22012' });
});

test('a connection that PostgreSQL refuses is reported as SERVICE_UNAVAILABLE', async () => {
  const missingDb = createDatabase(createPool(getDatabaseUrl(`${databaseName}_missing`)));

  await assert.rejects(missingDb.queryRow(sql`SELECT 1`), { code: 'SERVICE_UNAVAILABLE' });
});

test('a statement that exceeds the query timeout is reported as SERVICE_UNAVAILABLE', async () => {
  const { runTransaction } = createDatabase(pool, { queryTimeoutMs: 50 });

  const transactionPromise = runTransaction(({ queryRow }) => queryRow(sql`SELECT pg_sleep(60)`));

  await assert.rejects(transactionPromise, { code: 'SERVICE_UNAVAILABLE' });
});
