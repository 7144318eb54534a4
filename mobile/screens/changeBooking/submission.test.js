import { screen } from '@testing-library/react-native';
import { createChangeFixture } from '@wakala/dev/testing/changeFixtures';
import { pressButton, typeText } from '../../testing/interactions';
import {
  continueToReview,
  openChangeBooking,
  openChangeReview,
} from '../../testing/openChangeBooking';

const { createAddOn, getWalletBalance, updateRecord } = testServer;

/** Adds an extra bed, for a debit of 150.00. */
async function confirmWithLostResponse(fixture) {
  const { network } = await openChangeReview(fixture);
  await pressButton('Increase Extra bed');
  network.dropNextResponse(`PATCH /bookings/${fixture.booking.id}`);
  await pressButton('Confirm change');
  await screen.findByText('This may already have gone through');
}

test('a changed price of a new add-on is debited only once it is accepted', async () => {
  const fixture = await createChangeFixture(testServer);
  const transfer = await createAddOn({
    hotelId: fixture.hotel.id,
    name: 'Transfer',
    unitBasis: 'perStay',
  });
  await openChangeReview(fixture);
  await pressButton('Increase Transfer');
  await updateRecord('add_ons', transfer.id, { unitPrice: '80.00' });
  await pressButton('Confirm change');
  await screen.findByText('50.00 per stay → 80.00 per stay');

  await pressButton('Accept and change');

  await screen.findByText('SAR 80.00 debited');
  expect(await getWalletBalance(fixture.agency.id)).toBe('3300.00');
});

test('a version conflict shows what the colleague changed', async () => {
  const fixture = await createChangeFixture(testServer);
  await openChangeReview(fixture);
  await pressButton('Decrease Extra bed');
  await fixture.changeBooking({ rooms: 2 });

  await pressButton('Confirm change');

  expect(await screen.findByLabelText('Rooms, from 1 to 2')).toBeOnTheScreen();
});

test('a change that is reviewed again after a conflict keeps the edits of both users', async () => {
  const fixture = await createChangeFixture(testServer);
  await openChangeBooking(fixture);
  await typeText('Full name', 'Aminah Rahman');
  await continueToReview();
  await fixture.changeBooking({ rooms: 2, addOns: [] });
  await pressButton('Confirm change');

  await pressButton('Review my change again');
  await pressButton('Confirm change');

  await screen.findByText('Total unchanged');
  expect(await fixture.getCurrentBooking()).toMatchObject({
    rooms: 2,
    addOnTotal: '0.00',
    guests: [{ fullName: 'Yusuf Rahman' }, { fullName: 'Aminah Rahman' }],
  });
});

test('a booking that was cancelled meanwhile cannot be changed', async () => {
  const fixture = await createChangeFixture(testServer);
  await openChangeReview(fixture);
  await pressButton('Decrease Extra bed');
  await testServer.cancelBooking(fixture, fixture.booking);

  await pressButton('Confirm change');

  expect(await screen.findByText('This booking cannot be changed')).toBeOnTheScreen();
});

test('a retry after a lost response succeeds although that debit emptied the wallet', async () => {
  const fixture = await createChangeFixture(testServer, { walletBalance: '1770.00' });
  await confirmWithLostResponse(fixture);

  await pressButton('Confirm change');

  await screen.findByText('SAR 150.00 debited');
  expect(await getWalletBalance(fixture.agency.id)).toBe('0.00');
});

test('a retry with another stay says that the first attempt was saved', async () => {
  const fixture = await createChangeFixture(testServer);
  await confirmWithLostResponse(fixture);
  await pressButton('Edit stay');
  await pressButton('Increase Rooms');
  await continueToReview();

  await pressButton('Confirm change');

  expect(await screen.findByText('Already saved')).toBeOnTheScreen();
  expect(await getWalletBalance(fixture.agency.id)).toBe('3230.00');
});
