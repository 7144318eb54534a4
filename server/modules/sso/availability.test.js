import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { createSsoClient, enableSingleSignOn } from '@wakala/dev/testing/singleSignOn';

const testServer = await setUpTestServer();
const { anonymousClient, config } = testServer;
const { startQuery } = createSsoClient(testServer);

afterEach(() => {
  config.oidc = undefined;
});

test('without OIDC settings, the options say that single sign-on is disabled', async () => {
  const { body } = await anonymousClient.get('/auth/options');

  assert.deepEqual(body, { isSsoEnabled: false });
});

test('without OIDC settings, starting a flow gets 404', async () => {
  const { status } = await anonymousClient.get('/auth/sso/start', startQuery);

  assert.equal(status, 404);
});

test('an unreachable provider redirects to the app with an error', async () => {
  const stopIdentityProvider = await enableSingleSignOn(testServer);
  await stopIdentityProvider();

  const { headers } = await anonymousClient.get('/auth/sso/start', startQuery);

  assert.equal(headers.get('location'), 'wakala://sso?error=server_error');
});
