import { fileURLToPath } from 'node:url';
import { test as baseTest, expect } from '@playwright/test';
import { DEFAULT_TEST_TIME } from '@wakala/dev/testing/testClock';
import { startTestServer } from '@wakala/dev/testing/testServer';
import { createAppDriver } from './appDriver.js';
import { servePreview } from './servePreview.js';

const ANIMATION_DURATION_MS = 400;

const FONT_SIZES = [12, 14, 16, 18, 24, 32];
const LINE_HEIGHTS = [16, 20, 22, 24, 30, 38];

/** Imitates the system's text size, by overriding the inline styles of the theme's typography. */
function buildFontScaleCss(fontScale) {
  const buildRules = (property, values) =>
    values.map(
      (value) =>
        `[style*="${property}: ${value}px"]:not([style*="MaterialDesignIcons"]) { ${property}: ${value * fontScale}px !important; }`,
    );
  return [...buildRules('font-size', FONT_SIZES), ...buildRules('line-height', LINE_HEIGHTS)].join(
    '\n',
  );
}

export { expect };

export const test = baseTest.extend({
  safeAreaInsets: [{}, { option: true }],
  fontScale: [1, { option: true }],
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

  /** Saves output/<project>/<name>.png. */
  async captureScreen({ page, fontScale }, use, testInfo) {
    await use(async (name) => {
      await page.addStyleTag({ content: buildFontScaleCss(fontScale) });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const path = fileURLToPath(
        new URL(`../output/${testInfo.project.name}/${name}.png`, import.meta.url),
      );
      await page.screenshot({ path });
    });
  },
});
