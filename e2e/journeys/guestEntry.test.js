import { fillStay, openNewBooking } from '../support/bookingFlow.js';
import { expect, test } from '../support/fixtures.js';

test('30 guests are entered without leaving the keyboard', async ({ app, page, testServer }) => {
  const { user, hotel, roomType } = await testServer.createBookingFixture();
  await testServer.updateRecord('room_types', roomType.id, { maxOccupancy: 15 });
  await app.signIn(user);
  await openNewBooking(app, hotel.name);
  await app.pressButton('Increase Rooms');
  await fillStay(app);

  for (let guestNumber = 3; guestNumber <= 30; guestNumber += 1) {
    await page.keyboard.press('Enter');
    await page.keyboard.type(`Guest ${guestNumber}`);
  }
  await app.pressButton('Continue');

  await expect(app.findText(/Yusuf Rahman.* \+29$/)).toBeVisible();
});
