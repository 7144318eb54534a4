import { screen } from '@testing-library/react-native';
import { NEW_PASSWORD, PASSWORD } from '@wakala/dev/testing/accountFixtures';
import { openTab, pressButton, signIn, typeText } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';

const { createBookingFixture, createConfirmedBooking, createUser } = testServer;

async function openMore(userFields) {
  const user = await createUser({ password: PASSWORD, ...userFields });
  const app = await launchApp({ user });
  await openTab('More');
  return { app, user };
}

async function changePassword(currentPassword) {
  await pressButton('Password');
  await typeText('Current password', currentPassword);
  await typeText('New password', NEW_PASSWORD);
  await pressButton('Save password');
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out now');
}

test.each([
  ['agencyAgent', ['Activity']],
  ['agencyAdmin', ['Reports', 'Activity', 'Users']],
])('the workspace menu of %s lists %j', async (role, expectedTitles) => {
  await openMore({ role });

  const titles = screen.getAllByText(/^(Reports|Activity|Refunds|Users)$/);

  expect(titles.map(({ props }) => props.children)).toEqual(expectedTitles);
});

test('staff see how many refunds await an amount', async () => {
  const fixture = await createBookingFixture({ cancellationPolicy: null });
  const { id, version } = await createConfirmedBooking(fixture);
  await fixture.client.post(`/bookings/${id}/cancel`, { version, expectedRefundAmount: null });

  await openMore({ role: 'finance' });

  expect(await screen.findByText('1 awaiting an amount')).toBeOnTheScreen();
});

test('a saved name shows on the profile card', async () => {
  await openMore();

  await pressButton('Omar Farouk');
  await typeText('Your name', 'Omar Al Farouk');
  await pressButton('Save name');

  expect(await screen.findByRole('button', { name: 'Omar Al Farouk' })).toBeOnTheScreen();
});

test('a changed password works at the next sign-in', async () => {
  const { user } = await openMore();
  await changePassword(PASSWORD);
  await screen.findByText('Password changed');
  await signOut();

  await signIn(user.email, NEW_PASSWORD);

  expect(await screen.findByLabelText('More tab')).toBeOnTheScreen();
});

test('a wrong current password is shown under its field', async () => {
  await openMore();

  await changePassword('wrong');

  expect(await screen.findByHintText('This is not your current password')).toHaveDisplayValue(
    'wrong',
  );
});

test('signing out works offline', async () => {
  const { app } = await openMore();
  await app.setOnline(false);

  await signOut();

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
  expect(await app.tokenStorage.readTokens()).toBeNull();
});
