import { fileURLToPath } from 'node:url';
import { test as baseTest, expect } from '@playwright/test';
import { DEFAULT_TEST_TIME } from '@wakala/dev/testing/testClock';
import { startTestServer } from '@wakala/dev/testing/testServer';
import { createAppDriver } from './appDriver.js';
import { servePreview } from './servePreview.js';

const ANIMATION_DURATION_MS = 400;

export { expect };

export const test = baseTest.extend({
  safeAreaInsets: [{}, { option: true }],
  serverEnvironment: [{}, { option: true }],

  // Playwright requires the first parameter of a fixture to be a destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  async baseURL({}, use) {
    const { previewUrl, stopPreview } = await servePreview();
    await use(previewUrl);
    stopPreview();
  },

  /** The real API on an empty database, with its fixture functions. */
  async testServer({ baseURL, serverEnvironment }, use) {
    const testServer = await startTestServer({ CORS_ORIGINS: baseURL, ...serverEnvironment });
    await use(testServer);
    await testServer.stopServer();
  },

  async app({ page, testServer, safeAreaInsets }, use) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    const cdpSession = await page.context().newCDPSession(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.clock.setSystemTime(DEFAULT_TEST_TIME);
    await page.context().addInitScript((apiUrl) => {
      window.WAKALA_API_URL = apiUrl;
    }, testServer.baseUrl);
    await use(createAppDriver(page, testServer));
    expect(pageErrors).toEqual([]);
  },

  /** Saves output/<viewport>/<name>.png. */
  async captureScreen({ page }, use, testInfo) {
    await use(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const path = fileURLToPath(
        new URL(`../output/${testInfo.project.name}/${name}.png`, import.meta.url),
      );
      await page.screenshot({ path });
    });
  },
});
