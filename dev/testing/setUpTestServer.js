import { after, afterEach } from 'node:test';
import { startTestServer } from './testServer.js';

/** Starts a test server for the current node:test file. The clock is reset after each test. */
export async function setUpTestServer(environment) {
  const testServer = await startTestServer(environment);
  afterEach(() => testServer.clock.resetTime());
  after(() => testServer.stopServer());
  return testServer;
}
