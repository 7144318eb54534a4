import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { startTestServer } from '@wakala/dev/testing/testServer';

/** Gives each test file the real API on its own database, as the global `testServer`. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.testServer = await startTestServer();
  }

  async teardown() {
    await this.global.testServer?.stopServer();
    await super.teardown();
  }
}
