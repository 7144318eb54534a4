import { screen } from '@testing-library/react-native';
import { pressButton, pressOption } from '../../testing/interactions';
import { openHotel } from '../../testing/openHotel';

const { createBookingFixture, createStopSale } = testServer;

/** Opens Availability for a room type whose nights from 27 through 29 January 2027 are closed. */
async function openAvailability() {
  const fixture = await createBookingFixture({ role: 'reservations' });
  const stopSale = await createStopSale({
    roomTypeId: fixture.roomType.id,
    startDate: '2027-01-27',
    endDate: '2027-01-29',
  });
  const { network } = await openHotel(fixture);
  await pressButton('Availability');
  return { network, stopSale };
}

test('a newly closed night cannot be chosen in the booking calendar', async () => {
  await openAvailability();
  await pressButton('Wednesday 20 January 2027');
  await pressButton('Close 1 night');
  await screen.findByText('Nights closed');

  await pressButton('Back');
  await pressButton('Book');
  await pressButton('Stay dates');

  expect(await screen.findByLabelText('Wednesday 20 January 2027, closed')).toBeDisabled();
});

test('Hotel detail lists a newly closed range', async () => {
  await openAvailability();
  await pressButton('Monday 18 January 2027');
  await pressButton('Thursday 21 January 2027');

  await pressButton('Close 4 nights');
  await pressButton('Back');

  expect(await screen.findByText('Closed 18 – 21 Jan')).toBeOnTheScreen();
});

test('a tap before the selected night starts a new selection', async () => {
  await openAvailability();
  await pressButton('Thursday 21 January 2027');

  await pressButton('Monday 18 January 2027');

  expect(screen.getByText('18 Jan 2027 · \u2068Deluxe Twin\u2069')).toBeOnTheScreen();
});

test('a closed range is reopened from the list', async () => {
  await openAvailability();
  await pressOption(/27 – 29 Jan 2027/);

  await pressButton('Reopen 3 nights');

  expect(await screen.findByText(/Every night is open/)).toBeOnTheScreen();
});

test('reopening one night keeps the rest of its range closed', async () => {
  await openAvailability();
  await pressButton('Friday 29 January 2027, closed');

  await pressButton('Reopen 1 night');

  expect(await screen.findByText('27 – 28 Jan 2027')).toBeOnTheScreen();
});

test('a retry after a lost response does not close the reopened nights again', async () => {
  const { network, stopSale } = await openAvailability();
  await pressOption(/27 – 29 Jan 2027/);
  network.dropNextResponse(`DELETE /stop-sales/${stopSale.id}`);
  await pressButton('Reopen 3 nights');
  await screen.findByText(/Every night is open/);

  await pressButton('Retry');

  expect(await screen.findByText('These nights had already changed')).toBeOnTheScreen();
  expect(network.countRequests('POST /stop-sales')).toBe(0);
});
