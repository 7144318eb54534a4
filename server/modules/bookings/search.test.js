import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import sql from 'sql-template-tag';

const { db, createBookingFixture, createClientForRole, createPendingBooking } =
  await setUpTestServer();

const fixture = await createBookingFixture();

function createBookingForGuests(...fullNames) {
  const guests = fullNames.map((fullName) => ({ fullName, nationality: 'SA', type: 'adult' }));
  return createPendingBooking(fixture, { guests });
}

async function listLeadGuestNames(client, search) {
  const { body } = await client.get('/bookings', { search });
  return body.items.map((booking) => booking.leadGuestName);
}

await createBookingForGuests('Elif Şahin');
await createBookingForGuests('أحمد علي');
await createBookingForGuests('Sean O’Brien', 'Wei Wu', '王小明');
await createBookingForGuests('100% Tours');
await createBookingForGuests('Group_A\\B');
// The next reference is BK-270108-0412.
await db.queryRows(sql`SELECT nextval('booking_reference_sequence') FROM generate_series(6, 411)`);
await createBookingForGuests('Yusuf Rahman', 'Amina Siregar');

for (const [search, expectedName] of [
  ['sahin', 'Elif Şahin'],
  ['ELİF  ŞAH', 'Elif Şahin'],
  ['احمد', 'أحمد علي'],
  ["o'brien", 'Sean O’Brien'],
  ['wu', 'Sean O’Brien'],
  ['小明', 'Sean O’Brien'],
  ['irega', 'Yusuf Rahman'],
  [' bk-270108-0412 ', 'Yusuf Rahman'],
  ['0412', 'Yusuf Rahman'],
  ['٤١٢', 'Yusuf Rahman'],
  ['%', '100% Tours'],
  ['_', 'Group_A\\B'],
  ['\\', 'Group_A\\B'],
]) {
  test(`searching "${search}" finds only the booking of ${expectedName}`, async () => {
    assert.deepEqual(await listLeadGuestNames(fixture.client, search), [expectedName]);
  });
}

test('a search does not match across two guests’ names', async () => {
  assert.deepEqual(await listLeadGuestNames(fixture.client, 'rahman amina'), []);
});

test('a blank search lists every booking', async () => {
  assert.equal((await listLeadGuestNames(fixture.client, '  ')).length, 6);
});

test('a search finds no other agency’s booking', async () => {
  assert.deepEqual(await listLeadGuestNames(await createClientForRole('agencyAgent'), '0412'), []);
});
