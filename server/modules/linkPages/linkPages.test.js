import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createAgencyUsers,
  createInvite,
  createPasswordReset,
} from '@wakala/dev/testing/accountFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const testServer = await setUpTestServer({ APP_DOWNLOAD_URL: 'https://apps.example/wakala' });
const { agent, adminClient } = await createAgencyUsers(testServer);

async function fetchPage(url) {
  const response = await fetch(url);
  return { status: response.status, headers: response.headers, html: await response.text() };
}

for (const [kind, createLink] of [
  ['invites', () => createInvite(adminClient)],
  ['password-resets', () => createPasswordReset(adminClient, agent)],
]) {
  test(`the ${kind} page links to the app`, async () => {
    const { url, token } = await createLink();

    const { html } = await fetchPage(url);

    assert.match(html, new RegExp(`href="wakala://${kind}/${token}"`));
  });

  test(`fetching the ${kind} page does not consume the link`, async () => {
    const { url, token } = await createLink();

    await fetchPage(url);

    assert.equal((await testServer.anonymousClient.get(`/${kind}/${token}`)).status, 200);
  });

  test(`the ${kind} page of an expired link says whom to ask`, async () => {
    const { url } = await createLink();
    testServer.clock.setTime('2027-02-01T09:00:00+03:00');

    const { status, html } = await fetchPage(url);

    assert.equal(status, 410);
    assert.match(html, /This link has expired<\/h1>\s*<p>Ask the administrator who sent it/);
  });
}

test('a page offers the app from APP_DOWNLOAD_URL', async () => {
  const { url } = await createInvite(adminClient);

  const { html } = await fetchPage(url);

  assert.match(html, /<a href="https:\/\/apps\.example\/wakala">Get the app/);
});

test('a page keeps its token out of caches and Referer headers', async () => {
  const { url } = await createInvite(adminClient);

  const { headers } = await fetchPage(url);

  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
});

test('markup in an agency’s name stays text', async () => {
  const users = await createAgencyUsers(testServer, { name: '"><b>#x' });
  const { url } = await createInvite(users.adminClient);

  const { html } = await fetchPage(url);

  assert.match(html, /&quot;&gt;&lt;b&gt;#x/);
  assert.doesNotMatch(html, /<b>/);
});

test('an unknown token is not echoed', async () => {
  const { html } = await fetchPage(`${testServer.baseUrl}/links/invites/%3Cb%3Emistyped`);

  assert.match(html, /This link is not valid/);
  assert.doesNotMatch(html, /mistyped/);
});
