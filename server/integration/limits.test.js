import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '@wakala/dev/testing/testServer';
import {
  buildRequest,
  createRouteFixture,
  getPermittedRole,
  replaceValue,
  sendRequest,
  setUpRouteTestServer,
} from '../testing/routeFixtures.js';

const LONG_NAME = 'x'.repeat(121);
const LONG_NOTE = 'x'.repeat(501);
const GUEST = { fullName: 'Yusuf Rahman', nationality: 'ID', type: 'adult' };
const ADD_ONS = Array.from({ length: 101 }, (_, index) => ({
  addOnId: String(index + 1),
  quantity: 1,
}));

/** Each value is the first one past its limit. The valid stay begins on 20 January 2027. */
const EXCESSIVE_INPUTS = [
  ['GET /bookings', 'query.limit', 101],
  ['GET /bookings', 'query.search', LONG_NAME],
  ['POST /bookings/confirm', 'headers.idempotency-key', 'x'.repeat(201)],
  ['POST /bookings/confirm', 'body.rooms', 10],
  ['POST /bookings/confirm', 'body.checkOut', '2027-02-20'],
  ['POST /bookings/confirm', 'body.guests', Array(181).fill(GUEST)],
  ['POST /bookings/confirm', 'body.guests.0.fullName', LONG_NAME],
  ['POST /bookings/confirm', 'body.addOns', ADD_ONS],
  ['POST /bookings/confirm', 'body.addOns.0.quantity', 21],
  ['POST /bookings/:id/cancel', 'body.reason', LONG_NOTE],
  ['POST /bookings/:id/refund', 'body.note', LONG_NOTE],
  ['POST /hotels', 'body.name', LONG_NAME],
  ['POST /hotels', 'body.address', LONG_NOTE],
  ['POST /hotels', 'body.cancellationPolicy.penaltyPercent', '100.01'],
  ['POST /room-types', 'body.netRatePerNight', '1000000.01'],
  ['POST /room-types', 'body.maxOccupancy', 21],
  ['POST /add-ons', 'body.unitPrice', '1000000.01'],
  ['POST /agencies', 'body.name', LONG_NAME],
  ['POST /agencies', 'body.creditLimit', '100000000.01'],
  ['POST /agencies/:id/wallet-transactions', 'body.amount', '100000000.01'],
  ['POST /agencies/:id/wallet-transactions', 'body.note', LONG_NOTE],
  ['POST /pricing-rules', 'body.value', '1000.01'],
  ['PATCH /me', 'body.displayName', LONG_NAME],
  ['POST /auth/login', 'body.password', 'x'.repeat(129)],
  ['POST /me/password', 'body.newPassword', 'x'.repeat(129)],
];

const fixture = await createRouteFixture(await setUpRouteTestServer());

async function sendWithValue(route, path, value) {
  const request = await buildRequest(fixture, route, { role: getPermittedRole(route) });
  return sendRequest(replaceValue(request, path.split('.'), value));
}

for (const [route, path, value] of EXCESSIVE_INPUTS) {
  const fieldPath = path.slice(path.indexOf('.') + 1);

  test(`${route} refuses ${fieldPath} past its limit`, async () => {
    const { status, body } = await sendWithValue(route, path, value);

    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.fieldErrors), [fieldPath]);
  });
}

test('a check-in more than 2 years ahead is refused', async () => {
  const input = { ...fixture.bookingInput, checkIn: '2029-01-09', checkOut: '2029-01-10' };

  const { body } = await fixture.client.post('/bookings/quote', input);

  assert.deepEqual(body.fieldErrors, { checkIn: 'Check-in can be at most 2 years ahead' });
});

test('a body over 100 KB is refused', async () => {
  const { status, body } = await sendWithValue('POST /hotels', 'body.name', 'x'.repeat(102_400));

  assert.equal(status, 413);
  assert.equal(body.code, 'PAYLOAD_TOO_LARGE');
});

test('a body with 540 invalid fields reports only the first 200', async () => {
  const guests = Array(180).fill({});

  const { body } = await sendWithValue('POST /bookings/quote', 'body.guests', guests);

  assert.equal(Object.keys(body.fieldErrors).length, 200);
});

test('a request past RATE_LIMIT_PER_MINUTE is refused', async (testContext) => {
  const limitedServer = await startTestServer({ RATE_LIMIT_PER_MINUTE: '1' });
  testContext.after(limitedServer.stopServer);
  const client = await limitedServer.createClientForRole('finance');
  await client.get('/me');

  const { status, headers } = await client.get('/me');

  assert.equal(status, 429);
  assert.match(headers.get('retry-after'), /^\d+$/);
});
