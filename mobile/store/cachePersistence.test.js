import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { bookingsApi } from '../services/api/bookingsApi';
import { openTab, runAndFlush } from '../testing/interactions';
import { openBookingsTab } from '../testing/openBookingScreens';

const { createBookingFixture, createConfirmedBooking } = testServer;

/** The thunk caches `pageCount` further pages of the booking list, each with 30 copies of its first row. */
function appendBookingPages(pageCount) {
  return bookingsApi.util.updateQueryData('listBookings', {}, ({ pages, pageParams }) => {
    const row = { ...pages[0].items[0] };
    for (let pageIndex = 1; pageIndex <= pageCount; pageIndex++) {
      const ids = Array.from({ length: 30 }, (_, rowIndex) => `${pageIndex}-${rowIndex}`);
      pages.push({ items: ids.map((id) => ({ ...row, id, reference: id })), nextCursor: null });
      pageParams.push(String(pageIndex));
    }
  });
}

test('acceptance 11: an offline start shows the cached list, the banner and a disabled "New"', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  const app = await openBookingsTab(fixture.user);
  await screen.findByText(booking.reference);

  await app.restartApp({ isOnline: false });
  await openTab('Bookings');

  expect(await screen.findByText(booking.reference)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New' })).toBeDisabled();
});

test('the list loads after the app was closed during a fetch', async () => {
  const fixture = await createBookingFixture();
  const app = await openBookingsTab(fixture.user);
  await screen.findByText('No bookings yet – create one');
  const booking = await createConfirmedBooking(fixture);
  app.network.stallNextRequest('GET /bookings');
  await app.setAppState('active');

  await app.restartApp();
  await openTab('Bookings');

  expect(await screen.findByText(booking.reference)).toBeOnTheScreen();
});

test('an offline start shows the first page after 3 MB of bookings were loaded', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  const app = await openBookingsTab(fixture.user);
  await screen.findByText(booking.reference);
  await runAndFlush(() => app.store.dispatch(appendBookingPages(200)));
  expect(JSON.stringify(app.store.getState().api).length).toBeGreaterThan(3_000_000);

  await app.restartApp({ isOnline: false });
  await openTab('Bookings');

  expect(Buffer.byteLength(await AsyncStorage.getItem('persist:api'))).toBeLessThan(1_000_000);
  expect(await screen.findByText(booking.reference)).toBeOnTheScreen();
});
