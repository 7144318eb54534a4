import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressOption } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';
import { openConfirmWithAddOns } from '../../testing/openConfirm';

const { createAgency, createBookingFixture, createConfirmedBooking, createUser } = testServer;

async function openMyAgency(agency, role) {
  await launchApp({ user: await createUser({ role, agencyId: agency.id }) });
  await openTab('My Agency');
}

test('acceptance 6: confirming 1,620.00 leaves 3,380.00 and lists the debit', async () => {
  await openConfirmWithAddOns(
    await createBookingFixture({ role: 'agencyAdmin', walletBalance: '5000.00' }),
  );

  await pressButton('Confirm');
  await pressButton('Done');
  await pressButton('Back');
  await openTab('My Agency');

  expect(await screen.findByRole('button', { name: /Booking debit/ })).toHaveTextContent(
    /Omar Farouk.*−1,620.00/,
  );
  expect(screen.getByTestId('wallet-balance')).toHaveTextContent('SAR 3,380.00');
});

test('a debit opens its booking', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  await openMyAgency(fixture.agency, 'agencyAdmin');

  await pressButton(/Booking debit/);

  expect(await screen.findByRole('heading', { name: booking.reference })).toBeOnTheScreen();
});

test('an agency admin has the Wallet and Users segments, but not Pricing rules', async () => {
  await openMyAgency(await createAgency(), 'agencyAdmin');

  expect(await screen.findByLabelText('Section')).toHaveTextContent('WalletUsers');
});

test('the Users segment lists the agency’s users', async () => {
  const agency = await createAgency();
  await createUser({ agencyId: agency.id, displayName: 'Khalid Nasser' });
  await openMyAgency(agency, 'agencyAdmin');

  await pressOption('Users');

  expect(await screen.findByText(/Khalid Nasser/)).toBeOnTheScreen();
});

test('an agent sees the balance without the transactions', async () => {
  await openMyAgency(await createAgency({ walletBalance: '5000.00' }), 'agencyAgent');

  expect(await screen.findByTestId('wallet-balance')).toHaveTextContent('SAR 5,000.00');
  expect(screen.queryByRole('radio', { name: 'Wallet' })).not.toBeOnTheScreen();
});

test('a suspended agency is told so', async () => {
  await openMyAgency(await createAgency({ status: 'suspended' }), 'agencyAgent');

  expect(await screen.findByText('Your agency is suspended')).toBeOnTheScreen();
});
