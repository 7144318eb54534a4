import { createExtraAddOns, openConfirm } from '../support/bookingFlow.js';
import { expect, test } from '../support/fixtures.js';

test.beforeEach(async ({ app, testServer }) => {
  const fixture = await testServer.createBookingFixture({ walletBalance: '1700.00' });
  await createExtraAddOns(testServer, fixture);
  await app.signIn(fixture.user);
  await openConfirm(app, fixture.hotel.name);
});

test('a stepper keeps its position when its add-on is chosen', async ({ app }) => {
  const plusButton = app.findByRole('button', 'Increase Breakfast buffet');
  const expectedBox = await plusButton.boundingBox();

  await plusButton.click();

  await app.waitForText('2 selected');
  expect(await plusButton.boundingBox()).toEqual(expectedBox);
});

test('the footer keeps its height when the wallet falls short', async ({ app }) => {
  const totalLabel = app.findText('Grand total');
  const expectedBox = await totalLabel.boundingBox();

  await app.pressButton('Increase Extra bed');

  await app.waitForText('Insufficient wallet balance');
  expect(await totalLabel.boundingBox()).toEqual(expectedBox);
});
