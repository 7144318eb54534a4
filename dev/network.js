import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const PORT_POLLING_INTERVAL_MS = 200;

/** Interfaces of containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|vir|vm|wg)/i;
const LINK_LOCAL_PREFIX = '169.254.';

/** Returns the first LAN address in the result of `os.networkInterfaces()`, or undefined. */
export function findLanAddress(interfaces) {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, assignments]) => assignments)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .find(({ address }) => !address.startsWith(LINK_LOCAL_PREFIX))?.address;
}

async function isPortInUse(port) {
  const socket = connect(port, LOOPBACK_ADDRESS);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns the port that `environment[variableName]` sets, or `defaultPort`, if it is free. */
export async function readFreePort(environment, variableName, defaultPort) {
  const port = Number(environment[variableName] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName} (${environment[variableName]}) must be from 1 to 65535`);
  }
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} is in use: stop the process that uses it, or set ${variableName}`,
    );
  }
  return port;
}

export async function waitUntilListening(port) {
  while (!(await isPortInUse(port))) await delay(PORT_POLLING_INTERVAL_MS);
}
