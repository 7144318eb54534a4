import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../testing/interactions';
import { openBookingDetail } from '../../testing/openBookingScreens';

const { clock, createBookingFixture, createConfirmedBooking, createPendingBooking } = testServer;
const { getWalletBalance } = testServer;

// The fixture's booking is 1,620.00 from a wallet of 5,000.00, with check-in on 20 January. It is
// free to cancel through 13 January, and then costs 50%.

async function openCancelScreen({
  time,
  createBooking = createConfirmedBooking,
  ...fixtureOptions
} = {}) {
  const fixture = await createBookingFixture(fixtureOptions);
  const booking = await createBooking(fixture);
  if (time) clock.setTime(time);
  const app = await openBookingDetail(fixture.user, booking);
  await pressButton('Cancel');
  await screen.findByText('Cancellation policy');
  return { ...fixture, app, booking };
}

async function confirmCancellation() {
  await pressButton('Confirm cancel');
  await screen.findByText('Booking cancelled');
}

describe('estimate', () => {
  test('acceptance 7: cancelling 10 days before check-in credits the full total', async () => {
    const { agency } = await openCancelScreen({ time: '2027-01-10T09:00:00+03:00' });

    await confirmCancellation();

    expect(screen.getByTestId('refund-amount')).toHaveTextContent('SAR 1,620.00');
    expect(await getWalletBalance(agency.id)).toBe('5000.00');
  });

  test('acceptance 8: 3 days before check-in, the estimate shows a 50% penalty', async () => {
    await openCancelScreen({ time: '2027-01-17T09:00:00+03:00' });

    expect(screen.getByText('50% · applies today')).toBeOnTheScreen();
    expect(screen.getByTestId('penalty')).toHaveTextContent('−810.00');
    expect(screen.getByTestId('refund-estimate')).toHaveTextContent('SAR 810.00');
  });

  test('reopening the screen fetches a new estimate', async () => {
    await openCancelScreen();
    await pressButton('Keep booking');
    clock.setTime('2027-01-17T09:00:00+03:00');

    await pressButton('Cancel');

    expect(await screen.findByTestId('refund-estimate')).toHaveTextContent('SAR 810.00');
  });

  test('cancelling a pending booking leaves the wallet unchanged', async () => {
    const { agency } = await openCancelScreen({ createBooking: createPendingBooking });

    await confirmCancellation();

    expect(await getWalletBalance(agency.id)).toBe('5000.00');
  });
});

describe('without a policy', () => {
  test('an agent cancels, and the booking shows the reason and "Refund awaited"', async () => {
    await openCancelScreen({ cancellationPolicy: null });
    expect(screen.getByText('Estimate unavailable')).toBeOnTheScreen();
    await typeText('Reason (optional)', 'Visa refused');

    await confirmCancellation();
    await pressButton('Done');

    await screen.findByRole('heading', { name: 'History' });
    expect(screen.getByText('Visa refused')).toBeOnTheScreen();
    expect(screen.getByText('Refund awaited')).toBeOnTheScreen();
  });

  test('staff enter the refund, also in Arabic digits', async () => {
    const { agency } = await openCancelScreen({ cancellationPolicy: null, role: 'reservations' });
    await typeText('Refund amount', '١٢٥٠٫٥٠');

    await confirmCancellation();

    expect(await getWalletBalance(agency.id)).toBe('4630.50');
  });

  test('an ambiguous amount is explained under the field', async () => {
    await openCancelScreen({ cancellationPolicy: null, role: 'reservations' });
    await typeText('Refund amount', '1.620');

    await pressButton('Confirm cancel');

    expect(await screen.findByText(/^1\.620 can be read two ways/)).toBeOnTheScreen();
  });
});

describe('a changed estimate', () => {
  async function confirmAfterMidnight() {
    const context = await openCancelScreen({ time: '2027-01-13T23:59:00+03:00' });
    clock.setTime('2027-01-14T00:01:00+03:00');
    await pressButton('Confirm cancel');
    await screen.findByText(/^The free cancellation period has ended/);
    return context;
  }

  test('opened at 23:59 and confirmed at 00:01, it is shown and nothing is cancelled', async () => {
    const { agency } = await confirmAfterMidnight();

    await pressButton('Review again');

    expect(screen.getByTestId('refund-estimate')).toHaveTextContent('SAR 810.00');
    expect(await getWalletBalance(agency.id)).toBe('3380.00');
  });

  test('confirming again cancels at the new estimate', async () => {
    const { agency } = await confirmAfterMidnight();
    await pressButton('Review again');

    await confirmCancellation();

    expect(await getWalletBalance(agency.id)).toBe('4190.00');
  });

  test('a colleague’s confirm of the pending booking is shown, and nothing is cancelled', async () => {
    const { agency, booking, client, confirmInput } = await openCancelScreen({
      createBooking: createPendingBooking,
    });
    await client.post(`/bookings/${booking.id}/confirm`, confirmInput);

    await pressButton('Confirm cancel');

    expect(await screen.findByText(/^Someone has just confirmed this booking/)).toBeOnTheScreen();
    expect(await getWalletBalance(agency.id)).toBe('3380.00');
  });

  test('a change found on return to the foreground is announced', async () => {
    const { app } = await openCancelScreen();
    clock.setTime('2027-01-14T09:00:00+03:00');

    await app.setAppState('active');

    expect(await screen.findByText('The refund has changed')).toBeOnTheScreen();
  });

  test('a check-in date that has passed meanwhile is explained', async () => {
    await openCancelScreen();
    clock.setTime('2027-01-21T00:01:00+03:00');

    await pressButton('Confirm cancel');

    expect(await screen.findByText('This booking cannot be cancelled')).toBeOnTheScreen();
  });
});

describe('a lost response', () => {
  test('the refetched booking is reported as cancelled', async () => {
    const { app, booking } = await openCancelScreen();
    app.network.dropNextResponse(`POST /bookings/${booking.id}/cancel`);

    await pressButton('Confirm cancel');

    expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
  });

  test('when the refetches fail too, a retry refunds once', async () => {
    const { agency, app, booking } = await openCancelScreen();
    app.network.dropNextResponse(`POST /bookings/${booking.id}/cancel`);
    app.network.failNextRequest(`GET /bookings/${booking.id}`);
    app.network.failNextRequest(`GET /bookings/${booking.id}/cancel-estimate`);
    await pressButton('Confirm cancel');

    await pressButton('Retry');

    await screen.findByText('Booking cancelled');
    expect(await getWalletBalance(agency.id)).toBe('5000.00');
  });
});
