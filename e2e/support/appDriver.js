import { hashPassword } from '@wakala/server/modules/auth/passwords';

const PASSWORD = 'end-to-end password';

/** User actions on the preview. A string name matches exactly; pass a RegExp to match a part. */
export function createAppDriver(page, testServer) {
  // A sheet comes last in the document, above the screen that it covers.
  const findTopmost = (locator) => locator.filter({ visible: true }).last();
  const findByRole = (role, name) => findTopmost(page.getByRole(role, { name, exact: true }));
  const findByLabel = (label) => findTopmost(page.getByLabel(label, { exact: true }));
  const findText = (text) => findTopmost(page.getByText(text, { exact: true }));

  const driver = {
    findByRole,
    findByLabel,
    findText,
    waitForText: (text) => findText(text).waitFor(),
    scrollToText: (text) =>
      findText(text).evaluate((element) => element.scrollIntoView({ block: 'center' })),
    pressButton: (name) => findByRole('button', name).click(),
    pressOption: (name) => findByRole('radio', name).click(),
    openTab: (title) => findByLabel(`${title} tab`).click(),
    typeText: (label, text) => findByLabel(label).fill(text),
    selectOption: (label, optionLabel) =>
      findByRole('combobox', label).selectOption({ label: optionLabel }),

    async pickDate(label, date) {
      await driver.pressButton(label);
      await driver.typeText('Date', date);
      await driver.pressButton('Set date');
    },

    /** Opens the app at `path`, such as "/bookings/1", and signs in as a fixture user. */
    async signIn(user, path = '/') {
      await testServer.updateRecord('users', user.id, {
        passwordHash: await hashPassword(PASSWORD),
      });
      await page.goto(path);
      await driver.typeText('Work email', user.email);
      await driver.typeText('Password', PASSWORD);
      await driver.pressButton('Sign in');
      await page.getByLabel('Work email').waitFor({ state: 'detached' });
    },

    async setOnline(isOnline) {
      await page.context().setOffline(!isOnline);
      // NetInfo listens to this event, which Chromium's offline emulation does not always send.
      await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    },

    /** API requests to `pathname` never get a response. */
    stallRequests: (pathname) => page.route(`${testServer.baseUrl}${pathname}*`, () => {}),
    /** API requests to `pathname` fail with a network error. */
    failRequests: (pathname) =>
      page.route(`${testServer.baseUrl}${pathname}*`, (route) => route.abort()),
  };
  return driver;
}
