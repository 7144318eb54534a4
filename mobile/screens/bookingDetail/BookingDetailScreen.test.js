import { screen } from '@testing-library/react-native';
import { pressButton } from '../../testing/interactions';
import { openBookingDetail } from '../../testing/openBookingScreens';

const { createBookingFixture, createConfirmedBooking, createPendingBooking } = testServer;
const { createClient, createUser, getWalletBalance, updateRecord } = testServer;

test('confirming a pending booking from its detail debits the wallet', async () => {
  const fixture = await createBookingFixture();
  await openBookingDetail(fixture.user, await createPendingBooking(fixture));

  await pressButton('Review and confirm');
  await pressButton('Confirm');

  await screen.findByText('Booking confirmed');
  expect(await getWalletBalance(fixture.agency.id)).toBe('3380.00');
});

test('a pending booking whose rate has risen is confirmed once the new price is accepted', async () => {
  const fixture = await createBookingFixture();
  await openBookingDetail(fixture.user, await createPendingBooking(fixture));
  await updateRecord('room_types', fixture.roomType.id, { netRatePerNight: '420.00' });

  await pressButton('Review and confirm');
  await screen.findByText('440.00 → 462.00 per night');
  await pressButton('Accept and confirm');

  await screen.findByText('Booking confirmed');
  expect(await getWalletBalance(fixture.agency.id)).toBe('3314.00');
});

test('the history shows who changed the booking, with the old and new values', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  const staffClient = await createClient(
    await createUser({ role: 'reservations', displayName: 'Layla Hassan' }),
  );
  const change = { checkOut: '2027-01-24', expectedGrandTotal: '2160.00', version: 1 };
  await staffClient.patch(`/bookings/${booking.id}`, { ...fixture.bookingInput, ...change });

  await openBookingDetail(fixture.user, booking);

  expect(screen.getByText('Changed · SAR 540.00 debited')).toBeOnTheScreen();
  expect(screen.getByText(/Layla Hassan/)).toBeOnTheScreen();
  expect(screen.getByText(/20 – 23 Jan 2027/)).toBeOnTheScreen();
  expect(screen.getByText(/20 – 24 Jan 2027/)).toBeOnTheScreen();
});

test('a list of 30 guests starts with 3 and expands to all', async () => {
  const fixture = await createBookingFixture();
  await updateRecord('room_types', fixture.roomType.id, { maxOccupancy: 4 });
  const guests = Array.from({ length: 30 }, () => fixture.bookingInput.guests[0]);
  await openBookingDetail(fixture.user, await createPendingBooking(fixture, { rooms: 8, guests }));
  expect(screen.getAllByText(/Yusuf Rahman/)).toHaveLength(3);

  await pressButton('Show all 30 guests');

  expect(screen.getAllByText(/Yusuf Rahman/)).toHaveLength(30);
});

test('"Share link" shares the link that opens the booking', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  const shareText = jest.fn();
  await openBookingDetail(fixture.user, booking, { adapters: { shareText } });

  await pressButton('More actions');
  await pressButton(/Share link/);

  expect(shareText).toHaveBeenCalledWith(
    `Booking ${booking.reference}: wakala://bookings/${booking.id}`,
  );
});

test.each([
  ['reservations', ['Cancel', 'Export PDF', 'Change booking']],
  ['agencyAgent', ['Cancel', 'Export PDF']],
  ['finance', ['Export PDF']],
])('a confirmed booking offers %s the actions %j', async (role, expectedLabels) => {
  const fixture = await createBookingFixture();
  const user = await createUser({ role, agencyId: fixture.agency.id });
  await openBookingDetail(user, await createConfirmedBooking(fixture));

  await pressButton('More actions');

  const actionTexts = screen.getAllByText(/^(Cancel|Export PDF|Change booking|\w+ refund)$/);
  expect(actionTexts.map((text) => text.props.children)).toEqual(expectedLabels);
});
