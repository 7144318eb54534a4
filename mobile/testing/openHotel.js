import { screen } from '@testing-library/react-native';
import { launchApp } from './launchApp';

/** Launches the app and opens Hotel detail for the user and hotel of a booking fixture. */
export async function openHotel({ user, hotel }) {
  const app = await launchApp({ user });
  await app.openScreen('HotelDetail', { hotelId: hotel.id });
  await screen.findByRole('heading', { name: 'Room types' });
  return app;
}
