import { screen } from '@testing-library/react-native';
import { createChangeFixture } from '@wakala/dev/testing/changeFixtures';
import { pressButton, selectOption, typeText } from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';
import {
  continueToReview,
  openChangeBooking,
  openChangeReview,
} from '../../testing/openChangeBooking';

const { createRoomType, createStopSale, getWalletBalance, updateRecord } = testServer;

async function addOneNight() {
  await pressButton('Stay dates');
  await pressButton('Wednesday 20 January 2027');
  await pressButton('Sunday 24 January 2027');
  await pressButton('Done');
}

async function openWithHeldNightsClosed() {
  const fixture = await createChangeFixture(testServer);
  await createStopSale({
    roomTypeId: fixture.roomType.id,
    startDate: '2027-01-20',
    endDate: '2027-01-22',
  });
  await openChangeBooking(fixture);
}

test('an extra night debits the difference and returns to Booking detail', async () => {
  const fixture = await createChangeFixture(testServer);
  await launchApp({ user: fixture.user, url: `wakala://bookings/${fixture.booking.id}` });
  await pressButton('More actions');
  await pressButton('Change booking');
  await addOneNight();
  await continueToReview();

  await pressButton('Confirm change');

  expect(await screen.findByText('SAR 540.00 debited')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: fixture.booking.reference })).toBeOnTheScreen();
  expect(await getWalletBalance(fixture.agency.id)).toBe('2840.00');
});

test('the booked room type is offered at its snapshot name and rate', async () => {
  const fixture = await createChangeFixture(testServer);
  await updateRecord('room_types', fixture.roomType.id, {
    name: 'Grand Twin',
    netRatePerNight: '900.00',
  });

  await openChangeBooking(fixture);

  expect(await screen.findByText('Deluxe Twin · SAR 440.00')).toBeOnTheScreen();
});

test('another room type is reviewed at its current rate', async () => {
  const fixture = await createChangeFixture(testServer);
  await createRoomType({ hotelId: fixture.hotel.id, name: 'Suite', netRatePerNight: '500.00' });
  await openChangeBooking(fixture);

  await selectOption('Room type', 'Suite · SAR 550.00');
  await continueToReview();

  expect(screen.getByLabelText('Room type, from Deluxe Twin to Suite')).toBeOnTheScreen();
  expect(screen.getByTestId('grand-total')).toHaveTextContent('SAR 1,950.00');
});

test('a stay can be extended although its own nights have since been closed', async () => {
  await openWithHeldNightsClosed();

  await addOneNight();
  await continueToReview();

  expect(
    screen.getByLabelText('Dates, from 20 – 23 Jan 2027 to 20 – 24 Jan 2027'),
  ).toBeOnTheScreen();
});

test('a room cannot be added on closed nights', async () => {
  await openWithHeldNightsClosed();
  await pressButton('Increase Rooms');

  await pressButton('Continue');

  expect(
    await screen.findByText('No room can be added: Deluxe Twin is closed 20 – 22 Jan 2027'),
  ).toBeOnTheScreen();
});

test('a room cannot be added in a deactivated hotel', async () => {
  const fixture = await createChangeFixture(testServer);
  await updateRecord('hotels', fixture.hotel.id, { active: false });
  await openChangeBooking(fixture);
  await pressButton('Increase Rooms');

  await pressButton('Continue');

  expect(await screen.findByText(/^This room is no longer sold/)).toBeOnTheScreen();
});

test('leaving with an edited guest asks first', async () => {
  await openChangeBooking(await createChangeFixture(testServer));
  await typeText('Full name', 'Aminah Rahman');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Aminah Rahman');
});

test('leaving with an edited quantity closes the screen once it is discarded', async () => {
  await openChangeReview(await createChangeFixture(testServer));
  await pressButton('Increase Extra bed');
  await pressButton('Edit stay');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByLabelText('Bookings tab')).toBeOnTheScreen();
});

test('leaving without edits asks nothing', async () => {
  await openChangeReview(await createChangeFixture(testServer));
  await pressButton('Edit stay');

  await pressButton('Back');

  expect(await screen.findByLabelText('Bookings tab')).toBeOnTheScreen();
});

test('a booking past its check-in date cannot be changed', async () => {
  const fixture = await createChangeFixture(testServer);
  testServer.clock.setTime('2027-01-21T00:00:00+03:00');

  await openChangeBooking(fixture);

  expect(await screen.findByText('This booking cannot be changed')).toBeOnTheScreen();
});
