import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(import.meta.resolve('@wakala/server/index'));
const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;

/** Runs the production entry as a child process on a free loopback port. */
export function spawnServerProcess(environment) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { PUBLIC_URL: 'http://127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
    });
  }
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);

  return {
    child,
    getOutput: () => output,
    waitForExit: () => exitCodePromise,
    stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCodePromise;
    },
  };
}

/** Resolves once the server listens. `baseUrl` comes from its log, so LOG_LEVEL must include info. */
export function startServerProcess(environment) {
  const serverProcess = spawnServerProcess(environment);
  const { child, getOutput, waitForExit } = serverProcess;
  return new Promise((resolve, reject) => {
    child.stdout.on('data', function detectAddress() {
      const baseUrl = getOutput().match(LISTENING_PATTERN)?.[1];
      if (!baseUrl) return;
      child.stdout.off('data', detectAddress);
      resolve({ ...serverProcess, baseUrl });
    });
    waitForExit().then((exitCode) =>
      reject(new Error(`The server exited with code ${exitCode}: ${getOutput()}`)),
    );
  });
}
