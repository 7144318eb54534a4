import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { pressButton, pressOption, typeText } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';
import { openBookingDetail } from '../../testing/openBookingScreens';

const { cancelBooking, clock, createBookingFixture, createConfirmedBooking } = testServer;
const { createUser, getWalletBalance } = testServer;

/** Cancels a booking of 1,620.00 late. With the default policy, 810.00 is refunded. */
async function createCancelledBooking(fixtureOptions) {
  const fixture = await createBookingFixture(fixtureOptions);
  clock.setTime('2027-01-17T09:00:00+03:00');
  return cancelBooking(fixture, await createConfirmedBooking(fixture));
}

async function openRaiseSheet() {
  const booking = await createCancelledBooking();
  const app = await openBookingDetail(await createUser({ role: 'finance' }), booking);
  await pressButton('Raise refund');
  await typeText('New total refund', '1,000');
  await typeText('Note', 'The hotel was overbooked');
  return { app, booking };
}

test('entering an awaited refund credits the wallet and moves it to Settled', async () => {
  const booking = await createCancelledBooking({ cancellationPolicy: null });
  const app = await launchApp({ user: await createUser({ role: 'finance' }) });
  await app.openScreen('Refunds');
  await screen.findByText('Awaiting (1)');
  await pressButton(new RegExp(booking.reference));

  await pressButton('Enter refund');
  await typeText('Refund amount', '12,50');
  await pressButton('Credit SAR 12.50');
  await screen.findByText('Refund saved');
  await pressButton('Back');

  await screen.findByText('No refunds are waiting');
  await pressOption('Settled');
  expect(await screen.findByText('Penalty 1,607.50')).toBeOnTheScreen();
  expect(await getWalletBalance(booking.agencyId)).toBe('3392.50');
});

test('raising a refund shows the difference first, and credits only that', async () => {
  const { booking } = await openRaiseSheet();

  await pressButton('Credit SAR 190.00');

  await screen.findByText('Refund saved');
  expect(await getWalletBalance(booking.agencyId)).toBe('4380.00');
});

test('"Refund all" offers to credit the rest of the total', async () => {
  await openRaiseSheet();

  await pressButton('Refund all');

  expect(screen.getByRole('button', { name: 'Credit SAR 810.00' })).toBeOnTheScreen();
});

test('a refund cannot be lowered', async () => {
  await openRaiseSheet();
  await typeText('New total refund', '800');

  await pressButton('Save refund');

  expect(await screen.findByText('Enter more than the 810.00 already refunded')).toBeOnTheScreen();
});

test('a failed save shows its toast above the sheet, and keeps the form', async () => {
  const { app, booking } = await openRaiseSheet();
  app.network.failNextRequest(`POST /bookings/${booking.id}/refund`);

  await pressButton('Credit SAR 190.00');

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(await sheet.findByText('Can’t reach Wakala')).toBeOnTheScreen();
  expect(sheet.getByLabelText('Note')).toHaveDisplayValue('The hotel was overbooked');
});

test('a refund whose response is lost is reported as saved', async () => {
  const { app, booking } = await openRaiseSheet();
  app.network.dropNextResponse(`POST /bookings/${booking.id}/refund`);

  await pressButton('Credit SAR 190.00');

  expect(await screen.findByText('Refund saved')).toBeOnTheScreen();
});
