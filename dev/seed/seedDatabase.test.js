import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createContext } from '@wakala/server/context';
import sql from 'sql-template-tag';
import { createApiClient, getSuccessBody } from '../testing/apiClient.js';
import { setUpTestServer } from '../testing/setUpTestServer.js';
import { startTestServer } from '../testing/testServer.js';
import { DEV_PASSWORD, LOGINS } from './logins.js';
import { seedDatabaseIfEmpty } from './seedDatabase.js';

const seededServer = await setUpTestServer();
const { db, anonymousClient } = seededServer;
await seedDatabaseIfEmpty(createContext(seededServer));

const BOOKING_CONTENTS = sql`
  SELECT lead_guest_name, hotel_name, status, charged_amount, check_in - created_on AS lead_days
  FROM bookings ORDER BY id`;

function signIn(email) {
  return anonymousClient.post('/auth/login', { email, password: DEV_PASSWORD });
}

async function getAsUser(email, path, query) {
  const { accessToken } = getSuccessBody(await signIn(email));
  return getSuccessBody(await createApiClient(seededServer.baseUrl, accessToken).get(path, query));
}

async function startEmptyServer(testContext) {
  const testServer = await startTestServer();
  testContext.after(() => testServer.stopServer());
  return testServer;
}

test('every login signs in, except the disabled one and the one without a role', async () => {
  const responses = await Promise.all(LOGINS.map(({ email }) => signIn(email)));

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 200, 200, 200, 200, 200, 200, 403, 403],
  );
});

test('each balance equals the top-ups and adjustments less what the bookings were charged', async () => {
  const mismatchedAgencies = await db.queryRows(sql`
    SELECT name FROM agencies
    WHERE wallet_balance IS DISTINCT FROM
      (SELECT sum(amount) FROM wallet_transactions WHERE agency_id = agencies.id AND booking_id IS NULL)
      - (SELECT coalesce(sum(charged_amount), 0) FROM bookings WHERE agency_id = agencies.id)`);

  assert.deepEqual(mismatchedAgencies, []);
});

test('the bookings span the 180 days that end today', async () => {
  const range = await db.queryRow(sql`SELECT min(created_on), max(created_on) FROM bookings`);

  assert.deepEqual(range, { min: '2026-07-13', max: '2027-01-08' });
});

test('the dashboard of the agent has bookings of every status', async () => {
  const { countsByStatus } = await getAsUser('agent@rihlat.example', '/dashboard');

  assert.ok(Object.values(countsByStatus).every((count) => count > 0));
});

test('the agent has a check-in today', async () => {
  const filter = { status: 'confirmed', startDate: '2027-01-08', endDate: '2027-01-08' };

  const { items } = await getAsUser('agent@rihlat.example', '/bookings', filter);

  assert.notEqual(items.length, 0);
});

test('finance has refunds to enter', async () => {
  const { awaitingCount } = await getAsUser('finance@wakala.example', '/refunds', {
    status: 'awaiting',
  });

  assert.ok(awaitingCount >= 2);
});

test('the agency that is low on funds has 100.00 and no credit', async () => {
  const {
    items: [agency],
  } = await getAsUser('agent@karwan.example', '/agencies');

  assert.deepEqual([agency.walletBalance, agency.creditLimit], ['100.00', '0.00']);
});

test('the new agency has no bookings', async () => {
  const { items } = await getAsUser('admin@zaytoun.example', '/bookings');

  assert.deepEqual(items, []);
});

test('events are in chronological order, and none is in the future', async () => {
  const events = await db.queryRows(sql`SELECT at FROM activity_events ORDER BY id`);

  const times = [...events.map((event) => event.at), '2027-01-08T06:00:00.000Z'];

  assert.deepEqual(times, times.toSorted());
});

test('a seed at midnight on another date yields the same bookings', async (testContext) => {
  const otherServer = await startEmptyServer(testContext);
  otherServer.clock.setTime('2028-02-29T00:00:00+03:00');

  await seedDatabaseIfEmpty(createContext(otherServer));

  assert.deepEqual(
    await otherServer.db.queryRows(BOOKING_CONTENTS),
    await db.queryRows(BOOKING_CONTENTS),
  );
});

test('a database that holds a record is not seeded', async (testContext) => {
  const otherServer = await startEmptyServer(testContext);
  await otherServer.createHotel();

  await seedDatabaseIfEmpty(createContext(otherServer));

  assert.deepEqual(await otherServer.db.queryRows(sql`SELECT id FROM users`), []);
});

test('a seed that fails writes nothing', async (testContext) => {
  const otherServer = await startEmptyServer(testContext);
  await otherServer.pool.query('ALTER TABLE bookings ADD CONSTRAINT row_limit CHECK (id <= 10)');

  await assert.rejects(seedDatabaseIfEmpty(createContext(otherServer)), /row_limit/);

  assert.deepEqual(await otherServer.db.queryRows(sql`SELECT id FROM users`), []);
});
