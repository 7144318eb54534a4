import { screen } from '@testing-library/react-native';
import { signIn } from '../testing/interactions';
import { launchApp } from '../testing/launchApp';

const { createBookingFixture, createConfirmedBooking, createUser } = testServer;

test('acceptance 1: a link to another agency’s booking shows "Not permitted"', async () => {
  const booking = await createConfirmedBooking(await createBookingFixture());

  await launchApp({ user: await createUser(), url: `wakala://bookings/${booking.id}` });

  expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
});

test('a booking link opened while signed out opens the booking after sign-in', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  const user = await createUser({
    agencyId: fixture.agency.id,
    password: 'a long enough password',
  });
  await launchApp({ url: `wakala://bookings/${booking.id}` });

  await signIn(user.email, 'a long enough password');

  expect(await screen.findByRole('heading', { name: booking.reference })).toBeOnTheScreen();
});

test.each(['999999', 'not-an-id'])('a link to booking %s shows "Not found"', async (bookingId) => {
  const app = await launchApp({ user: await createUser() });

  await app.openLink(`wakala://bookings/${bookingId}`);

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('a booking link that finds the session expired opens the booking after sign-in', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  const user = await createUser({
    agencyId: fixture.agency.id,
    password: 'a long enough password',
  });
  const app = await launchApp({ user });
  await app.tokenStorage.writeTokens({ accessToken: 'expired', refreshToken: 'expired' });
  await app.restartApp({ url: `wakala://bookings/${booking.id}` });

  await signIn(user.email, 'a long enough password');

  expect(await screen.findByRole('heading', { name: booking.reference })).toBeOnTheScreen();
});
