import { screen } from '@testing-library/react-native';
import { pressButton } from '../../testing/interactions';
import { openConfirmWithAddOns } from '../../testing/openConfirm';

const { clock, createBookingFixture, createStopSale, getWalletBalance, updateRecord } = testServer;

async function confirmAfterRateIncrease(fixture) {
  await openConfirmWithAddOns(fixture);
  await updateRecord('room_types', fixture.roomType.id, { netRatePerNight: '420.00' });
  await pressButton('Confirm');
}

test('a changed rate opens the re-quote sheet, which names it', async () => {
  await confirmAfterRateIncrease(await createBookingFixture());

  expect(await screen.findByText('440.00 → 462.00 per night')).toBeOnTheScreen();
  expect(screen.getByText('+66.00')).toBeOnTheScreen();
});

test('accepting a re-quote debits the new total', async () => {
  const fixture = await createBookingFixture();
  await confirmAfterRateIncrease(fixture);

  await pressButton('Accept and confirm');

  await screen.findByText('Booking confirmed');
  expect(await getWalletBalance(fixture.agency.id)).toBe('3314.00');
});

test('a re-quote that the wallet cannot cover cannot be accepted', async () => {
  await confirmAfterRateIncrease(await createBookingFixture({ walletBalance: '1650.00' }));

  expect(await screen.findByRole('button', { name: 'Accept and confirm' })).toBeDisabled();
});

test('a rate that changed while the app was in the background opens the re-quote sheet', async () => {
  const fixture = await createBookingFixture();
  const app = await openConfirmWithAddOns(fixture);
  await updateRecord('room_types', fixture.roomType.id, { netRatePerNight: '420.00' });

  await app.setAppState('active');

  expect(await screen.findByText('The price has changed')).toBeOnTheScreen();
});

test('a withdrawn add-on opens the re-quote sheet', async () => {
  const fixture = await createBookingFixture();
  await openConfirmWithAddOns(fixture);
  await updateRecord('add_ons', fixture.addOn.id, { active: false });

  await pressButton('Confirm');

  expect(await screen.findByText('No longer offered, so it was removed')).toBeOnTheScreen();
  expect(screen.getByText('−300.00')).toBeOnTheScreen();
});

test('a changed policy opens the re-quote sheet', async () => {
  const fixture = await createBookingFixture();
  await openConfirmWithAddOns(fixture);
  await updateRecord('hotels', fixture.hotel.id, {
    cancellationPolicy: { freeUntilDaysBefore: 10, penaltyPercent: '100.00' },
  });

  await pressButton('Confirm');

  expect(await screen.findByText('The policy has changed')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Free until 10 days before check-in. After that, 100%/),
  ).toBeOnTheScreen();
});

test('a room closed meanwhile is reported, and the quantities are kept', async () => {
  const fixture = await createBookingFixture();
  await openConfirmWithAddOns(fixture);
  await createStopSale({
    roomTypeId: fixture.roomType.id,
    startDate: '2027-01-21',
    endDate: '2027-01-21',
  });

  await pressButton('Confirm');

  expect(await screen.findByText('This room is not available')).toBeOnTheScreen();
  expect(screen.getByTestId('grand-total')).toHaveTextContent('SAR 1,620.00');
});

test('before the deadline, the policy gives its date, its zone and the later penalty', async () => {
  await openConfirmWithAddOns(await createBookingFixture());

  expect(screen.getByText('Free cancellation through Wed 13 Jan (Riyadh time)')).toBeOnTheScreen();
  expect(screen.getByText('After that, 50% of the total is charged')).toBeOnTheScreen();
});

test('after the deadline, the policy says what cancelling would cost', async () => {
  clock.setTime('2027-01-17T09:00:00+03:00');

  await openConfirmWithAddOns(await createBookingFixture());

  expect(screen.getByText('Cancelling costs SAR 810.00')).toBeOnTheScreen();
});

test('without a policy, it says that staff set the refund', async () => {
  await openConfirmWithAddOns(await createBookingFixture({ cancellationPolicy: null }));

  expect(screen.getByText('If you cancel, our staff set the refund')).toBeOnTheScreen();
});
