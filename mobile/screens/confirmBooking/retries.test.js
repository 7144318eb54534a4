import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, runAndFlush } from '../../testing/interactions';
import { openConfirmWithAddOns } from '../../testing/openConfirm';

const { clock, createBookingFixture, getWalletBalance, updateRecord } = testServer;

const CONFIRM_ROUTE = 'POST /bookings/confirm';

async function confirmWithLostResponse(fixture) {
  const app = await openConfirmWithAddOns(fixture);
  app.network.dropNextResponse(CONFIRM_ROUTE);
  await pressButton('Confirm');
  await screen.findByText('This may already have gone through');
  return app;
}

test('a double tap sends one request', async () => {
  const { network } = await openConfirmWithAddOns(await createBookingFixture());
  const confirmButton = screen.getByRole('button', { name: 'Confirm' });

  await runAndFlush(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });

  await screen.findByText('Booking confirmed');
  expect(network.countRequests(CONFIRM_ROUTE)).toBe(1);
});

test('a retry after a lost response opens the one booking', async () => {
  const fixture = await createBookingFixture();
  await confirmWithLostResponse(fixture);

  await pressButton('Retry');

  await screen.findByText('Booking confirmed');
  expect(await getWalletBalance(fixture.agency.id)).toBe('3380.00');
});

test('a restart after a lost response reopens Confirm, which opens the one booking', async () => {
  const fixture = await createBookingFixture();
  const app = await confirmWithLostResponse(fixture);
  await app.restartApp();

  await pressButton('Confirm');

  await screen.findByText('Booking confirmed');
  expect(await getWalletBalance(fixture.agency.id)).toBe('3380.00');
});

test('the retry is offered when the lost attempt emptied the wallet', async () => {
  const app = await confirmWithLostResponse(
    await createBookingFixture({ walletBalance: '1620.00' }),
  );
  await app.restartApp();

  await pressButton('Confirm');

  expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
});

test('a retry repeats the original request although the rate has changed since', async () => {
  const fixture = await createBookingFixture();
  const app = await confirmWithLostResponse(fixture);
  await updateRecord('room_types', fixture.roomType.id, { netRatePerNight: '420.00' });
  await app.restartApp();

  await pressButton('Confirm');

  expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
});

test('the retry is offered after the check-in date has passed', async () => {
  const app = await confirmWithLostResponse(await createBookingFixture());
  clock.setTime('2027-01-21T09:00:00+03:00');
  await app.restartApp();

  await pressButton('Confirm');

  expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
});

test('a retry with another quantity says that the stay is already booked', async () => {
  const fixture = await createBookingFixture();
  await confirmWithLostResponse(fixture);
  await pressButton('Increase Extra bed');

  await pressButton('Confirm');

  expect(await screen.findByText('Already booked')).toBeOnTheScreen();
  expect(await getWalletBalance(fixture.agency.id)).toBe('3380.00');
});

test('a stalled response times out with a retry, and the quantities are kept', async () => {
  const { network } = await openConfirmWithAddOns(await createBookingFixture());
  network.stallNextRequest(CONFIRM_ROUTE);

  await pressButton('Confirm');

  await screen.findByText('This is taking too long', {}, { timeout: 25_000, interval: 500 });
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByTestId('grand-total')).toHaveTextContent('SAR 1,620.00');
});
