import { screen } from '@testing-library/react-native';
import { pressButton } from './interactions';
import { launchApp } from './launchApp';

/** Launches the app and opens Change booking for the user and booking of a change fixture. */
export async function openChangeBooking({ user, booking }) {
  const app = await launchApp({ user });
  await app.openScreen('ChangeBooking', { bookingId: booking.id });
  return app;
}

export async function continueToReview() {
  await pressButton('Continue');
  await screen.findByTestId('total-difference');
}

/** Opens the review step with the stay unchanged. */
export async function openChangeReview(fixture) {
  const app = await openChangeBooking(fixture);
  await continueToReview();
  return app;
}
