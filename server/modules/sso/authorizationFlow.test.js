import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import {
  completeAuthSession,
  createSsoClient,
  enableSingleSignOn,
  submitProviderLogin,
} from '@wakala/dev/testing/singleSignOn';
import sql from 'sql-template-tag';

const testServer = await setUpTestServer();
after(await enableSingleSignOn(testServer));
const { anonymousClient, clock, db } = testServer;
const { startQuery, startUrl, obtainCode, exchangeCode } = createSsoClient(testServer);
const { email } = await testServer.createUser();

async function obtainCallbackQuery() {
  const callbackUrl = new URL(await submitProviderLogin(startUrl, { email }));
  return Object.fromEntries(callbackUrl.searchParams);
}

function sendCallback(query) {
  return anonymousClient.get('/auth/sso/callback', query);
}

test('the options say that single sign-on is enabled', async () => {
  const { body } = await anonymousClient.get('/auth/options');

  assert.deepEqual(body, { isSsoEnabled: true });
});

test('the redirect to the app carries only a code', async () => {
  const appUrl = await completeAuthSession(startUrl, { email });

  assert.match(appUrl, /^wakala:\/\/sso\?code=[\w-]{43}$/);
});

test('cancelling at the provider redirects to the app with an error', async () => {
  const appUrl = await completeAuthSession(startUrl, { isCancelled: true });

  assert.equal(appUrl, 'wakala://sso?error=access_denied');
});

for (const redirectUrl of ['https://other.example/sso', 'wakala://sso.other']) {
  test(`the unlisted redirect address ${redirectUrl} is refused`, async () => {
    const { status } = await anonymousClient.get('/auth/sso/start', { ...startQuery, redirectUrl });

    assert.equal(status, 400);
  });
}

test('a flow cannot start without a code challenge', async () => {
  const { body } = await anonymousClient.get('/auth/sso/start', { redirectUrl: 'wakala://sso' });

  assert.deepEqual(Object.keys(body.fieldErrors), ['codeChallenge']);
});

test('a callback with a wrong state shows a page instead of redirecting', async () => {
  const query = await obtainCallbackQuery();

  const { status, body } = await sendCallback({ ...query, state: 'wrong' });

  assert.equal(status, 400);
  assert.match(body.toString(), /This sign-in has expired/);
});

test('a callback with the state of another flow yields no code', async () => {
  const query = await obtainCallbackQuery();
  const { state } = await obtainCallbackQuery();

  const { headers } = await sendCallback({ ...query, state });

  assert.equal(headers.get('location'), 'wakala://sso?error=server_error');
});

test('an ID token with another nonce yields no code', async () => {
  const query = await obtainCallbackQuery();
  await db.queryRows(sql`UPDATE sso_attempts SET nonce = 'other'`);

  const { headers } = await sendCallback(query);

  assert.equal(headers.get('location'), 'wakala://sso?error=server_error');
});

test('a callback cannot be replayed', async () => {
  const query = await obtainCallbackQuery();
  await sendCallback(query);

  const { status } = await sendCallback(query);

  assert.equal(status, 400);
});

test('a flow expires after 10 minutes', async () => {
  const query = await obtainCallbackQuery();
  clock.setTime('2027-01-08T09:10:00+03:00');

  const { status } = await sendCallback(query);

  assert.equal(status, 400);
});

test('a code exchanged twice works once', async () => {
  const code = await obtainCode({ email });

  const responses = await Promise.all([exchangeCode(code), exchangeCode(code)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('an app that did not start the flow cannot exchange its code', async () => {
  const code = await obtainCode({ email });

  const { status } = await createSsoClient(testServer).exchangeCode(code);

  assert.equal(status, 401);
});

test('a code expires after a minute', async () => {
  const code = await obtainCode({ email });
  clock.setTime('2027-01-08T09:01:00+03:00');

  const { status } = await exchangeCode(code);

  assert.equal(status, 401);
});
