import { expect } from '../support/fixtures.js';
import { test } from '../support/ssoFixtures.js';

test('single sign-on in a browser popup signs the user in', async ({ app, page, testServer }) => {
  const user = await testServer.createUser();
  await page.goto('/');
  const popupPromise = page.waitForEvent('popup');

  await app.pressButton('Use single sign-on');
  const popup = await popupPromise;
  await popup.getByLabel('Email').fill(user.email);
  await popup.getByRole('button', { name: 'Continue' }).click();

  await expect(app.findByLabel('Bookings tab')).toBeVisible();
});
