/** @jest-environment ./testing/SsoServerEnvironment.mjs */
import { screen } from '@testing-library/react-native';
import { createInvite } from '@wakala/dev/testing/accountFixtures';
import * as WebBrowser from 'expo-web-browser';
import { openTab, pressButton } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const { completeAuthSession, createClientForRole, createUser } = testServer;

/** Presses the button, and submits `form` on the provider's login page. */
function signInAtProvider(form) {
  WebBrowser.openAuthSessionAsync.mockImplementation(async (startUrl) => ({
    type: 'success',
    url: await completeAuthSession(startUrl, form),
  }));
  return pressButton('Use single sign-on');
}

test('single sign-on signs an existing user in', async () => {
  const user = await createUser();
  await launchApp();

  await signInAtProvider({ email: user.email });

  expect(await screen.findByLabelText('Bookings tab')).toBeOnTheScreen();
});

test('single sign-on accepts the invite that was opened', async () => {
  const invite = await createInvite(await createClientForRole('agencyAdmin'));
  await launchApp({ url: `wakala://invites/${invite.token}` });
  await screen.findByText('Accept your invite');

  await signInAtProvider({ email: invite.email });

  await openTab('More');
  expect(await screen.findByText('Agent · Rihlat Al Salam Travel')).toBeOnTheScreen();
});

test('an email without an account sees "Access not approved"', async () => {
  await launchApp();

  await signInAtProvider({ email: 'unknown@company.example' });

  expect(await screen.findByText('Access not approved')).toBeOnTheScreen();
});

test('cancelling at the provider is reported on Sign-in', async () => {
  await launchApp();

  await signInAtProvider({ isCancelled: true });

  expect(await screen.findByText('Single sign-on was cancelled')).toBeOnTheScreen();
});

test('closing the browser returns to Sign-in without an error', async () => {
  WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await launchApp();

  await pressButton('Use single sign-on');

  await screen.findByRole('button', { name: 'Use single sign-on', busy: false });
  expect(WebBrowser.openAuthSessionAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Try again/)).toBeNull();
});
