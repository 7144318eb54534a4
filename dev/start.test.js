import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { LOOPBACK_ADDRESS } from './network.js';

const ENTRY_PATH = fileURLToPath(new URL('start.js', import.meta.url));

/** Listens on a loopback port, and closes each connection at once. */
async function startRefusingServer() {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return { port: server.address().port, stopServer: promisify(server.close.bind(server)) };
}

async function findFreePort() {
  const { port, stopServer } = await startRefusingServer();
  await stopServer();
  return port;
}

async function runDevCommand(environment) {
  return promisify(execFile)(process.execPath, [ENTRY_PATH], {
    env: {
      LAN_ADDRESS: LOOPBACK_ADDRESS,
      PORT: await findFreePort(),
      IDENTITY_PROVIDER_PORT: await findFreePort(),
      METRO_PORT: await findFreePort(),
      PREVIEW_PORT: await findFreePort(),
      DATABASE_URL: `postgres://postgres@${LOOPBACK_ADDRESS}:${refusingServer.port}/wakala`,
      ...environment,
    },
  });
}

const refusingServer = await startRefusingServer();
after(() => refusingServer.stopServer());

test('an unreachable database ends the command with one line that names DATABASE_URL', async () => {
  await assert.rejects(runDevCommand(), {
    code: 1,
    stdout: '',
    stderr: /^Cannot connect to PostgreSQL at DATABASE_URL: .+\n$/,
  });
});

test('a malformed DATABASE_URL ends the command with one line', async () => {
  await assert.rejects(runDevCommand({ DATABASE_URL: 'wakala_dev' }), {
    code: 1,
    stderr: 'DATABASE_URL must have the form postgres://user:password@host:port/database\n',
  });
});

test('a port in use ends the command with one line that names its variable', async () => {
  const { port } = refusingServer;

  await assert.rejects(runDevCommand({ METRO_PORT: port }), {
    code: 1,
    stdout: '',
    stderr: `Port ${port} is in use: stop the process that uses it, or set METRO_PORT\n`,
  });
});
