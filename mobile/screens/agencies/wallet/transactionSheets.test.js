import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { pressButton, pressOption, runAndFlush, typeText } from '../../../testing/interactions';
import { openAgency } from '../../../testing/openAgency';

const { createAgency, getWalletBalance, topUpWallet } = testServer;

/** Opens Agency detail as finance, for an agency with a balance of 2,000.00. */
async function openWallet() {
  const agency = await createAgency({ walletBalance: '2000.00' });
  const app = await openAgency(agency, 'finance');
  return { ...app, agency, postRoute: `POST /agencies/${agency.id}/wallet-transactions` };
}

async function enterAmount(buttonName, amountText) {
  await pressButton(buttonName);
  await screen.findByTestId('balance-before');
  await typeText('Amount', amountText);
}

async function topUpWithLostResponse() {
  const app = await openWallet();
  await enterAmount('Top up', '3000');
  app.network.dropNextResponse(app.postRoute);
  await pressButton('Top up SAR 3,000.00');
  await screen.findByText('This may already have gone through');
  return app;
}

test('a top-up typed in Arabic digits raises the balance on the wallet card', async () => {
  await openWallet();
  await enterAmount('Top up', '١٢٥٠٫٥٠');

  await pressButton('Top up SAR 1,250.50');

  await waitFor(() =>
    expect(screen.getByTestId('wallet-balance')).toHaveTextContent('SAR 3,250.50'),
  );
});

test.each([
  ['12,50', 'SAR 2,012.50'],
  ['1,620', 'SAR 3,620.00'],
  [' 1,620.00 ', 'SAR 3,620.00'],
])('typing %j previews a balance of %s', async (amountText, expectedBalance) => {
  await openWallet();

  await enterAmount('Top up', amountText);

  expect(screen.getByTestId('balance-after')).toHaveTextContent(expectedBalance);
});

test.each([
  ['1.620', '1.620 can be read two ways. Type 1620, or use at most 2 decimals'],
  ['1e3', 'Use digits only, such as 1,620.00'],
])('the amount %j is refused with its cause', async (amountText, expectedMessage) => {
  await openWallet();
  await enterAmount('Top up', amountText);

  await pressButton('Post top-up');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the sheet shows a top-up that was posted after the screen loaded', async () => {
  const { agency } = await openWallet();
  await topUpWallet(agency.id, '3000.00');

  await pressButton('Top up');

  expect(await screen.findByText('Latest: top-up of +3,000.00')).toBeOnTheScreen();
  expect(screen.getByTestId('balance-before')).toHaveTextContent('5,000.00');
});

test('the sheet cannot be submitted when the balance fails to load', async () => {
  const { agency, network } = await openWallet();
  network.failNextRequest(`GET /agencies/${agency.id}/wallet`);

  await pressButton('Top up');

  await screen.findByText('Could not load the balance');
  expect(screen.getByRole('button', { name: 'Post top-up' })).toBeDisabled();
});

test('a double tap sends one request', async () => {
  const { network, postRoute } = await openWallet();
  await enterAmount('Top up', '3000');
  const submitButton = screen.getByRole('button', { name: 'Top up SAR 3,000.00' });

  await runAndFlush(() => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  await screen.findByText('Top-up posted');
  expect(network.countRequests(postRoute)).toBe(1);
});

test('a retry after a lost response posts once', async () => {
  const { agency } = await topUpWithLostResponse();

  await pressButton('Retry');

  await screen.findByText('Top-up posted');
  expect(await getWalletBalance(agency.id)).toBe('5000.00');
});

test('a reconnect after a lost response does not count the amount twice in the preview', async () => {
  const { setOnline } = await topUpWithLostResponse();

  await setOnline(false);
  await setOnline(true);

  await screen.findByRole('button', { name: 'Top up SAR 3,000.00', disabled: false });
  expect(screen.getByTestId('balance-after')).toHaveTextContent('SAR 5,000.00');
});

test('a failed save keeps the form and shows the toast above the sheet', async () => {
  const { network, postRoute } = await openWallet();
  await enterAmount('Top up', '3000');
  network.failNextRequest(postRoute);

  await pressButton('Top up SAR 3,000.00');

  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(await sheet.findByText('Can’t reach Wakala')).toBeOnTheScreen();
  expect(sheet.getByLabelText('Amount')).toHaveDisplayValue('3000');
});

test('a deduction lowers the balance', async () => {
  const { agency } = await openWallet();
  await enterAmount('Adjust', '25');
  await pressOption('Deduct');
  await typeText('Note', 'Bank fee correction');

  await pressButton('Deduct SAR 25.00');

  await screen.findByText('Adjustment posted');
  expect(await getWalletBalance(agency.id)).toBe('1975.00');
});

test('an adjustment needs a note', async () => {
  await openWallet();
  await enterAmount('Adjust', '25');

  await pressButton('Add SAR 25.00');

  expect(await screen.findByText('Say why the balance is adjusted')).toBeOnTheScreen();
});

test('wallet actions are disabled while offline', async () => {
  const { setOnline } = await openWallet();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Adjust' })).toBeDisabled();
});
