import { screen } from '@testing-library/react-native';
import { openTab } from './interactions';
import { launchApp } from './launchApp';

export async function openBookingsTab(user) {
  const app = await launchApp({ user });
  await openTab('Bookings');
  return app;
}

/** Launches the app from the link to `booking`, and waits until its detail has loaded. */
export async function openBookingDetail(user, booking, launchOptions) {
  const app = await launchApp({ user, url: `wakala://bookings/${booking.id}`, ...launchOptions });
  await screen.findByRole('heading', { name: booking.reference });
  return app;
}
