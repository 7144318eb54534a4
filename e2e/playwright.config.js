import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium.js';

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 0 },
};

export default defineConfig({
  globalSetup: './support/buildPreview.js',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    timezoneId: 'Asia/Riyadh',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys', use: LARGE_PHONE },
    { name: '390x844', testDir: 'screenshots', use: LARGE_PHONE },
    { name: '360x640', testDir: 'screenshots', use: SMALL_PHONE },
    { name: 'large-text', testDir: 'screenshots', use: { ...SMALL_PHONE, fontScale: 1.3 } },
  ],
});
