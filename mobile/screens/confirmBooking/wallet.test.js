import { screen, waitFor } from '@testing-library/react-native';
import { fireEventAndFlush, pressButton } from '../../testing/interactions';
import { openConfirmWithAddOns } from '../../testing/openConfirm';

const { createBookingFixture, createConfirmedBooking, getWalletBalance, topUpWallet } = testServer;

test('acceptance 5: a balance of 100.00 blocks a booking of 1,620.00', async () => {
  const fixture = await createBookingFixture({ walletBalance: '100.00' });
  await openConfirmWithAddOns(fixture);

  await fireEventAndFlush(screen.getByRole('button', { name: 'Confirm', disabled: true }), 'press');

  expect(screen.getByText('Insufficient wallet balance')).toBeOnTheScreen();
  expect(screen.getByText('Wallet 100.00, short by 1,520.00')).toBeOnTheScreen();
  expect((await fixture.client.get('/bookings')).body.items).toHaveLength(0);
});

test('the confirmation shows the reference, the debit and the new balance', async () => {
  await openConfirmWithAddOns(await createBookingFixture({ walletBalance: '5000.00' }));

  await pressButton('Confirm');

  expect(await screen.findByLabelText(/^Copy reference BK-270108-\d{4}$/)).toBeOnTheScreen();
  expect(screen.getAllByText('−1,620.00')).not.toHaveLength(0);
  expect(screen.getByText('SAR 3,380.00')).toBeOnTheScreen();
});

test('the shortfall clears when a quantity is lowered', async () => {
  await openConfirmWithAddOns(await createBookingFixture({ walletBalance: '1500.00' }));

  await pressButton('Decrease Extra bed');

  expect(screen.queryByText('Insufficient wallet balance')).toBeNull();
  expect(screen.getByText('After booking 30.00')).toBeOnTheScreen();
});

test('the credit that the booking would use is shown', async () => {
  await openConfirmWithAddOns(
    await createBookingFixture({ walletBalance: '100.00', creditLimit: '2000.00' }),
  );

  expect(screen.getByText('Uses 1,520.00 of credit')).toBeOnTheScreen();
});

test('a top-up made meanwhile enables Confirm', async () => {
  const fixture = await createBookingFixture({ walletBalance: '100.00' });
  await openConfirmWithAddOns(fixture);

  await topUpWallet(fixture.agency.id, '2000.00');

  await waitFor(() => expect(screen.getByText('Wallet 2,100.00')).toBeOnTheScreen());
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('a 402 shows the current balance and the shortfall', async () => {
  const fixture = await createBookingFixture({ walletBalance: '2000.00' });
  await openConfirmWithAddOns(fixture);
  await createConfirmedBooking(fixture);

  await pressButton('Confirm');

  expect(await screen.findByText('Wallet 380.00, short by 1,240.00')).toBeOnTheScreen();
});

test('saving as pending debits nothing', async () => {
  const fixture = await createBookingFixture({ walletBalance: '100.00' });
  await openConfirmWithAddOns(fixture);

  await pressButton('Save as pending');

  await screen.findByText('Saved as pending');
  expect((await fixture.client.get('/bookings')).body.items).toMatchObject([
    { status: 'pending', grandTotal: '1620.00' },
  ]);
  expect(await getWalletBalance(fixture.agency.id)).toBe('100.00');
});

test('both actions are disabled while offline', async () => {
  const app = await openConfirmWithAddOns(await createBookingFixture());

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save as pending' })).toBeDisabled();
});
