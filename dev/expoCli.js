import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../mobile', import.meta.url));
export const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Stops Expo CLI from calling Expo's hosted API and telemetry. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo CLI command to completion, and resolves to `{ stdout, stderr }`. */
export function runExpoCommand(projectDirectory, commandArguments, environment) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
}
