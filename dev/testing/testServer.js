import { readConfig } from '@wakala/server/config';
import { createServer } from '@wakala/server/createServer';
import { createDatabase } from '@wakala/server/database/database';
import { migrateDatabase } from '@wakala/server/database/migrate';
import { createPool } from '@wakala/server/database/pool';
import { createTemporaryDatabase, dropDatabase } from '../databases.js';
import { createApiClient } from './apiClient.js';
import { createBookingFixtures } from './bookingFixtures.js';
import { copyBooking, extractPdfText } from './exportFixtures.js';
import { createRecordFixtures } from './recordFixtures.js';
import { createTestClock } from './testClock.js';

/** A download that a test left unread would otherwise keep the server open. */
const CLOSE_TIMEOUT_MS = 300;

/**
 * Starts the real API on a loopback port, with its own empty database and a test clock. The result
 * also holds every fixture function. `environment` overrides the server's settings, and
 * `database`, from createTemporaryDatabase, replaces the empty one.
 */
export async function startTestServer(environment = {}, database) {
  const { databaseName, databaseUrl } = database ?? (await createTemporaryDatabase());
  await migrateDatabase(databaseUrl);
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const pool = createPool(databaseUrl);
  const clock = createTestClock();
  const server = await createServer({ pool, clock, config });
  const baseUrl = await server.listen({ host: config.host, port: config.port });
  // The port is known only after listening.
  config.publicUrl = environment.PUBLIC_URL ?? baseUrl;

  async function stopServer() {
    const timer = setTimeout(() => server.server.closeAllConnections(), CLOSE_TIMEOUT_MS);
    await server.close();
    clearTimeout(timer);
    await pool.end();
    await dropDatabase(databaseName);
  }

  const dependencies = { pool, db: createDatabase(pool), clock, config, baseUrl };
  const recordFixtures = createRecordFixtures(dependencies);
  return {
    ...dependencies,
    ...recordFixtures,
    ...createBookingFixtures(recordFixtures),
    copyBooking,
    extractPdfText,
    server,
    anonymousClient: createApiClient(baseUrl),
    stopServer,
  };
}
