import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, typeText } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';
import { openAgency } from '../../testing/openAgency';

const {
  createAgency,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createUser,
  updateRecord,
} = testServer;

async function openAgencies(role) {
  const app = await launchApp({ user: await createUser({ role }) });
  await openTab('Agencies');
  return app;
}

async function fillAgencyDetails(name) {
  await pressButton('Add agency');
  await typeText('Agency name', name);
  await typeText('Contact email', 'office@agency.example');
}

test('acceptance 1: an agent has no Agencies tab', async () => {
  await launchApp({ user: await createUser({ role: 'agencyAgent' }) });

  expect(await screen.findByLabelText('My Agency tab')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Agencies tab')).not.toBeOnTheScreen();
});

test('acceptance 1: staff have the Agencies tab', async () => {
  await launchApp({ user: await createUser({ role: 'reservations' }) });

  expect(await screen.findByLabelText('Agencies tab')).toBeOnTheScreen();
  expect(screen.queryByLabelText('My Agency tab')).not.toBeOnTheScreen();
});

test('search leaves the matching agency, with its status and balance', async () => {
  await createAgency({ name: 'Şahin Turizm', status: 'suspended', walletBalance: '840.00' });
  await createAgency({ name: 'Atlas Voyages' });
  await openAgencies('finance');
  await screen.findByText('Atlas Voyages');

  await typeText('Search agencies', 'sahin');

  await waitFor(() => expect(screen.queryByText('Atlas Voyages')).not.toBeOnTheScreen());
  expect(await screen.findByRole('button', { name: /Şahin Turizm/ })).toHaveTextContent(
    /Suspended.*SAR 840.00/,
  );
});

test('a saved new agency opens with its credit limit available', async () => {
  await openAgencies('staffAdmin');
  await fillAgencyDetails('Nusantara Umrah');
  await typeText('Credit limit', '10,000');
  await typeText('Markup on all hotels', '0');

  await pressButton('Save agency');

  expect(await screen.findByTestId('available-funds')).toHaveTextContent('10,000.00');
});

test('a new agency needs a markup', async () => {
  const { network } = await openAgencies('staffAdmin');
  await fillAgencyDetails('Sahara Trails');

  await pressButton('Save agency');

  expect(await screen.findByText('Enter a percentage')).toBeOnTheScreen();
  expect(network.countRequests('POST /agencies')).toBe(0);
});

test('a retry after a lost response opens the agency that was created', async () => {
  const { network } = await openAgencies('staffAdmin');
  await fillAgencyDetails('Bosphorus Tours');
  await typeText('Markup on all hotels', '10');
  network.dropNextResponse('POST /agencies');
  await pressButton('Save agency');

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Bosphorus Tours' })).toBeOnTheScreen();
});

test('an edit keeps a concurrent change to another field', async () => {
  const agency = await createAgency({ creditLimit: '500.00' });
  await openAgency(agency, 'staffAdmin');
  await pressButton('Edit');
  await typeText('Agency name', 'Rihlat Tours');
  await updateRecord('agencies', agency.id, { creditLimit: '900.00' });

  await pressButton('Save changes');

  await screen.findByRole('heading', { name: 'Rihlat Tours' });
  expect(screen.getByTestId('available-funds')).toHaveTextContent('900.00');
});

test('a credit limit that is reverted after a lost response is saved', async () => {
  const agency = await createAgency({ creditLimit: '500.00' });
  const { network } = await openAgency(agency, 'staffAdmin');
  await pressButton('Edit');
  await typeText('Credit limit', '9000');
  network.dropNextResponse(`PATCH /agencies/${agency.id}`);
  await pressButton('Save changes');
  await screen.findByText('Can’t reach Wakala');
  await typeText('Credit limit', '500');

  await pressButton('Save changes');

  await screen.findByText('Agency saved');
  const client = await createClientForRole('finance');
  expect((await client.get(`/agencies/${agency.id}`)).body.creditLimit).toBe('500.00');
});

test('a retried suspension leaves the agency suspended', async () => {
  const agency = await createAgency();
  const { network } = await openAgency(agency, 'staffAdmin');
  await pressButton('Suspend');
  network.dropNextResponse(`PATCH /agencies/${agency.id}`);
  await pressButton('Suspend agency');
  await screen.findByText('This agency is suspended');

  await pressButton('Retry');

  expect(await screen.findByText('Agency suspended')).toBeOnTheScreen();
});

test('a staff admin reactivates a suspended agency', async () => {
  await openAgency(await createAgency({ status: 'suspended' }), 'staffAdmin');
  await pressButton('Reactivate');

  await pressButton('Reactivate agency');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('reservations staff can neither edit an agency nor move its money', async () => {
  await openAgency(await createAgency(), 'reservations');

  expect(screen.queryAllByRole('button', { name: /^(Edit|Suspend|Top up|Adjust)$/ })).toHaveLength(
    0,
  );
});

test('View bookings lists only the agency’s bookings', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  await createConfirmedBooking(await createBookingFixture());
  await openAgency(fixture.agency, 'reservations');

  await pressButton('View bookings');

  expect(await screen.findByRole('button', { name: /Al Noor Towers/ })).toHaveTextContent(
    booking.reference,
    { exact: false },
  );
});
