import { enableSingleSignOn } from '@wakala/dev/testing/singleSignOn';
import { test as baseTest } from './fixtures.js';

/** Connects `testServer` to the stand-in identity provider. */
export const test = baseTest.extend({
  async testServer({ testServer, baseURL }, use) {
    const stopIdentityProvider = await enableSingleSignOn(testServer, {
      OIDC_APP_REDIRECT_URLS: `${baseURL}/sso`,
    });
    await use(testServer);
    await stopIdentityProvider();
  },
});
