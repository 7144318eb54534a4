import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Applies pending migrations. Concurrent callers wait for an advisory lock, so each runs once. */
export function migrateDatabase(databaseUrl) {
  return runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
