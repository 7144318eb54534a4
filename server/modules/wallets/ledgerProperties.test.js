import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSuccessBody } from '@wakala/dev/testing/apiClient';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { addDaysToDate } from '@wakala/domain/dates';
import { SEED, createAmountArbitrary, parseHundredths } from '@wakala/domain/testing/properties';
import fc from 'fast-check';

const testServer = await setUpTestServer();
const financeClient = await testServer.createClientForRole('finance');

const RUN_COUNT = 20;
const REFUSAL_STATUSES = [400, 402, 409];

// Each request function takes a booking fixture, with its `bookingIds`, and a random operation.

function buildInput({ bookingInput, addOn }, { checkIn, nights, rooms, quantity }) {
  const checkOut = addDaysToDate(checkIn, nights);
  return { ...bookingInput, checkIn, checkOut, rooms, addOns: [{ addOnId: addOn.id, quantity }] };
}

function getBookingPath({ bookingIds }, { bookingIndex }) {
  return `/bookings/${bookingIds[bookingIndex % bookingIds.length]}`;
}

function postWalletTransaction({ agency }, type, amount) {
  const transaction = { type, amount, note: 'Bank transfer' };
  return financeClient.post(`/agencies/${agency.id}/wallet-transactions`, transaction);
}

async function confirmBooking(fixture, operation, path) {
  const input = buildInput(fixture, operation);
  const { body: quote } = await fixture.client.post('/bookings/quote', input);
  return fixture.client.post(`${path}/confirm`, {
    ...input,
    expectedGrandTotal: quote.grandTotal,
    expectedCancellationPolicy: quote.cancellationPolicy,
  });
}

async function changeBooking(fixture, operation) {
  const path = getBookingPath(fixture, operation);
  const input = buildInput(fixture, operation);
  const { version } = (await fixture.client.get(path)).body;
  const { grandTotal = '0.00' } = (await fixture.client.post(`${path}/change-quote`, input)).body;
  return fixture.client.patch(path, { ...input, version, expectedGrandTotal: grandTotal });
}

async function cancelBooking(fixture, operation) {
  const path = getBookingPath(fixture, operation);
  const { version, refundEstimate } = (await fixture.client.get(`${path}/cancel-estimate`)).body;
  const input = { version, expectedRefundAmount: refundEstimate };
  return fixture.agentClient.post(`${path}/cancel`, input);
}

function setRefund(fixture, operation) {
  const refund = { refundAmount: operation.amount, note: 'Goodwill' };
  return financeClient.post(`${getBookingPath(fixture, operation)}/refund`, refund);
}

const REQUEST_FUNCTIONS = {
  topUp: (fixture, { amount }) => postWalletTransaction(fixture, 'topup', amount),
  adjust: (fixture, { sign, amount }) =>
    postWalletTransaction(fixture, 'adjustment', sign + amount),
  savePending: (fixture, operation) =>
    fixture.client.post('/bookings', buildInput(fixture, operation)),
  confirm: (fixture, operation) => confirmBooking(fixture, operation, '/bookings'),
  confirmPending: (fixture, operation) =>
    confirmBooking(fixture, operation, getBookingPath(fixture, operation)),
  change: changeBooking,
  cancel: cancelBooking,
  refund: setRefund,
};

const operations = fc.record({
  type: fc.constantFrom(...Object.keys(REQUEST_FUNCTIONS)),
  bookingIndex: fc.nat(20),
  sign: fc.constantFrom('', '-'),
  amount: createAmountArbitrary('0.00', '4000.00'),
  // With 7 free days, the first date is past its free-cancellation deadline and the second is not.
  checkIn: fc.constantFrom('2027-01-10', '2027-01-20'),
  nights: fc.integer({ min: 1, max: 5 }),
  rooms: fc.integer({ min: 1, max: 3 }),
  quantity: fc.nat(3),
});
const policies = fc.option(
  fc.record({
    freeUntilDaysBefore: fc.constant(7),
    penaltyPercent: createAmountArbitrary('0.00', '100.00'),
  }),
  { freq: 3 },
);

async function createLedgerFixture(cancellationPolicy) {
  const options = { role: 'reservations', creditLimit: '3000.00', cancellationPolicy };
  const fixture = await testServer.createBookingFixture(options);
  await testServer.updateRecord('room_types', fixture.roomType.id, { netRatePerNight: '303.03' });
  const { id } = await testServer.createConfirmedBooking(fixture);
  const agentClient = await testServer.createClientForRole('agencyAgent', fixture.agency.id);
  return { ...fixture, agentClient, bookingIds: [id] };
}

/** Sends `operation`, which the server may refuse. An applied one is added to `appliedTypes`. */
async function runOperation(fixture, operation, appliedTypes) {
  const response = await REQUEST_FUNCTIONS[operation.type](fixture, operation);
  if (REFUSAL_STATUSES.includes(response.status)) return;
  const { id } = getSuccessBody(response);
  appliedTypes.add(operation.type);
  if (['savePending', 'confirm'].includes(operation.type)) fixture.bookingIds.push(id);
}

function sumAmounts(transactions) {
  return transactions.reduce((sum, { amount }) => sum + parseHundredths(amount), 0n);
}

function assertBookingCharge({ status, grandTotal, cancellation, walletTransactions }) {
  const isDebited = status === 'confirmed' || cancellation?.isDebited;
  const refund = parseHundredths(cancellation?.refundAmount ?? '0.00');
  const charge = -sumAmounts(walletTransactions);
  assert.ok(charge >= 0n, `refunds exceed debits by ${-charge} hundredths`);
  assert.equal(charge, isDebited ? parseHundredths(grandTotal) - refund : 0n);
}

async function assertLedgerInvariants({ agency, bookingIds }) {
  const path = `/agencies/${agency.id}/wallet-transactions`;
  const { items: transactions } = getSuccessBody(await financeClient.get(path, { limit: 100 }));
  const walletBalance = await testServer.getWalletBalance(agency.id);
  assert.equal(parseHundredths(walletBalance), sumAmounts(transactions));
  transactions.forEach(({ balanceAfter }, index) => {
    assert.equal(parseHundredths(balanceAfter), sumAmounts(transactions.slice(index)));
  });
  for (const { balanceAfter } of transactions.filter(({ type }) => type === 'bookingDebit')) {
    const availableFunds = parseHundredths(balanceAfter) + parseHundredths(agency.creditLimit);
    assert.ok(availableFunds >= 0n, `balanceAfter (${balanceAfter}) is below -creditLimit`);
  }
  for (const bookingId of bookingIds) {
    assertBookingCharge(getSuccessBody(await financeClient.get(`/bookings/${bookingId}`)));
  }
}

for (const concurrency of [1, 4]) {
  test(`the ledger invariants hold for random operations sent ${concurrency} at a time`, async () => {
    const batches = fc.array(operations, { minLength: concurrency, maxLength: concurrency });
    const batchLists = fc.array(batches, { maxLength: 60 / concurrency, size: 'max' });
    const appliedTypes = new Set();

    const property = fc.asyncProperty(policies, batchLists, async (policy, batchList) => {
      const fixture = await createLedgerFixture(policy);
      for (const batch of batchList) {
        await Promise.all(batch.map((operation) => runOperation(fixture, operation, appliedTypes)));
      }
      await assertLedgerInvariants(fixture);
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });

    assert.deepEqual(appliedTypes, new Set(Object.keys(REQUEST_FUNCTIONS)));
  });
}
