import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  fireEventAndFlush,
  openTab,
  pressButton,
  pressOption,
  runAndFlush,
} from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';
import { calculateCountTicks } from './chartData';

const {
  clock,
  createBookingFixture,
  createConfirmedBooking,
  createPendingBooking,
  createUser,
  updateRecord,
} = testServer;

/** 1,620.00 is booked on 3 January, and 1,320.00 each on 30 December and 1 December. */
async function createFixtureWithHistory(options) {
  const fixture = await createBookingFixture({ walletBalance: '10000.00', ...options });
  clock.setTime('2026-12-01T09:00:00+03:00');
  const oldestBooking = await createConfirmedBooking(fixture, { addOns: [] });
  clock.setTime('2026-12-30T09:00:00+03:00');
  await createConfirmedBooking(fixture, { addOns: [] });
  clock.setTime('2027-01-03T09:00:00+03:00');
  const newestBooking = await createConfirmedBooking(fixture);
  clock.resetTime();
  return { ...fixture, oldestBooking, newestBooking };
}

/** Opens the Dashboard, with a chart in which each of the 30 bars is 10 points wide. */
async function openDashboard(user) {
  const app = await launchApp({ user });
  const layout = { width: 300 };
  await fireEventAndFlush(await screen.findByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout },
  });
  return app;
}

describe('figures', () => {
  test('an agency role sees its spend against the previous 30 days', async () => {
    await openDashboard((await createFixtureWithHistory()).user);

    expect(
      screen.getByLabelText('Spend SAR 2,940.00. Up 122.7% from 1,320.00 in the previous 30 days'),
    ).toBeOnTheScreen();
  });

  test('choosing a period replaces the figures', async () => {
    await openDashboard((await createFixtureWithHistory()).user);

    await pressOption('90 days');

    expect(
      await screen.findByLabelText('Spend SAR 4,260.00. 0.00 in the previous 90 days'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Confirmed: 3 bookings')).toBeOnTheScreen();
  });

  test('a tile opens exactly the bookings that it counts', async () => {
    const fixture = await createFixtureWithHistory();
    await createPendingBooking(fixture);
    await openDashboard(fixture.user);

    await pressButton('Confirmed: 2 bookings');

    expect(await screen.findAllByText(/^BK-\d{6}-\d{4}$/)).toHaveLength(2);
    expect(screen.queryByText(fixture.oldestBooking.reference)).toBeNull();
  });

  test('a top agency opens its bookings of the period', async () => {
    const fixture = await createBookingFixture({ walletBalance: '20000.00' });
    await updateRecord('agencies', fixture.agency.id, { name: 'Nusantara Umrah' });
    const booking = await createConfirmedBooking(fixture, { rooms: 9, addOns: [] });
    await createConfirmedBooking(await createBookingFixture());
    await openDashboard(await createUser({ role: 'finance' }));

    await pressButton('Nusantara Umrah: SAR 11,880.00 from 1 booking');

    expect(await screen.findByText(/^BK-\d{6}-\d{4}$/)).toHaveTextContent(booking.reference);
  });

  test('an agency role sees its wallet instead of the top agencies', async () => {
    await openDashboard((await createFixtureWithHistory({ creditLimit: '1000.00' })).user);

    expect(await screen.findByText('SAR 6,740.00')).toBeOnTheScreen();
    expect(screen.queryByText('Top agencies')).toBeNull();
  });

  test('a suspended agency is offered no funds to book with', async () => {
    const { agency, user } = await createBookingFixture();
    await updateRecord('agencies', agency.id, { status: 'suspended' });

    await launchApp({ user });

    expect(await screen.findByText('This agency is suspended')).toBeOnTheScreen();
    expect(screen.queryByText('Available to book')).toBeNull();
  });

  test('returning to the tab updates the figures, the wallet and the activity', async () => {
    const fixture = await createBookingFixture({ walletBalance: '5000.00' });
    await launchApp({ user: fixture.user });
    await screen.findByText('No bookings in the last 30 days');
    await openTab('Hotels');
    const { reference } = await createConfirmedBooking(fixture);

    await openTab('Dashboard');

    expect(await screen.findByLabelText('Confirmed: 1 booking')).toBeOnTheScreen();
    expect(await screen.findByText('SAR 3,380.00')).toBeOnTheScreen();
    expect(await screen.findByLabelText(new RegExp(`^Confirmed ${reference}`))).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test.each([
    [1, [2, 1, 0]],
    [7, [8, 4, 0]],
    [21, [30, 15, 0]],
    [1913, [2000, 1000, 0]],
  ])('the count axis of a busiest day with %d bookings is %j', (bookingCount, expectedTicks) => {
    expect(calculateCountTicks([{ bookingCount }])).toEqual(expectedTicks);
  });

  test('tapping a bar shows its date and count', async () => {
    await openDashboard((await createFixtureWithHistory()).user);

    await runAndFlush(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 245 }]));

    expect(screen.getByText('Sun 3 Jan · 1 booking')).toBeOnTheScreen();
  });

  test('dragging past the edge selects the first bar', async () => {
    await openDashboard((await createFixtureWithHistory()).user);
    const touches = [{ x: 100 }, { x: 50 }, { x: -20 }, { x: -40 }];

    await runAndFlush(() => fireGestureHandler(getByGestureTestId('chart-drag'), touches));

    expect(screen.getByText('Thu 10 Dec · 0 bookings')).toBeOnTheScreen();
  });

  test('a screen reader hears a summary', async () => {
    await openDashboard((await createFixtureWithHistory()).user);

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      'Daily bookings: 2 bookings in the last 30 days. The busiest day was Sunday 3 January, with 1.',
    );
  });

  test('a screen reader steps through the days', async () => {
    await openDashboard((await createFixtureWithHistory()).user);

    await fireEventAndFlush(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Thu 7 Jan · 0 bookings',
    });
  });
});

describe('failures', () => {
  test('an offline start shows the cached figures under the banner', async () => {
    const app = await openDashboard((await createFixtureWithHistory()).user);

    await app.restartApp({ isOnline: false });

    expect(await screen.findByText('SAR 2,940.00')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('a period that fails to load does not show the figures of another', async () => {
    const app = await openDashboard((await createFixtureWithHistory()).user);
    app.network.failNextRequest('GET /dashboard');

    await pressOption('7 days');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByText('SAR 2,940.00')).toBeNull();
  });

  test('Try again loads the period', async () => {
    const app = await openDashboard((await createFixtureWithHistory()).user);
    app.network.failNextRequest('GET /dashboard');
    await pressOption('7 days');

    await pressButton('Try again');

    expect(await screen.findByLabelText(/^Spend SAR 1,620\.00/)).toBeOnTheScreen();
  });
});
