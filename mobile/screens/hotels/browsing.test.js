import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, pressOption, typeText } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';
import { openHotel } from '../../testing/openHotel';

const { createBookingFixture, createHotel, createRoomType, createUser, pool } = testServer;

beforeEach(() => pool.query('DELETE FROM add_ons; DELETE FROM room_types; DELETE FROM hotels'));

async function openHotelsTab(user) {
  const app = await launchApp({ user });
  await openTab('Hotels');
  return app;
}

describe('Hotels', () => {
  test('an agent sees the lowest rate with the markup', async () => {
    const { user } = await createBookingFixture();

    await openHotelsTab(user);

    expect(await screen.findByText('SAR 440.00')).toBeOnTheScreen();
    expect(screen.getByText('from')).toBeOnTheScreen();
  });

  test('staff see the lowest rate labeled as net', async () => {
    const { user } = await createBookingFixture({ role: 'finance' });

    await openHotelsTab(user);

    expect(await screen.findByText('SAR 400.00')).toBeOnTheScreen();
    expect(screen.getByText('net from')).toBeOnTheScreen();
  });

  test('a city chip filters the list', async () => {
    await createHotel({ name: 'Al Noor Towers', city: 'Makkah' });
    await createHotel({ name: 'Corniche Pearl Resort', city: 'Jeddah' });
    await openHotelsTab(await createUser());
    await screen.findByText('Al Noor Towers');

    await pressOption('Jeddah');

    expect(await screen.findByText('Corniche Pearl Resort')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Al Noor Towers')).not.toBeOnTheScreen());
  });

  test('Clear filters restores the list after a search without matches', async () => {
    await createHotel({ name: 'Al Noor Towers' });
    await openHotelsTab(await createUser());
    await typeText('Hotel name', 'pearl');

    await pressButton('Clear filters');

    expect(await screen.findByText('Al Noor Towers')).toBeOnTheScreen();
  });
});

describe('Hotel detail', () => {
  test('Book opens New booking with the chosen room type', async () => {
    const { user, hotel } = await createBookingFixture();
    await createRoomType({ hotelId: hotel.id, name: 'Family Suite', netRatePerNight: '950.00' });
    await openHotelsTab(user);
    await pressButton(/Al Noor Towers/);
    await pressOption(/Family Suite/);

    await pressButton('Book');

    expect(await screen.findByText('Family Suite · SAR 1,045.00')).toBeOnTheScreen();
  });

  test('finance staff have no Book button', async () => {
    await openHotel(await createBookingFixture({ role: 'finance' }));

    expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen();
  });

  test('an inactive hotel has no Book button', async () => {
    await openHotel(await createBookingFixture({ role: 'reservations', active: false }));

    expect(screen.getByText('This hotel is inactive')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen();
  });

  test('Book is disabled while offline', async () => {
    const app = await openHotel(await createBookingFixture());

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  test('a hotel without room types tells an agent what to do next', async () => {
    await openHotel({ user: await createUser(), hotel: await createHotel() });

    expect(screen.getByText(/Choose another hotel/)).toBeOnTheScreen();
  });
});
