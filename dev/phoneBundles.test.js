import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { MOBILE_DIRECTORY, runExpoCommand } from './expoCli.js';

/** The first 8 bytes of a Hermes bytecode file. */
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const NON_RELEASE_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|server|mobile\/testing|node_modules\/(react-dom|react-native-web))\//;

const temporaryDirectory = await mkdtemp(join(tmpdir(), 'wakala-bundles-'));
const releaseDirectory = join(temporaryDirectory, 'release');

function exportRelease(outputDirectory, apiUrl) {
  const commandArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  return runExpoCommand(MOBILE_DIRECTORY, commandArguments, { API_URL: apiUrl });
}

async function readJson(path) {
  return JSON.parse(await readFile(path, 'utf8'));
}

async function getBundlePath(platform) {
  const { fileMetadata } = await readJson(join(releaseDirectory, 'metadata.json'));
  return join(releaseDirectory, fileMetadata[platform].bundle);
}

before(() => exportRelease(releaseDirectory, 'https://api.wakala.example'));
after(() => rm(temporaryDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle is Hermes bytecode`, async () => {
    const bundle = await readFile(await getBundlePath(platform));

    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
  });

  test(`the ${platform} bundle holds the app and no development code`, async () => {
    const { sources } = await readJson(`${await getBundlePath(platform)}.map`);

    assert.ok(sources.includes('/mobile/App.js'));
    assert.deepEqual(
      sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}

for (const apiUrl of ['http://api.wakala.example', undefined]) {
  test(`a release with API_URL (${apiUrl}) is refused`, async () => {
    await assert.rejects(exportRelease(join(temporaryDirectory, 'refused'), apiUrl), {
      stderr: /API_URL \(.+\) must be an https URL in a release build/,
    });
  });
}
