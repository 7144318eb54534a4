import { screen } from '@testing-library/react-native';
import { openHotelDraft } from '../../store/bookingDraftThunks';
import {
  fireEventAndFlush,
  pressButton,
  pressOption,
  selectOption,
  typeText,
} from '../../testing/interactions';
import { launchApp } from '../../testing/launchApp';

const { createBookingFixture, createStopSale } = testServer;

async function openNewBooking(app, { hotel, roomType }) {
  const draftId = app.store.dispatch(
    openHotelDraft({ hotelId: hotel.id, roomTypeId: roomType.id }),
  );
  await app.openScreen('NewBooking', { draftId });
  return app;
}

async function launchNewBooking(fixture) {
  return openNewBooking(await launchApp({ user: fixture.user }), fixture);
}

async function fillStay() {
  await pressButton('Stay dates');
  await pressButton('Wednesday 20 January 2027');
  await pressButton('Saturday 23 January 2027');
  await pressButton('Done');
  await typeText('Full name', 'Yusuf Rahman');
  await pressButton('Nationality');
  await typeText('Country', 'indon');
  await pressOption('Indonesia');
}

function pressReturn() {
  return fireEventAndFlush(screen.getByLabelText('Full name'), 'submitEditing');
}

async function openCalendarWithClosedNights() {
  const fixture = await createBookingFixture();
  await createStopSale({
    roomTypeId: fixture.roomType.id,
    startDate: '2027-01-28',
    endDate: '2027-01-29',
  });
  await launchNewBooking(fixture);
  await pressButton('Stay dates');
}

test('the room total follows the dates and the room count', async () => {
  await launchNewBooking(await createBookingFixture());
  await fillStay();

  await pressButton('Increase Rooms');

  expect(await screen.findByText('SAR 2,640.00')).toBeOnTheScreen();
});

test('Continue on an empty form marks each missing field', async () => {
  await launchNewBooking(await createBookingFixture());

  await pressButton('Continue');

  expect(await screen.findByText('Choose a check-in date')).toBeOnTheScreen();
  expect(screen.getByText('Enter the guest’s full name')).toBeOnTheScreen();
  expect(screen.getByText('Choose a nationality')).toBeOnTheScreen();
});

test('Return starts the next guest with the previous nationality', async () => {
  await launchNewBooking(await createBookingFixture());
  await fillStay();

  await pressReturn();

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Nationality' })).toHaveAccessibilityValue({
    text: 'Indonesia',
  });
});

test('the blank guest left by a last Return is dropped', async () => {
  await launchNewBooking(await createBookingFixture());
  await fillStay();
  await pressReturn();

  await pressButton('Continue');

  await screen.findByTestId('grand-total');
  expect(screen.getByText('\u2068Yusuf Rahman\u2069')).toBeOnTheScreen();
});

test('a stay needs an adult', async () => {
  await launchNewBooking(await createBookingFixture());
  await fillStay();
  await pressOption('Child');

  await pressButton('Continue');

  expect(await screen.findByText('Add at least one adult')).toBeOnTheScreen();
});

test('more guests than the rooms sleep are refused', async () => {
  const fixture = await createBookingFixture();
  await testServer.updateRecord('room_types', fixture.roomType.id, { maxOccupancy: 1 });
  await launchNewBooking(fixture);
  await fillStay();
  await pressButton('Increase Rooms');
  await pressReturn();
  await typeText('Full name', 'Amina Rahman');
  await pressButton('Decrease Rooms');

  await pressButton('Continue');

  expect(await screen.findByText('At most 1 guest can stay in 1 room')).toBeOnTheScreen();
});

test('a closed night cannot be the check-in', async () => {
  await openCalendarWithClosedNights();

  expect(screen.getByLabelText('Thursday 28 January 2027, closed')).toBeDisabled();
});

test('the first closed date can be the check-out', async () => {
  await openCalendarWithClosedNights();

  await pressButton('Tuesday 26 January 2027');

  expect(screen.getByLabelText('Thursday 28 January 2027, closed')).toBeEnabled();
  expect(screen.getByLabelText('Friday 29 January 2027, closed')).toBeDisabled();
});

test('staff see the rate of the agency that they choose', async () => {
  const fixture = await createBookingFixture({ role: 'reservations' });
  await testServer.updateRecord('agencies', fixture.agency.id, { name: 'Nusantara Umrah' });
  await launchNewBooking(fixture);

  await selectOption('Agency', 'Nusantara Umrah');

  expect(await screen.findByText('Deluxe Twin · SAR 440.00')).toBeOnTheScreen();
});

test('quantities survive going back to edit the stay', async () => {
  await launchNewBooking(await createBookingFixture());
  await fillStay();
  await pressButton('Continue');
  await pressButton('Increase Extra bed');

  await pressButton('Edit stay');
  await pressButton('Increase Rooms');
  await pressButton('Continue');

  expect(await screen.findByTestId('grand-total')).toHaveTextContent('SAR 2,940.00');
});

test('guests and quantities survive a restart', async () => {
  const fixture = await createBookingFixture();
  const app = await launchNewBooking(fixture);
  await fillStay();
  await pressButton('Continue');
  await pressButton('Increase Extra bed');

  await openNewBooking(await app.restartApp(), fixture);
  await pressButton('Continue');

  expect(await screen.findByTestId('grand-total')).toHaveTextContent('SAR 1,470.00');
  expect(screen.getByText(/Yusuf Rahman/)).toBeOnTheScreen();
});

test('a discarded draft is not resumed', async () => {
  const fixture = await createBookingFixture();
  const app = await launchNewBooking(fixture);
  await typeText('Full name', 'Yusuf Rahman');

  await pressButton('Back');
  await pressButton('Discard');
  await openNewBooking(app, fixture);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');
});
