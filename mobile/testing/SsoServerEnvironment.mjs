import { completeAuthSession, enableSingleSignOn } from '@wakala/dev/testing/singleSignOn';
import ServerEnvironment from './ServerEnvironment.mjs';

/** Adds the stand-in identity provider. `testServer.completeAuthSession` acts as the system browser. */
export default class SsoServerEnvironment extends ServerEnvironment {
  async setup() {
    await super.setup();
    this.stopIdentityProvider = await enableSingleSignOn(this.global.testServer);
    this.global.testServer.completeAuthSession = completeAuthSession;
  }

  async teardown() {
    await this.stopIdentityProvider?.();
    await super.teardown();
  }
}
