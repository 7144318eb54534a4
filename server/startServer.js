import { systemClock } from './context.js';
import { createServer } from './createServer.js';
import { createDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool, verifyConnection } from './database/pool.js';
import { startScheduler } from './jobs/scheduler.js';

/** Migrates, listens and runs the scheduled jobs. SIGINT and SIGTERM let running requests finish. */
export async function startServer(config) {
  const pool = createPool(config.databaseUrl);
  await verifyConnection(pool);
  await migrateDatabase(config.databaseUrl);

  const server = await createServer({ pool, clock: systemClock, config });
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  await server.listen({ host: config.host, port: config.port });
  const stopScheduler = startScheduler(
    { db: createDatabase(pool), clock: systemClock, config },
    server.log,
  );

  signalReceived.then(async () => {
    await Promise.all([server.close(), stopScheduler()]);
    await pool.end();
  });
  return server;
}
