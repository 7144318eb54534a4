import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { createSsoClient, enableSingleSignOn } from '@wakala/dev/testing/singleSignOn';
import { readConfig } from '../../config.js';

const testServer = await setUpTestServer();
const { anonymousClient, config } = testServer;
const { startQuery } = createSsoClient(testServer);

const ENVIRONMENT = {
  DATABASE_URL: config.databaseUrl,
  PUBLIC_URL: 'https://wakala.example',
  OIDC_ISSUER: 'https://login.example',
  OIDC_CLIENT_ID: 'wakala',
  OIDC_CLIENT_SECRET: 'secret',
};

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

test('incomplete OIDC settings name the missing variable', () => {
  assert.throws(() => readConfig({ ...ENVIRONMENT, OIDC_CLIENT_SECRET: '' }), {
    message: 'OIDC_CLIENT_SECRET: must be set when OIDC_ISSUER is set',
  });
});

test('an https server refuses an http issuer', () => {
  assert.throws(() => readConfig({ ...ENVIRONMENT, OIDC_ISSUER: 'http://login.example' }), {
    message: 'OIDC_ISSUER: must use https when PUBLIC_URL does',
  });
});

test('an unreachable provider redirects to the app with an error', async () => {
  const stopIdentityProvider = await enableSingleSignOn(testServer);
  await stopIdentityProvider();

  const { headers } = await anonymousClient.get('/auth/sso/start', startQuery);

  assert.equal(headers.get('location'), 'wakala://sso?error=server_error');
});
