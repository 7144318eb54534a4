import { screen } from '@testing-library/react-native';
import { hotelsApi } from '../../services/api/hotelsApi';
import {
  fireEventAndFlush,
  openTab,
  pressButton,
  pressOption,
  runAndFlush,
  typeText,
} from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';
import { openHotel } from '../../testing/openHotel';

const { createHotel, createUser, pool, updateRecord } = testServer;

beforeEach(() => pool.query('DELETE FROM hotels'));

async function openAddHotel() {
  const app = await launchApp({ user: await createUser({ role: 'reservations' }) });
  await openTab('Hotels');
  await screen.findByText('No hotels');
  await pressButton('Add a hotel');
  return app;
}

async function openEditHotel() {
  const hotel = await createHotel();
  const app = await openHotel({ user: await createUser({ role: 'staffAdmin' }), hotel });
  await pressButton('Edit hotel');
  return { app, hotel };
}

async function fillHotelForm() {
  await typeText('Name', 'Corniche Pearl Resort');
  await typeText('City', 'Jeddah');
  await pressOption('4 stars');
  await typeText(/^Free until/, '3');
  await typeText(/^Penalty/, '100');
}

async function turnOffSwitch(label) {
  await fireEventAndFlush(await screen.findByLabelText(label), 'valueChange', false);
}

test('a new hotel opens with a prompt to add a room type', async () => {
  await openAddHotel();
  await fillHotelForm();

  await pressButton('Save hotel');

  expect(await screen.findByRole('heading', { name: 'Corniche Pearl Resort' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add room type' })).toBeEnabled();
});

test('saving an empty form marks each missing field', async () => {
  await openAddHotel();

  await pressButton('Save hotel');

  expect(await screen.findByText('Enter the hotel’s name')).toBeOnTheScreen();
  expect(screen.getByText('Enter the city')).toBeOnTheScreen();
  expect(screen.getByText('Choose from 1 to 5 stars')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 0 to 365')).toBeOnTheScreen();
});

test('the policy preview follows the typed values', async () => {
  await openAddHotel();

  await typeText(/^Free until/, '١٤');
  await typeText(/^Penalty/, '12,5');

  expect(
    screen.getByText(
      'Free until 14 days before check-in. After that, 12.5% of the total is charged.',
    ),
  ).toBeOnTheScreen();
});

test('a retry after a lost response creates one hotel', async () => {
  const { network } = await openAddHotel();
  await fillHotelForm();
  network.dropNextResponse('POST /hotels');
  await pressButton('Save hotel');

  await pressButton('Retry');

  await screen.findByRole('heading', { name: 'Corniche Pearl Resort' });
  expect((await pool.query('SELECT FROM hotels')).rowCount).toBe(1);
});

test('a deactivated hotel is shown as inactive', async () => {
  await openEditHotel();
  await turnOffSwitch('Active');

  await pressButton('Save changes');

  expect(await screen.findByText('This hotel is inactive')).toBeOnTheScreen();
});

test('switching off the fixed policy removes it', async () => {
  await openEditHotel();
  await turnOffSwitch('Fixed policy');

  await pressButton('Save changes');

  await screen.findByRole('heading', { name: 'Room types' });
  expect(await screen.findByText(/This hotel has no fixed policy/)).toBeOnTheScreen();
});

test('an edit keeps a concurrent change that was fetched while the form was open', async () => {
  const { app, hotel } = await openEditHotel();
  await pressOption('3 stars');
  await updateRecord('hotels', hotel.id, { name: 'Al Noor Grand' });
  await runAndFlush(() => app.store.dispatch(hotelsApi.util.invalidateTags(['Catalog'])));
  await screen.findByText('Al Noor Grand');

  await pressButton('Save changes');

  expect(await screen.findByRole('img', { name: '3 stars' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Al Noor Grand' })).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await openEditHotel();
  await typeText('City', 'Jeddah');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
