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
  createHotel,
  createPricingRule,
} = await setUpTestServer();
const adminClient = await createClientForRole('staffAdmin');

const GLOBAL_RULE = { type: 'percentMarkup', value: '10.00', validFrom: '2027-01-01' };

function postRule(agency, fields) {
  return adminClient.post('/pricing-rules', { ...GLOBAL_RULE, agencyId: agency.id, ...fields });
}

function patchRule(rule, fields) {
  return adminClient.patch(`/pricing-rules/${rule.id}`, fields);
}

async function createAgencyRule(fields) {
  const agency = await createAgency();
  return createPricingRule({ ...GLOBAL_RULE, agencyId: agency.id, ...fields });
}

async function listRuleValues(query) {
  const { body } = await adminClient.get('/pricing-rules', query);
  return body.items.map((rule) => rule.value);
}

test('a new rule is returned with its hotel’s name', async () => {
  const agency = await createAgency();
  const hotel = await createHotel();

  const { status, body } = await postRule(agency, { hotelId: hotel.id, validTo: '2027-01-01' });

  assert.equal(status, 201);
  assert.deepEqual(body, {
    id: body.id,
    agencyId: agency.id,
    hotelId: hotel.id,
    hotelName: 'Al Noor Towers',
    type: 'percentMarkup',
    value: '10.00',
    validFrom: '2027-01-01',
    validTo: '2027-01-01',
  });
});

test('a new hotel rule prices the next quote', async () => {
  const { agency, hotel, client, bookingInput } = await createBookingFixture();

  await postRule(agency, { hotelId: hotel.id, type: 'fixedPerNight', value: '1,200' });

  const { body: quote } = await client.post('/bookings/quote', bookingInput);
  assert.equal(quote.nightlyRate, '1600.00');
});

for (const [fields, expectedErrors] of [
  [{ agencyId: '999999' }, { agencyId: 'Choose an agency' }],
  [{ hotelId: '999999' }, { hotelId: 'Choose a hotel' }],
  [{ value: '1000.01' }, { value: 'Enter at most 1,000.00' }],
  [{ value: '-1' }, { value: 'Enter at least 0.00' }],
  [{ type: 'fixedPerNight', value: '1000000.01' }, { value: 'Enter at most 1,000,000.00' }],
  [{ type: 'discount' }, { type: 'Choose a percentage or a fixed amount' }],
  [{ validFrom: '2027-02-30' }, { validFrom: 'Choose a start date' }],
  [{ validTo: '2026-12-31' }, { validTo: 'The end date cannot be before the start date' }],
]) {
  test(`${JSON.stringify(fields)} creates no rule`, async () => {
    const agency = await createAgency();

    const { body } = await postRule(agency, fields);

    assert.deepEqual(body.fieldErrors, expectedErrors);
    assert.deepEqual(await listRuleValues({ agencyId: agency.id }), []);
  });
}

test('an update to an unknown hotelId is refused', async () => {
  const { body } = await patchRule(await createAgencyRule(), { hotelId: '999999' });

  assert.deepEqual(body.fieldErrors, { hotelId: 'Choose a hotel' });
});

test('an update keeps the fields that it omits', async () => {
  const hotel = await createHotel();
  const rule = await createAgencyRule({ hotelId: hotel.id, validTo: '2027-03-31' });

  const { body } = await patchRule(rule, { value: '12,5' });

  assert.deepEqual([body.value, body.hotelId, body.validTo], ['12.50', hotel.id, '2027-03-31']);
});

test('null clears the hotel and the end date', async () => {
  const hotel = await createHotel();
  const rule = await createAgencyRule({ hotelId: hotel.id, validTo: '2027-03-31' });

  const { body } = await patchRule(rule, { hotelId: null, validTo: null });

  assert.deepEqual([body.hotelId, body.hotelName, body.validTo], [null, null, null]);
});

test('a new start date cannot pass the stored end date', async () => {
  const rule = await createAgencyRule({ validTo: '2027-03-31' });

  const { body } = await patchRule(rule, { validFrom: '2027-04-01' });

  assert.deepEqual(body.fieldErrors, { validTo: 'The end date cannot be before the start date' });
});

