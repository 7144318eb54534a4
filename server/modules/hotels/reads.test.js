import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const {
  pool,
  createAddOn,
  createAgency,
  createBookingFixture,
  createClientForRole,
  createHotel,
  createPricingRule,
  createRoomType,
  createStopSale,
} = await setUpTestServer();

const staffClient = await createClientForRole('finance');
const agentClient = await createClientForRole('agencyAgent');

beforeEach(() =>
  pool.query(`
    DELETE FROM stop_sales; DELETE FROM pricing_rules; DELETE FROM add_ons;
    DELETE FROM room_types; DELETE FROM hotels`),
);

function getNames(records) {
  return records.map((record) => record.name);
}

test('an agency role gets the lowest active rate with its markup', async () => {
  const { client, hotel } = await createBookingFixture();
  await createRoomType({ hotelId: hotel.id, netRatePerNight: '950.00' });
  await createRoomType({ hotelId: hotel.id, netRatePerNight: '100.00', active: false });

  const { body } = await client.get('/hotels');

  assert.deepEqual(body.items, [
    {
      id: hotel.id,
      name: 'Al Noor Towers',
      city: 'Makkah',
      stars: 5,
      address: 'Ibrahim Al Khalil Road',
      active: true,
      cancellationPolicy: { freeUntilDaysBefore: 7, penaltyPercent: '50.00' },
      lowestNightlyRate: '440.00',
    },
  ]);
});

test('staff get the lowest net rate', async () => {
  await createBookingFixture();

  const { body } = await staffClient.get('/hotels');

  assert.equal(body.items[0].lowestNightlyRate, '400.00');
});

test('a hotel without room types has no lowest rate', async () => {
  await createHotel();

  const { body } = await agentClient.get('/hotels');

  assert.equal(body.items[0].lowestNightlyRate, null);
});

test('only staff list an inactive hotel', async () => {
  await createHotel({ name: 'Dadan Desert Lodge', active: false });

  const staffResponse = await staffClient.get('/hotels');
  const agentResponse = await agentClient.get('/hotels');

  assert.deepEqual(getNames(staffResponse.body.items), ['Dadan Desert Lodge']);
  assert.deepEqual(agentResponse.body.items, []);
});

test('the next page continues in name order', async () => {
  await createHotel({ name: 'Qasr Al Madinah' });
  await createHotel({ name: 'al Noor Towers' });
  await createHotel({ name: 'Dadan Desert Lodge' });
  const { nextCursor } = (await agentClient.get('/hotels', { limit: 1 })).body;

  const { body } = await agentClient.get('/hotels', { cursor: nextCursor });

  assert.deepEqual(getNames(body.items), ['Dadan Desert Lodge', 'Qasr Al Madinah']);
});

for (const [search, name] of [
  ['MERIDIEN', 'Le Méridien'],
  ['الايمان', 'فندق الإيمان'],
  ['%', '100% Suites'],
]) {
  test(`the search "${search}" finds only "${name}"`, async () => {
    await createHotel({ name });
    await createHotel({ name: 'Al Noor Towers' });

    const { body } = await agentClient.get('/hotels', { search });

    assert.deepEqual(getNames(body.items), [name]);
  });
}

test('the city filter ignores case', async () => {
  await createHotel({ name: 'Corniche Pearl Resort', city: 'Jeddah' });
  await createHotel({ name: 'Al Noor Towers', city: 'Makkah' });

  const { body } = await agentClient.get('/hotels', { city: 'jeddah' });

  assert.deepEqual(getNames(body.items), ['Corniche Pearl Resort']);
});

test('each city is listed once, by descending hotel count', async () => {
  await createHotel({ city: 'Jeddah' });
  await createHotel({ city: 'makkah' });
  await createHotel({ city: 'Makkah' });
  await createHotel({ city: 'Makkah' });

  const { body } = await agentClient.get('/hotels/cities');

  assert.deepEqual(body.items, ['Makkah', 'Jeddah']);
});

test('an agency role gets no city whose hotels are all inactive', async () => {
  await createHotel({ city: 'AlUla', active: false });

  const { body } = await agentClient.get('/hotels/cities');

  assert.deepEqual(body.items, []);
});

test('an agency role gets room types without a net rate', async () => {
  const { client, hotel, roomType } = await createBookingFixture();

  const { body } = await client.get(`/hotels/${hotel.id}`);

  assert.deepEqual(body.roomTypes, [
    {
      id: roomType.id,
      hotelId: hotel.id,
      name: 'Deluxe Twin',
      maxOccupancy: 3,
      active: true,
      nightlyRate: '440.00',
      stopSales: [],
    },
  ]);
});

test('an agency role gets no inactive room type or add-on', async () => {
  const hotel = await createHotel();
  await createRoomType({ hotelId: hotel.id, active: false });
  await createAddOn({ hotelId: hotel.id, active: false });

  const { body } = await agentClient.get(`/hotels/${hotel.id}`);

  assert.deepEqual([body.roomTypes, body.addOns], [[], []]);
});

test('an inactive hotel is not found for an agency role', async () => {
  const hotel = await createHotel({ active: false });

  const { status } = await agentClient.get(`/hotels/${hotel.id}`);

  assert.equal(status, 404);
});

test('staff get the rate of the given agency on the given check-in date', async () => {
  const { agency, hotel } = await createBookingFixture();
  await createPricingRule({ agencyId: agency.id, value: '25.00', validFrom: '2027-03-01' });

  const { body } = await staffClient.get(`/hotels/${hotel.id}`, {
    agencyId: agency.id,
    checkIn: '2027-03-01',
  });

  assert.equal(body.roomTypes[0].nightlyRate, '500.00');
});

test('an agency role cannot get the rates of another agency', async () => {
  const hotel = await createHotel();
  const otherAgency = await createAgency();

  const { status } = await agentClient.get(`/hotels/${hotel.id}`, { agencyId: otherAgency.id });

  assert.equal(status, 403);
});

test('a room type lists only the stop-sales that have not ended', async () => {
  const { client, hotel, roomType } = await createBookingFixture();
  const roomTypeId = roomType.id;
  await createStopSale({ roomTypeId, startDate: '2027-01-01', endDate: '2027-01-02' });
  const stopSale = await createStopSale({
    roomTypeId,
    startDate: '2027-01-06',
    endDate: '2027-01-08',
  });

  const { body } = await client.get(`/hotels/${hotel.id}`);

  assert.deepEqual(body.roomTypes[0].stopSales, [stopSale]);
});
