import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';

const STYLES = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const LOGO_SVG = readFileSync(new URL('logo.svg', import.meta.url), 'utf8');

function renderInstallAdvice(downloadUrl) {
  if (!downloadUrl) {
    return '<p>Ask your administrator how to install Wakala on your phone, then tap the link again.</p>';
  }
  return `<p>Install Wakala on your phone, then tap the link again.</p>
    <a href="${escapeHtml(downloadUrl)}">Get the app</a>`;
}

function renderAppActions(appUrl, downloadUrl) {
  return `<a class="primary" href="${escapeHtml(appUrl)}">Open in Wakala</a>
    <h2>Don’t have the app yet?</h2>
    ${renderInstallAdvice(downloadUrl)}`;
}

/** Replies with a branded HTML page that needs no other resource. With `appUrl`, it links to the app. */
export function sendPage(reply, { title, message, appUrl, downloadUrl }) {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#0A5C2B">
  <meta name="description" content="${escapeHtml(message)}">
  <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
  <title>${escapeHtml(title)} · Wakala</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>${LOGO_SVG}<strong>Wakala</strong>Hotel bookings for partner agencies</header>
  <main>
    <h1>${escapeHtml(title)}</h1>
    <p>${escapeHtml(message)}</p>
    ${appUrl ? renderAppActions(appUrl, downloadUrl) : ''}
  </main>
</body>
</html>`);
}
