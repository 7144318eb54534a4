import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { createContext } from '../../context.js';
import { recordActivity } from './recordActivity.js';

const testServer = await setUpTestServer();
const { createAgency, createBookingFixture, createClientForRole, createConfirmedBooking } =
  testServer;

function recordEvent(type, agencyId, summary) {
  return recordActivity(createContext(testServer), { type, refId: '1', agencyId, summary });
}

/** Records one event for each audience, after an event with the summary "start". */
async function recordEventOfEachKind() {
  const agency = await createAgency();
  const otherAgency = await createAgency();
  await recordEvent('booking.confirmed', agency.id, 'start');
  await recordEvent('invite.created', null, 'staff invite');
  await recordEvent('user.updated', null, 'staff user');
  await recordEvent('catalog.hotelUpdated', null, 'catalog');
  await recordEvent('pricing.created', agency.id, 'pricing');
  await recordEvent('booking.confirmed', otherAgency.id, 'other agency');
  await recordEvent('invite.created', agency.id, 'invite');
  await recordEvent('user.updated', agency.id, 'user');
  await recordEvent('agency.updated', agency.id, 'agency');
  await recordEvent('wallet.topup', agency.id, 'wallet');
  await recordEvent('booking.confirmed', agency.id, 'booking');
  return agency;
}

async function listSummaries(client, query) {
  const { body } = await client.get('/activity', query);
  return body.items.map((event) => event.summary);
}

const AGENCY_SUMMARIES = ['booking', 'wallet', 'agency', 'user', 'invite'];
const STAFF_SUMMARIES = [...AGENCY_SUMMARIES, 'other agency', 'pricing', 'catalog'];

for (const [role, audience, expectedSummaries] of [
  ['agencyAgent', 'only the booking events of its agency', ['booking']],
  ['agencyAdmin', 'the events of its agency, except pricing', AGENCY_SUMMARIES],
  ['reservations', 'every event that is not about a staff user', STAFF_SUMMARIES],
  ['finance', 'every event that is not about a staff user', STAFF_SUMMARIES],
  ['staffAdmin', 'every event', [...STAFF_SUMMARIES, 'staff user', 'staff invite']],
]) {
  test(`${role} sees ${audience}`, async () => {
    const agency = await recordEventOfEachKind();
    const client = await createClientForRole(role, agency.id);

    const summaries = await listSummaries(client);

    assert.deepEqual(summaries.slice(0, summaries.indexOf('start')), expectedSummaries);
  });
}

test('an event names its record, its agency and who acted', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);

  const { body } = await fixture.client.get('/activity');

  assert.deepEqual(body.items, [
    {
      id: booking.history.at(-1).id,
      agencyId: fixture.agency.id,
      agencyName: 'Rihlat Al Salam Travel',
      type: 'booking.confirmed',
      category: 'booking',
      refId: booking.id,
      summary: `Confirmed ${booking.reference} for SAR 1,620.00`,
      changes: [],
      byUserName: 'Omar Farouk',
      at: '2027-01-08T06:00:00.000Z',
    },
  ]);
});

test('staff filter the feed by agency', async () => {
  const agency = await recordEventOfEachKind();
  const client = await createClientForRole('staffAdmin');

  const summaries = await listSummaries(client, { agencyId: agency.id });

  assert.deepEqual(summaries, [...AGENCY_SUMMARIES, 'pricing', 'start']);
});

test('an agency role is refused the feed of another agency', async () => {
  const otherAgency = await createAgency();
  const client = await createClientForRole('agencyAdmin');

  const { status, body } = await client.get('/activity', { agencyId: otherAgency.id });

  assert.deepEqual([status, body.code], [403, 'NOT_PERMITTED']);
});

test('an event of an unlisted category is in no feed', async () => {
  const agency = await createAgency();
  await recordEvent('commission.paid', agency.id, 'commission');

  const summaries = await listSummaries(await createClientForRole('agencyAdmin', agency.id));

  assert.deepEqual(summaries, []);
});

test('an event recorded between two pages neither repeats nor skips a row', async () => {
  const agency = await recordEventOfEachKind();
  const client = await createClientForRole('agencyAdmin', agency.id);
  const { body: firstPage } = await client.get('/activity', { limit: 2 });
  await recordEvent('booking.confirmed', agency.id, 'newer');

  const summaries = await listSummaries(client, { limit: 2, cursor: firstPage.nextCursor });

  assert.deepEqual(summaries, ['agency', 'user']);
});

test('a full last page has no nextCursor', async () => {
  const agency = await recordEventOfEachKind();
  const client = await createClientForRole('agencyAgent', agency.id);

  const { body } = await client.get('/activity', { limit: 2 });

  assert.deepEqual([body.items.length, body.nextCursor], [2, null]);
});

test('a malformed cursor is refused by name', async () => {
  const client = await createClientForRole('finance');

  const { status, body } = await client.get('/activity', { cursor: 'abc' });

  assert.deepEqual([status, Object.keys(body.fieldErrors)], [400, ['cursor']]);
});