test('a stored fixed amount above 1,000 cannot become a percentage', async () => {
  const rule = await createAgencyRule({ type: 'fixedPerNight', value: '1200.00' });

  const { body } = await patchRule(rule, { type: 'percentMarkup' });

  assert.deepEqual(body.fieldErrors, { value: 'Enter at most 1,000.00' });
});

test('a rule cannot move to another agency', async () => {
  const otherAgency = await createAgency();

  const { body } = await patchRule(await createAgencyRule(), { agencyId: otherAgency.id });

  assert.deepEqual(body.fieldErrors, { agencyId: 'A rule cannot move to another agency' });
});

test('an update records the old and new values', async () => {
  const rule = await createAgencyRule();

  await patchRule(rule, { type: 'fixedPerNight', value: '25', validTo: '2027-01-31' });

  assert.deepEqual(await findAgencyEvents(db, rule.agencyId), [
    {
      type: 'pricing.updated',
      summary: 'Edited the pricing rule of +SAR 25.00 per night at all hotels',
      changes: [
        { label: 'Markup', oldValue: '+10%', newValue: '+SAR 25.00 per night' },
        { label: 'Dates', oldValue: 'From 1 Jan 2027', newValue: '1 – 31 Jan 2027' },
      ],
    },
  ]);
});

test('an update that changes nothing records no event', async () => {
  const rule = await createAgencyRule();

  await patchRule(rule, { value: '10' });

  assert.deepEqual(await findAgencyEvents(db, rule.agencyId), []);
});

test('an update changes no existing booking', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);

  await patchRule(fixture.pricingRule, { value: '50.00' });

  assert.deepEqual((await fixture.client.get(`/bookings/${booking.id}`)).body, booking);
});

test('deleting the only rule makes the agency book at the net rate', async () => {
  const { pricingRule, client, bookingInput } = await createBookingFixture();

  const { status } = await adminClient.delete(`/pricing-rules/${pricingRule.id}`);

  assert.equal(status, 204);
  assert.equal((await client.post('/bookings/quote', bookingInput)).body.nightlyRate, '400.00');
});

test('a deletion records an event', async () => {
  const rule = await createAgencyRule({ hotelId: (await createHotel()).id });

  await adminClient.delete(`/pricing-rules/${rule.id}`);

  assert.deepEqual(await findAgencyEvents(db, rule.agencyId), [
    {
      type: 'pricing.deleted',
      summary: 'Deleted the pricing rule of +10% at Al Noor Towers',
      changes: [],
    },
  ]);
});

test('deleting an unknown rule returns 404', async () => {
  const { status } = await adminClient.delete('/pricing-rules/999999');

  assert.equal(status, 404);
});

test('the list filters by hotelId', async () => {
  const hotel = await createHotel();
  await createAgencyRule({ hotelId: hotel.id, value: '7.00' });
  await createAgencyRule({ value: '8.00' });

  assert.deepEqual(await listRuleValues({ hotelId: hotel.id }), ['7.00']);
});

test('paging continues after the cursor’s rule is deleted', async () => {
  const { agencyId } = await createAgencyRule({ value: '1.00' });
  await createPricingRule({ agencyId, value: '2.00' });
  const { body: firstPage } = await adminClient.get('/pricing-rules', { agencyId, limit: 1 });

  await adminClient.delete(`/pricing-rules/${firstPage.nextCursor}`);

  assert.deepEqual(await listRuleValues({ agencyId, cursor: firstPage.nextCursor }), ['1.00']);
});

test('an agency admin cannot list the agency’s own rules', async () => {
  const { agency, client } = await createBookingFixture({ role: 'agencyAdmin' });

  const { status } = await client.get('/pricing-rules', { agencyId: agency.id });

  assert.equal(status, 403);
});

test('finance cannot edit a rule', async () => {
  const { pricingRule, client } = await createBookingFixture({ role: 'finance' });

  const { status } = await client.patch(`/pricing-rules/${pricingRule.id}`, { value: '0' });

  assert.equal(status, 403);
});
