import { screen } from '@testing-library/react-native';
import { listCachedFileNames, mockFileExport } from '../../testing/fileExportMocks';
import { pickDate, pressButton, pressOption, selectOption } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';

jest.mock('expo-sharing');

const {
  copyBooking,
  createBookingFixture,
  createConfirmedBooking,
  createPendingBooking,
  createUser,
  db,
  extractPdfText,
  updateRecord,
} = testServer;
const { shareMock, stallNextDownload, waitForSharedFile } = mockFileExport();

async function createAgencyWithBooking() {
  const fixture = await createBookingFixture({ role: 'agencyAdmin' });
  return { ...fixture, booking: await createConfirmedBooking(fixture) };
}

async function openReports({ user }) {
  const app = await launchApp({ user });
  await app.openScreen('Reports');
  await screen.findByText('Net charged');
  return app;
}

test('an agency admin shares a CSV of the last 30 days', async () => {
  const fixture = await createAgencyWithBooking();
  await openReports(fixture);

  await pressButton('Export CSV');

  const file = await waitForSharedFile();
  expect(file.name).toBe(
    'wakala-bookings-rihlat-al-salam-travel-booked-from-2026-12-10-to-2027-01-08.csv',
  );
  expect(file.textSync()).toContain(fixture.booking.reference);
});

test('staff share a PDF of one agency, status and check-in period', async () => {
  const fixture = await createAgencyWithBooking();
  await createPendingBooking(fixture);
  await updateRecord('agencies', fixture.agency.id, { name: 'Bosphorus Tours' });
  await openReports({ user: await createUser({ role: 'finance' }) });

  await pressOption('Check-in date');
  await pressOption('This month');
  await selectOption('Agency', 'Bosphorus Tours');
  await selectOption('Status', 'Pending');
  await pressButton('Export PDF');

  const text = await extractPdfText((await waitForSharedFile()).bytesSync());
  expect(text).toContain('Check-in 1 – 31 Jan 2027 Bosphorus Tours · Pending 1 booking');
});

test('a custom range without bookings says so, and cannot be exported', async () => {
  await openReports(await createAgencyWithBooking());

  await pickDate('To', '2027-01-07');

  await screen.findByText('No bookings match');
  expect(screen.getByRole('radio', { name: 'Last 30 days' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('"Clear filters" brings the bookings back', async () => {
  await openReports(await createAgencyWithBooking());
  await selectOption('Status', 'Cancelled');
  await screen.findByText('No bookings match');

  await pressButton('Clear filters');

  expect(await screen.findByText('1 booking')).toBeOnTheScreen();
});

test('a start date after the end date shows an error, and cannot be exported', async () => {
  await openReports(await createAgencyWithBooking());

  await pickDate('From', '2027-01-09');

  await screen.findByText('The end date cannot be before the start date');
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

test('more than 5,000 bookings are offered as a CSV only', async () => {
  const fixture = await createAgencyWithBooking();
  await copyBooking(db, fixture.booking.id, 5000);

  await openReports(fixture);

  expect(screen.getByText('Too many bookings for a PDF')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled();
});

test.each([
  [{ bytesWritten: 2_500_000, totalBytes: -1 }, '2.5 MB downloaded'],
  [{ bytesWritten: 450, totalBytes: 1000 }, '45% downloaded'],
])('the progress %j is shown as "%s"', async (progress, expectedText) => {
  await openReports(await createAgencyWithBooking());
  stallNextDownload(progress);

  await pressButton('Export CSV');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Cancel ends the download without a file or an error', async () => {
  await openReports(await createAgencyWithBooking());
  stallNextDownload({ bytesWritten: 15, totalBytes: -1 });
  await pressButton('Export CSV');

  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Export CSV' });
  expect(shareMock).not.toHaveBeenCalled();
  expect(listCachedFileNames()).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a failed count can be tried again', async () => {
  const { user } = await createAgencyWithBooking();
  const { network, openScreen } = await launchApp({ user });
  network.failNextRequest('GET /reports/bookings/summary');
  await openScreen('Reports');

  await pressButton('Try again');

  expect(await screen.findByText('1 booking')).toBeOnTheScreen();
});

test('exporting is disabled while offline', async () => {
  const { setOnline } = await openReports(await createAgencyWithBooking());

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});
