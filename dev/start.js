import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { readConfig } from '@wakala/server/config';
import { createContext, systemClock } from '@wakala/server/context';
import { createDatabase } from '@wakala/server/database/database';
import { migrateDatabase } from '@wakala/server/database/migrate';
import { createPool } from '@wakala/server/database/pool';
import { startServer } from '@wakala/server/startServer';
import { DEV_DATABASE_URL, createDatabaseIfMissing } from './databases.js';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, MOBILE_DIRECTORY, PREVIEW_DIRECTORY } from './expoCli.js';
import { LOOPBACK_ADDRESS, findLanAddress, readFreePort, waitUntilListening } from './network.js';
import { seedDatabaseIfEmpty } from './seed/seedDatabase.js';
import { formatSummary } from './summary.js';

/** Stops `expo start` from downloading the DevTools desktop app and broadcasting on the LAN. */
const METRO_DEFAULTS = { EXPO_UNSTABLE_HEADLESS: '1' };

async function resolveAddresses() {
  const host = process.env.LAN_ADDRESS || findLanAddress(networkInterfaces()) || LOOPBACK_ADDRESS;
  const ports = {
    api: await readFreePort(process.env, 'PORT', 3000),
    identityProvider: await readFreePort(process.env, 'IDENTITY_PROVIDER_PORT', 3001),
    metro: await readFreePort(process.env, 'METRO_PORT', 8081),
    preview: await readFreePort(process.env, 'PREVIEW_PORT', 8082),
  };
  return {
    host,
    hasLanAddress: host !== LOOPBACK_ADDRESS,
    ports,
    apiUrl: `http://${host}:${ports.api}`,
    expoUrl: `exp://${host}:${ports.metro}`,
    previewUrl: `http://localhost:${ports.preview}`,
  };
}

function getDevDatabaseName() {
  const databaseName = URL.parse(DEV_DATABASE_URL)?.pathname.slice(1);
  if (!databaseName) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:port/database');
  }
  return decodeURIComponent(databaseName);
}

function buildServerConfig({ host, hasLanAddress, ports, apiUrl, expoUrl }, oidcEnvironment) {
  const previewOrigins = ['localhost', LOOPBACK_ADDRESS, host].map(
    (hostname) => `http://${hostname}:${ports.preview}`,
  );
  const appRedirectUrls = [
    'wakala://sso',
    `${expoUrl}/--/sso`,
    ...previewOrigins.map((origin) => `${origin}/sso`),
  ];
  return readConfig({
    LOG_LEVEL: 'warn',
    ...process.env,
    ...oidcEnvironment,
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: apiUrl,
    HOST: hasLanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS,
    PORT: String(ports.api),
    CORS_ORIGINS: previewOrigins.join(),
    OIDC_APP_REDIRECT_URLS: appRedirectUrls.join(),
  });
}

async function migrateAndSeedDatabase(config) {
  console.log('Preparing the database…');
  await migrateDatabase(config.databaseUrl);
  const pool = createPool(config.databaseUrl);
  const context = createContext({ db: createDatabase(pool), clock: systemClock, config });
  if (await seedDatabaseIfEmpty(context)) console.log('Seeded the empty database.');
  await pool.end();
}

/** Runs `expo start`. When either it or this process exits, so does the other. */
function startMetro(projectDirectory, { port, environment, stdio }) {
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port)], {
    cwd: projectDirectory,
    env: { ...METRO_DEFAULTS, ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });
  metro.on('exit', (exitCode) => process.exit(exitCode));
  process.on('exit', () => metro.kill());
  return waitUntilListening(port);
}

async function startDevelopment() {
  const addresses = await resolveAddresses();
  const { host, ports, apiUrl } = addresses;
  await createDatabaseIfMissing(getDevDatabaseName());

  // Importing oidc-provider prints a warning on Node 20, which would obscure a failure above.
  const { startIdentityProvider } = await import('./identityProvider.js');
  const identityProvider = await startIdentityProvider({
    host,
    port: ports.identityProvider,
    apiUrl,
  });
  const config = buildServerConfig(addresses, identityProvider.environment);
  await migrateAndSeedDatabase(config);
  await startServer(config);

  // The phone's logs go to the terminal, and the preview's to the browser's console.
  await Promise.all([
    startMetro(MOBILE_DIRECTORY, {
      port: ports.metro,
      environment: { API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
      stdio: 'inherit',
    }),
    startMetro(PREVIEW_DIRECTORY, {
      port: ports.preview,
      environment: { EXPO_PUBLIC_API_URL: `http://${LOOPBACK_ADDRESS}:${ports.api}` },
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  ]);
  console.log(formatSummary(addresses));
}

// A process that a signal terminates emits no "exit" event.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

try {
  await startDevelopment();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
