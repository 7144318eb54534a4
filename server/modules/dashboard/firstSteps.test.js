import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '@wakala/dev/testing/testServer';

const FINANCE_INVITE = { email: 'finance@company.example', role: 'finance' };

/** The first steps depend on the whole database, so each test has its own. */
async function startEmptyServer(testContext, role = 'staffAdmin') {
  const testServer = await startTestServer();
  testContext.after(() => testServer.stopServer());
  const client = await testServer.createClientForRole(role);
  const getFirstSteps = async () => (await client.get('/dashboard')).body.firstSteps;
  return { ...testServer, client, getFirstSteps };
}

test('adding a hotel completes only its own step', async (testContext) => {
  const { createHotel, getFirstSteps } = await startEmptyServer(testContext);

  await createHotel();

  assert.deepEqual(await getFirstSteps(), {
    hasHotel: true,
    hasAgency: false,
    hasFinanceUser: false,
  });
});

test('inviting a finance user completes that step', async (testContext) => {
  const { client, getFirstSteps } = await startEmptyServer(testContext);

  await client.post('/invites', FINANCE_INVITE);

  assert.equal((await getFirstSteps()).hasFinanceUser, true);
});

test('an expired invite does not complete the finance step', async (testContext) => {
  const { client, clock, getFirstSteps } = await startEmptyServer(testContext);
  await client.post('/invites', FINANCE_INVITE);

  clock.setTime('2027-01-16T09:00:00+03:00');

  assert.equal((await getFirstSteps()).hasFinanceUser, false);
});

test('the first steps are omitted once all are done', async (testContext) => {
  const { createAgency, createHotel, createUser, getFirstSteps } =
    await startEmptyServer(testContext);

  await Promise.all([createHotel(), createAgency(), createUser({ role: 'finance' })]);

  assert.equal(await getFirstSteps(), undefined);
});

test('the first steps are omitted once a booking exists, even without a finance user', async (testContext) => {
  const { createBookingFixture, createPendingBooking, getFirstSteps } =
    await startEmptyServer(testContext);

  await createPendingBooking(await createBookingFixture({ walletBalance: '0.00' }));

  assert.equal(await getFirstSteps(), undefined);
});

test('other staff roles get no first steps', async (testContext) => {
  const { getFirstSteps } = await startEmptyServer(testContext, 'reservations');

  assert.equal(await getFirstSteps(), undefined);
});
