import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { createTemporaryDatabase, dropDatabase } from '@wakala/dev/databases';
import { spawnServerProcess, startServerProcess } from '@wakala/dev/testing/serverProcess';
import { createPool } from '../database/pool.js';

async function createEmptyDatabase(testContext) {
  const { databaseName, databaseUrl } = await createTemporaryDatabase();
  testContext.after(() => dropDatabase(databaseName));
  return databaseUrl;
}

/** Returns the port of a loopback server that ends each connection without a reply. */
async function startClosingServer(testContext) {
  const server = createServer((socket) => socket.resume().end()).listen(0, '127.0.0.1');
  testContext.after(() => server.close());
  await once(server, 'listening');
  return server.address().port;
}

async function runUntilExit(environment) {
  const { waitForExit, getOutput } = spawnServerProcess(environment);
  return { exitCode: await waitForExit(), output: getOutput() };
}

test('two processes that start at once apply each migration once', async (testContext) => {
  const environment = { DATABASE_URL: await createEmptyDatabase(testContext) };
  const pool = createPool(environment.DATABASE_URL);
  testContext.after(() => pool.end());
  const startAndStop = async () => (await startServerProcess(environment)).stopProcess();

  const exitCodes = await Promise.all([startAndStop(), startAndStop()]);

  const { rows } = await pool.query('SELECT name FROM migrations ORDER BY name');
  assert.deepEqual(exitCodes, [0, 0]);
  assert.deepEqual(
    rows.map(({ name }) => `${name}.sql`),
    await readdir(new URL('../migrations', import.meta.url)),
  );
});

test('an unreachable database ends the process with one line that names DATABASE_URL', async (testContext) => {
  const port = await startClosingServer(testContext);

  const result = await runUntilExit({
    DATABASE_URL: `postgres://wakala:database-password@127.0.0.1:${port}/wakala`,
  });

  assert.deepEqual(result, {
    exitCode: 1,
    output: 'Cannot connect to PostgreSQL at DATABASE_URL: Connection terminated unexpectedly\n',
  });
});

test('a port in use ends the process with one line that names the port', async (testContext) => {
  const port = await startClosingServer(testContext);

  const result = await runUntilExit({
    DATABASE_URL: await createEmptyDatabase(testContext),
    PORT: port,
  });

  assert.deepEqual(result, {
    exitCode: 1,
    output: `listen EADDRINUSE: address already in use 127.0.0.1:${port}\n`,
  });
});

test('invalid settings end the process with one line that names each variable', async () => {
  const result = await runUntilExit({ PUBLIC_URL: 'wakala.example', BUSINESS_TIME_ZONE: 'Riyadh' });

  assert.deepEqual(result, {
    exitCode: 1,
    output:
      'DATABASE_URL: must be set to a PostgreSQL connection URL; ' +
      'PUBLIC_URL: must be an http or https URL; ' +
      'BUSINESS_TIME_ZONE: must be an IANA time zone\n',
  });
});
