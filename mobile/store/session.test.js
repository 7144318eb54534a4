import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { runAndFlush, signIn } from '../testing/interactions';
import { launchApp } from '../testing/launchApp';
import { createMemoryTokenStorage } from '../testing/memoryTokenStorage';
import { openConfirm } from '../testing/openConfirm';
import { signOut } from './sessionThunks';

const { createBookingFixture, createConfirmedBooking, createUser } = testServer;

const PASSWORD = 'a long enough password';

async function replaceStoredTokens({ tokenStorage }, tokens) {
  await tokenStorage.writeTokens({ ...(await tokenStorage.readTokens()), ...tokens });
}

test('a rejected refresh token signs the user out', async () => {
  const app = await launchApp({ user: await createUser() });
  await replaceStoredTokens(app, { accessToken: 'expired', refreshToken: 'expired' });

  await app.restartApp();

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test('a refresh that fails on the network keeps the user signed in', async () => {
  const user = await createUser({ password: PASSWORD });
  const app = await launchApp();
  await signIn(user.email, PASSWORD);
  await screen.findByLabelText('Bookings tab');
  testServer.clock.setTime('2027-01-08T10:00:00+03:00');
  app.network.failNextRequest('POST /auth/refresh');

  await app.openLink('wakala://bookings/999999');

  expect(await screen.findByText('Can’t reach Wakala')).toBeOnTheScreen();
  expect(await app.tokenStorage.readTokens()).not.toBeNull();
});

test('a keystore that throws on read opens Sign-in', async () => {
  const app = await launchApp({ user: await createUser() });
  const readTokens = () => Promise.reject(new Error('Could not decrypt the value'));

  await app.restartApp({ tokenStorage: { ...createMemoryTokenStorage(), readTokens } });

  expect(screen.getByLabelText('Work email')).toBeOnTheScreen();
});

test('nothing of a signed-out staff user is stored once an agent signs in', async () => {
  const fixture = await createBookingFixture({ role: 'staffAdmin' });
  const booking = await createConfirmedBooking(fixture);
  const agent = await createUser({ password: PASSWORD });
  const app = await openConfirm(fixture);
  await app.openLink(`wakala://bookings/${booking.id}`);
  await screen.findByRole('heading', { name: booking.reference });

  await runAndFlush(() => app.store.dispatch(signOut()));
  await signIn(agent.email, PASSWORD);

  await screen.findByLabelText('Bookings tab');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([storedEntries, app.store.getState()])).not.toMatch(
    /Yusuf|BK-|staffAdmin|5000\.00/,
  );
});
