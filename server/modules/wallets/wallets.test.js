import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAgencyEvents } from '@wakala/dev/testing/activityEvents';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const {
  db,
  createAgency,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  getWalletBalance,
  topUpWallet,
} = await setUpTestServer();
const financeClient = await createClientForRole('finance');

const TOP_UP = { type: 'topup', amount: '3000.00', note: 'Bank transfer 88213' };
const DEDUCTION = { type: 'adjustment', amount: '-25.00', note: 'Bank fee' };
const SAME_KEY = { 'idempotency-key': 'same-key' };

function postTransaction(agency, input, headers) {
  return financeClient.post(`/agencies/${agency.id}/wallet-transactions`, input, headers);
}

function listTransactions(client, agency, query) {
  return client.get(`/agencies/${agency.id}/wallet-transactions`, query);
}

test('a top-up raises the balance', async () => {
  const agency = await createAgency({ walletBalance: '2000.00' });

  const { status, body } = await postTransaction(agency, TOP_UP);

  assert.equal(status, 201);
  assert.equal(body.balanceAfter, '5000.00');
  assert.equal(await getWalletBalance(agency.id), '5000.00');
});

test('a top-up needs no note', async () => {
  const { body } = await postTransaction(await createAgency(), { type: 'topup', amount: '1.00' });

  assert.equal(body.note, '');
});

test('a suspended agency can be topped up', async () => {
  const agency = await createAgency({ status: 'suspended' });

  await postTransaction(agency, TOP_UP);

  assert.equal(await getWalletBalance(agency.id), '3000.00');
});

test('an adjustment can take the balance below the credit limit', async () => {
  const agency = await createAgency({ creditLimit: '10.00' });

  await postTransaction(agency, DEDUCTION);

  assert.equal(await getWalletBalance(agency.id), '-25.00');
});

for (const [input, fieldName, value, expectedMessage] of [
  [TOP_UP, 'amount', '0', 'Enter at least 0.01'],
  [TOP_UP, 'amount', '-5.00', 'Enter at least 0.01'],
  [TOP_UP, 'amount', '100000000.01', 'Enter at most 100,000,000.00'],
  [TOP_UP, 'amount', 3000, 'Enter an amount'],
  [TOP_UP, 'type', 'refund', 'Choose a top-up or an adjustment'],
  [TOP_UP, 'note', 'a\u0000b', 'Remove the unreadable characters'],
  [DEDUCTION, 'amount', '-0.00', 'Enter an amount other than 0'],
  [DEDUCTION, 'amount', '-100000000.01', 'Enter at least −100,000,000.00'],
  [DEDUCTION, 'amount', '1e3', 'Use digits only, such as 1,620.00'],
  [DEDUCTION, 'note', ' ', 'Say why the balance is adjusted'],
  [DEDUCTION, 'note', undefined, 'Say why the balance is adjusted'],
]) {
  test(`${input.type} with ${fieldName} ${JSON.stringify(value)} posts nothing`, async () => {
    const agency = await createAgency();

    const { body } = await postTransaction(agency, { ...input, [fieldName]: value });

    assert.deepEqual(body.fieldErrors, { [fieldName]: expectedMessage });
    assert.equal(await getWalletBalance(agency.id), '0.00');
  });
}

test('a top-up of an unknown agency returns 404', async () => {
  const { status } = await postTransaction({ id: '999999' }, TOP_UP);

  assert.equal(status, 404);
});

test('concurrent top-ups with one idempotency key post once', async () => {
  const agency = await createAgency();

  await Promise.all(Array.from({ length: 5 }, () => postTransaction(agency, TOP_UP, SAME_KEY)));

  assert.equal(await getWalletBalance(agency.id), '3000.00');
});

test('concurrent top-ups are listed in the order of their running balance', async () => {
  const agency = await createAgency();

  await Promise.all(Array.from({ length: 4 }, () => postTransaction(agency, TOP_UP)));

  const { body } = await listTransactions(financeClient, agency);
  assert.deepEqual(
    body.items.map((transaction) => transaction.balanceAfter),
    ['12000.00', '9000.00', '6000.00', '3000.00'],
  );
});

