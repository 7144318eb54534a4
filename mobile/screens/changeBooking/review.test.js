import { fireEvent, screen } from '@testing-library/react-native';
import { createChangeFixture } from '@wakala/dev/testing/changeFixtures';
import { pressButton, runAndFlush } from '../../testing/interactions';
import {
  continueToReview,
  openChangeBooking,
  openChangeReview,
} from '../../testing/openChangeBooking';

const { clock, updateRecord } = testServer;

function getButton(name) {
  return screen.getByRole('button', { name });
}

async function createFixtureWithWithdrawnAddOn() {
  const fixture = await createChangeFixture(testServer);
  await updateRecord('add_ons', fixture.addOn.id, { active: false });
  return fixture;
}

test('an unchanged booking cannot be submitted', async () => {
  await openChangeReview(await createChangeFixture(testServer));

  expect(getButton('Nothing changed yet')).toBeDisabled();
});

test('two rapid taps update the total, the difference and the wallet in one render', async () => {
  await openChangeReview(await createChangeFixture(testServer));
  const increaseButton = getButton('Increase Extra bed');

  await runAndFlush(() => {
    fireEvent.press(increaseButton);
    fireEvent.press(increaseButton);
  });

  expect(screen.getByTestId('grand-total')).toHaveTextContent('SAR 1,920.00');
  expect(screen.getByTestId('total-difference')).toHaveTextContent(/^To be debited\s*SAR 300\.00/);
  expect(screen.getByText('After change 3,080.00')).toBeOnTheScreen();
});

test('a decrease past the deadline shows the full refund and the penalty that it waives', async () => {
  const fixture = await createChangeFixture(testServer);
  clock.setTime('2027-01-17T09:00:00+03:00');
  await openChangeReview(fixture);

  await pressButton('Decrease Extra bed');

  expect(screen.getByTestId('total-difference')).toHaveTextContent(/^To be refunded\s*SAR 150\.00/);
  expect(screen.getByText('Waives a penalty of 75.00')).toBeOnTheScreen();
});

test('an increase beyond the wallet shows the shortfall and cannot be submitted', async () => {
  await openChangeReview(await createChangeFixture(testServer, { walletBalance: '1720.00' }));

  await pressButton('Increase Extra bed');

  expect(screen.getByText('Wallet 100.00, short by 50.00')).toBeOnTheScreen();
  expect(getButton('Confirm change')).toBeDisabled();
});

test('an increase for a suspended agency cannot be submitted', async () => {
  const fixture = await createChangeFixture(testServer);
  await updateRecord('agencies', fixture.agency.id, { status: 'suspended' });
  await openChangeReview(fixture);

  await pressButton('Increase Extra bed');

  expect(screen.getByText('This agency is suspended')).toBeOnTheScreen();
  expect(getButton('Confirm change')).toBeDisabled();
});

test('a change cannot be submitted offline', async () => {
  const app = await openChangeReview(await createChangeFixture(testServer));
  await pressButton('Decrease Extra bed');

  await app.setOnline(false);

  expect(getButton('Confirm change')).toBeDisabled();
});

test('a withdrawn add-on cannot be increased', async () => {
  await openChangeReview(await createFixtureWithWithdrawnAddOn());

  expect(screen.getByText('No longer sold · 2 booked')).toBeOnTheScreen();
  expect(getButton('Increase Extra bed')).toBeDisabled();
});

test('a larger stay says that it removes a withdrawn add-on', async () => {
  await openChangeBooking(await createFixtureWithWithdrawnAddOn());

  await pressButton('Increase Rooms');
  await continueToReview();

  expect(screen.getByText('Extra bed will be removed')).toBeOnTheScreen();
  expect(screen.getByTestId('grand-total')).toHaveTextContent('SAR 2,640.00');
});

test('quantities are kept while the stay is edited again', async () => {
  await openChangeReview(await createChangeFixture(testServer));
  await pressButton('Increase Extra bed');

  await pressButton('Edit stay');
  await pressButton('Increase Rooms');
  await continueToReview();

  expect(screen.getByTestId('grand-total')).toHaveTextContent('SAR 3,540.00');
});
