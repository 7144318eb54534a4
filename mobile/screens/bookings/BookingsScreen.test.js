import { screen, waitFor } from '@testing-library/react-native';
import {
  fireEventAndFlush,
  pickDate,
  pressButton,
  pressOption,
  selectOption,
  typeText,
} from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';
import { openBookingsTab } from '../../testing/openBookingScreens';

const { cancelBooking, clock, createBookingFixture, createConfirmedBooking } = testServer;
const { createPendingBooking, createUser, updateRecord } = testServer;

function createAdult(fullName) {
  return { fullName, nationality: 'SA', type: 'adult' };
}

/** Waits until the list shows exactly `bookings`, which are given oldest first. */
function expectListedBookings(bookings) {
  return waitFor(() => {
    const references = screen.queryAllByText(/^BK-/).map((element) => element.props.children);
    expect(references.toSorted()).toEqual(bookings.map((booking) => booking.reference));
  });
}

describe('list', () => {
  test('acceptance 12: a new agency sees the empty state, whose action opens Hotels', async () => {
    await openBookingsTab(await createUser());
    await screen.findByText('No bookings yet – create one');

    await pressButton('Create a booking');

    expect(await screen.findByRole('heading', { name: 'Hotels' })).toBeOnTheScreen();
  });

  test('finance has no "New" button', async () => {
    await openBookingsTab(await createUser({ role: 'finance' }));

    await screen.findByRole('button', { name: 'Filters' });
    expect(screen.queryByRole('button', { name: 'New' })).toBeNull();
  });

  test('isInternetReachable null at launch counts as online', async () => {
    const app = await openBookingsTab(await createUser());

    await app.emitNetInfo({ isConnected: true, isInternetReachable: null });

    expect(screen.getByRole('button', { name: 'New' })).toBeEnabled();
  });

  test('the card of a pending or cancelled booking has its payment note', async () => {
    const fixture = await createBookingFixture({ cancellationPolicy: null });
    const staff = { client: await testServer.createClientForRole('reservations') };
    await createPendingBooking(fixture);
    await cancelBooking(fixture, await createConfirmedBooking(fixture));
    await cancelBooking(staff, await createConfirmedBooking(fixture), { refundAmount: '1000.00' });

    await openBookingsTab(fixture.user);

    expect(await screen.findByText('Room and price are not held')).toBeOnTheScreen();
    expect(screen.getByText('Refund awaited')).toBeOnTheScreen();
    expect(screen.getByText('Refunded 1,000.00')).toBeOnTheScreen();
  });

  test('scrolling to the end loads the next page', async () => {
    const fixture = await createBookingFixture();
    const oldestBooking = await createConfirmedBooking(fixture);
    await Promise.all(Array.from({ length: 30 }, () => createPendingBooking(fixture)));
    await openBookingsTab(fixture.user);
    await screen.findAllByText('Room and price are not held');

    await fireEventAndFlush(screen.getByTestId('booking-list'), 'scroll', {
      nativeEvent: { contentOffset: { x: 0, y: 2500 } },
    });

    expect(await screen.findByText(oldestBooking.reference)).toBeOnTheScreen();
  });

  test('an Arabic name is isolated from the guest count beside it', async () => {
    const fixture = await createBookingFixture();
    await createConfirmedBooking(fixture, {
      guests: ['محمد عبد الله', 'Amina Rahman'].map(createAdult),
    });

    await openBookingsTab(fixture.user);

    expect(await screen.findByText('\u2068محمد عبد الله\u2069 +1')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('search narrows the list to a guest’s bookings', async () => {
    const fixture = await createBookingFixture();
    await createConfirmedBooking(fixture);
    const booking = await createConfirmedBooking(fixture, { guests: [createAdult('Elif Şahin')] });
    await openBookingsTab(fixture.user);

    await typeText('Reference or guest name', 'sahin');

    await expectListedBookings([booking]);
  });

  test('"Clear filters" restores the list after a status without matches', async () => {
    const fixture = await createBookingFixture();
    const booking = await createConfirmedBooking(fixture);
    await openBookingsTab(fixture.user);
    await pressOption('Pending');

    await pressButton('Clear filters');

    await expectListedBookings([booking]);
  });

  test('"Next 7 days" lists check-ins from today through the sixth day after', async () => {
    const fixture = await createBookingFixture();
    const firstBooking = await createPendingBooking(fixture, { checkIn: '2027-01-08' });
    const lastBooking = await createPendingBooking(fixture, { checkIn: '2027-01-14' });
    await createPendingBooking(fixture, { checkIn: '2027-01-15' });
    await openBookingsTab(fixture.user);
    await screen.findByText(firstBooking.reference);

    await pressButton('Filters');
    await pressOption('Next 7 days');
    await pressButton('Show bookings');

    await expectListedBookings([firstBooking, lastBooking]);
  });

  test('staff filter by agency and by a range of booking dates', async () => {
    const fixture = await createBookingFixture({ role: 'reservations' });
    await updateRecord('agencies', fixture.agency.id, { name: 'Bosphorus Tours' });
    const booking = await createConfirmedBooking(fixture);
    await createConfirmedBooking(await createBookingFixture());
    clock.setTime('2027-01-09T09:00:00+03:00');
    await createConfirmedBooking(fixture);
    await openBookingsTab(fixture.user);

    await pressButton('Filters');
    await pressOption('Booking date');
    await pickDate('To', '2027-01-08');
    await selectOption('Agency', 'Bosphorus Tours');
    await pressButton('Show bookings');

    await expectListedBookings([booking]);
  });

  test('a range that ends before it starts is refused under the field', async () => {
    await openBookingsTab(await createUser());
    await pressButton('Filters');
    await pickDate('To', '2027-01-10');
    await pickDate('From', '2027-01-11');

    await pressButton('Show bookings');

    expect(
      await screen.findByText('The end date cannot be before the start date'),
    ).toBeOnTheScreen();
  });

  test('params.filter replaces the search and the status', async () => {
    const fixture = await createBookingFixture();
    await createConfirmedBooking(fixture);
    const pendingBooking = await createPendingBooking(fixture);
    const app = await openBookingsTab(fixture.user);
    await pressOption('Cancelled');
    await typeText('Reference or guest name', 'nobody');

    await app.openScreen('Tabs', { screen: 'Bookings', params: { filter: { status: 'pending' } } });

    await expectListedBookings([pendingBooking]);
    expect(screen.getByLabelText('Reference or guest name')).toHaveDisplayValue('');
  });

  test('pressing the chip of an active filter removes it', async () => {
    const fixture = await createBookingFixture();
    const booking = await createConfirmedBooking(fixture);
    const app = await launchApp({ user: fixture.user });
    const filter = { dateField: 'createdAt', startDate: '2027-01-01', endDate: '2027-01-07' };
    await app.openScreen('Tabs', { screen: 'Bookings', params: { filter } });

    await pressButton('Remove filter Booked 1 – 7 Jan');

    await expectListedBookings([booking]);
  });
});