for (const [input, type, summary] of [
  [TOP_UP, 'wallet.toppedUp', 'Topped up the wallet with SAR 3,000.00'],
  [DEDUCTION, 'wallet.adjusted', 'Deducted SAR 25.00 from the wallet as an adjustment'],
  [
    { ...DEDUCTION, amount: '25.00' },
    'wallet.adjusted',
    'Added SAR 25.00 to the wallet as an adjustment',
  ],
]) {
  test(`${input.type} of ${input.amount} records a ${type} event`, async () => {
    const agency = await createAgency();

    await postTransaction(agency, input);

    assert.deepEqual(await findAgencyEvents(db, agency.id), [{ type, summary, changes: [] }]);
  });
}

for (const role of ['staffAdmin', 'reservations', 'agencyAdmin']) {
  test(`${role} cannot top up a wallet`, async () => {
    const agency = await createAgency();
    const client = await createClientForRole(role, agency.id);

    const { status } = await client.post(`/agencies/${agency.id}/wallet-transactions`, TOP_UP);

    assert.equal(status, 403);
  });
}

test('a listed debit names its booking and the user who posted it', async () => {
  const fixture = await createBookingFixture({ role: 'agencyAdmin', walletBalance: '5000.00' });
  const booking = await createConfirmedBooking(fixture);

  const { body } = await listTransactions(fixture.client, fixture.agency);

  assert.deepEqual(body.items[0], {
    id: booking.walletTransactions[0].id,
    agencyId: fixture.agency.id,
    type: 'bookingDebit',
    amount: '-1620.00',
    balanceAfter: '3380.00',
    bookingId: booking.id,
    bookingReference: booking.reference,
    note: '',
    byUserId: fixture.user.id,
    byUserName: 'Omar Farouk',
    createdAt: '2027-01-08T06:00:00.000Z',
  });
});

test('a transaction posted between two pages does not repeat a row', async () => {
  const agency = await createAgency({ walletBalance: '1.00' });
  await topUpWallet(agency.id, '2.00');
  const { body: firstPage } = await listTransactions(financeClient, agency, { limit: 1 });
  await topUpWallet(agency.id, '3.00');

  const { body } = await listTransactions(financeClient, agency, { cursor: firstPage.nextCursor });

  assert.deepEqual(
    body.items.map((transaction) => transaction.amount),
    ['1.00'],
  );
});

for (const path of ['wallet', 'wallet-transactions']) {
  test(`an agent cannot read ${path}`, async () => {
    const agency = await createAgency();
    const client = await createClientForRole('agencyAgent', agency.id);

    const { status } = await client.get(`/agencies/${agency.id}/${path}`);

    assert.equal(status, 403);
  });

  test(`an agency admin cannot read another agency's ${path}`, async () => {
    const otherAgency = await createAgency();
    const client = await createClientForRole('agencyAdmin');

    const { status } = await client.get(`/agencies/${otherAgency.id}/${path}`);

    assert.equal(status, 403);
  });
}

test('the wallet summary skips booking debits to find the latest manual transaction', async () => {
  const fixture = await createBookingFixture({ walletBalance: '5000.00' });
  const { body: adjustment } = await postTransaction(fixture.agency, DEDUCTION);
  await createConfirmedBooking(fixture);

  const { body } = await financeClient.get(`/agencies/${fixture.agency.id}/wallet`);

  assert.deepEqual(body, {
    walletBalance: '3355.00',
    creditLimit: '0.00',
    latestManualTransaction: adjustment,
  });
});

test('the wallet summary of a new agency has no manual transaction', async () => {
  const agency = await createAgency();

  const { body } = await financeClient.get(`/agencies/${agency.id}/wallet`);

  assert.equal(body.latestManualTransaction, null);
});
