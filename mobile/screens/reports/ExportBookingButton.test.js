import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../../store/sessionThunks';
import {
  createStatusError,
  listCachedFileNames,
  mockFileExport,
} from '../../testing/fileExportMocks';
import { pressButton, runAndFlush } from '../../testing/interactions';
import { openBookingDetail } from '../../testing/openBookingScreens';

jest.mock('expo-sharing');

const {
  createAddOn,
  createBookingFixture,
  createConfirmedBooking,
  extractPdfText,
  pool,
  updateRecord,
} = testServer;
const { downloadMock, shareMock, stallNextDownload, waitForSharedFile } = mockFileExport();

async function openConfirmedBooking() {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  return { ...(await openBookingDetail(fixture.user, booking)), user: fixture.user, booking };
}

test('acceptance 9: the PDF lists each add-on with units, quantity and line total', async () => {
  const fixture = await createBookingFixture();
  const breakfast = await createAddOn({
    hotelId: fixture.hotel.id,
    name: 'Breakfast',
    unitPrice: '45.00',
    unitBasis: 'perPersonNight',
  });
  const booking = await createConfirmedBooking(fixture, {
    addOns: [...fixture.bookingInput.addOns, { addOnId: breakfast.id, quantity: 1 }],
  });
  await openBookingDetail(fixture.user, booking);

  await pressButton('Export PDF');

  const text = await extractPdfText((await waitForSharedFile()).bytesSync());
  expect(text).toContain('Item Unit price Units Quantity Line total');
  expect(text).toContain('Extra bed Per room per night 50.00 3 2 300.00');
  expect(text).toContain('Breakfast Per person per night 45.00 6 1 270.00');
});

test('the shared file is a PDF named after the booking', async () => {
  const { booking } = await openConfirmedBooking();

  await pressButton('Export PDF');

  const file = await waitForSharedFile();
  expect(file.name).toBe(`wakala-${booking.reference}.pdf`);
  expect(shareMock).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('an expired access token is refreshed, and a valid PDF is shared', async () => {
  await openConfirmedBooking();
  await pool.query("UPDATE session_tokens SET access_expires_at = '2000-01-01'");

  await pressButton('Export PDF');

  expect((await waitForSharedFile()).textSync()).toMatch(/^%PDF-/);
});

test('an ended session signs the user out', async () => {
  await openConfirmedBooking();
  await pool.query('DELETE FROM session_tokens');

  await pressButton('Export PDF');

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('a disabled user is signed out', async () => {
  const { user } = await openConfirmedBooking();
  await updateRecord('users', user.id, { status: 'disabled' });

  await pressButton('Export PDF');

  expect(await screen.findByText('Access not approved')).toBeOnTheScreen();
});

test('a server error shows a toast and shares nothing', async () => {
  await openConfirmedBooking();
  downloadMock.mockRejectedValueOnce(createStatusError(500));

  await pressButton('Export PDF');

  await screen.findByText('Wakala is briefly unavailable');
  expect(shareMock).not.toHaveBeenCalled();
});

test('a stalled download times out, and Retry shares the PDF', async () => {
  const { booking, network } = await openConfirmedBooking();
  network.stallNextRequest(`GET /bookings/${booking.id}/pdf`);
  await pressButton('Export PDF');
  await screen.findByText('This is taking too long', {}, { timeout: 25_000, interval: 500 });

  await pressButton('Retry');

  expect((await waitForSharedFile()).textSync()).toMatch(/^%PDF-/);
});

test('leaving the screen cancels the download and deletes the partial file', async () => {
  await openConfirmedBooking();
  stallNextDownload({ bytesWritten: 15, totalBytes: 30_000 });
  await pressButton('Export PDF');
  await waitFor(() => expect(listCachedFileNames()).toHaveLength(1));

  await pressButton('Back');

  await waitFor(() => expect(listCachedFileNames()).toEqual([]));
});

test('signing out deletes the exported files', async () => {
  const { store } = await openConfirmedBooking();
  await pressButton('Export PDF');
  await waitForSharedFile();

  await runAndFlush(() => store.dispatch(signOut()));

  expect(listCachedFileNames()).toEqual([]);
});
