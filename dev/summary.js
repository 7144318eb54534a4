import { renderUnicodeCompact } from 'uqr';
import { DEV_PASSWORD, LOGINS } from './seed/logins.js';

const LABEL_WIDTH = 30;

function formatRow(label, value) {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

/** Returns the text that `npm run dev` prints once every server listens. */
export function formatSummary({ hasLanAddress, apiUrl, expoUrl, previewUrl }) {
  const phoneInstructions = hasLanAddress
    ? `${renderUnicodeCompact(expoUrl)}\nScan this with a phone on the same Wi-Fi to open the app in Expo Go.`
    : 'This computer has no LAN address, so only a simulator or the preview can open the app.';
  return [
    '',
    phoneInstructions,
    '',
    'Wakala is running. Press Ctrl-C to stop it.',
    formatRow('Phone app (Metro)', expoUrl),
    formatRow('Browser preview', previewUrl),
    formatRow('API', apiUrl),
    '',
    `Test logins, with the password ${DEV_PASSWORD} or with single sign-on:`,
    ...LOGINS.map(({ email, description }) => formatRow(email, description)),
    '',
  ].join('\n');
}
