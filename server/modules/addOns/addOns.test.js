import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCatalogEvents } from '@wakala/dev/testing/catalogEvents';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { db, createAddOn, createBookingFixture, createClientForRole, createHotel } =
  await setUpTestServer();

const client = await createClientForRole('staffAdmin');
const ADD_ON_INPUT = { name: 'Airport transfer', unitPrice: '180', unitBasis: 'perStay' };

function postAddOn(hotel, fields) {
  return client.post('/add-ons', { ...ADD_ON_INPUT, hotelId: hotel.id, ...fields });
}

function runConcurrently(callCount, operation) {
  return Promise.all(Array.from({ length: callCount }, operation));
}

test('an add-on can be free', async () => {
  const { status, body } = await postAddOn(await createHotel(), { unitPrice: '0' });

  assert.deepEqual([status, body.unitPrice], [201, '0.00']);
});

test('creating an add-on records an event for its hotel', async () => {
  const hotel = await createHotel();

  await postAddOn(hotel);

  const [event] = await findCatalogEvents(db, hotel.id);
  assert.equal(event.summary, 'Added Airport transfer to Al Noor Towers at SAR 180.00 per stay');
});

for (const [fieldName, value] of [
  ['unitPrice', '-1'],
  ['unitPrice', '1e3'],
  ['unitBasis', 'perWeek'],
]) {
  test(`${fieldName} "${value}" is refused by name`, async () => {
    const { body } = await postAddOn(await createHotel(), { [fieldName]: value });

    assert.deepEqual(Object.keys(body.fieldErrors), [fieldName]);
  });
}

test('inactive add-ons count toward the limit of 100', async () => {
  const hotel = await createHotel();
  await runConcurrently(100, () => createAddOn({ hotelId: hotel.id, active: false }));

  const { body } = await postAddOn(hotel);

  assert.deepEqual(body.fieldErrors, { hotelId: 'A hotel can have at most 100 add-ons' });
});

test('of 10 concurrent creates at 98 add-ons, 2 succeed', async () => {
  const hotel = await createHotel();
  await runConcurrently(98, () => createAddOn({ hotelId: hotel.id }));

  const responses = await runConcurrently(10, () => postAddOn(hotel));

  assert.equal(responses.filter(({ status }) => status === 201).length, 2);
});

test('an update keeps the fields that it omits', async () => {
  const { body: addOn } = await postAddOn(await createHotel(), { active: false });

  const { body } = await client.patch(`/add-ons/${addOn.id}`, { unitPrice: '12,50' });

  assert.deepEqual(body, { ...addOn, unitPrice: '12.50' });
});

test('a change of unit basis records the old and new price', async () => {
  const { hotel, addOn } = await createBookingFixture();

  await client.patch(`/add-ons/${addOn.id}`, { unitBasis: 'perStay' });

  const [event] = await findCatalogEvents(db, hotel.id);
  assert.deepEqual(event.changes, [
    { label: 'Price', oldValue: 'SAR 50.00 per room per night', newValue: 'SAR 50.00 per stay' },
  ]);
});

test('an agency role lists only active add-ons', async () => {
  const { client: agentClient, hotel, addOn } = await createBookingFixture();
  await postAddOn(hotel, { active: false });

  const { body } = await agentClient.get('/add-ons', { hotelId: hotel.id });

  assert.deepEqual(body.items, [addOn]);
});

test('finance staff cannot update an add-on', async () => {
  const { client: financeClient, addOn } = await createBookingFixture({ role: 'finance' });

  const { status } = await financeClient.patch(`/add-ons/${addOn.id}`, { unitPrice: '1' });

  assert.equal(status, 403);
});
