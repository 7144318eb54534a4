import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAgencyEvents } from '@wakala/dev/testing/activityEvents';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { db, createAgency, createClientForRole, createHotel, createPricingRule } =
  await setUpTestServer();
const adminClient = await createClientForRole('staffAdmin');
const hotel = await createHotel();

function postAgency(fields) {
  return adminClient.post('/agencies', { contactEmail: 'office@agency.example', ...fields });
}

async function searchAgencyNames(search) {
  const { body } = await adminClient.get('/agencies', { search });
  return body.items.map((agency) => agency.name);
}

test('a new agency is active, with an empty wallet and no credit', async () => {
  const { status, body } = await postAgency({
    name: '  Nusantara   Umrah ',
    contactEmail: 'Office@Nusantara.example',
  });

  assert.equal(status, 201);
  assert.deepEqual(body, {
    id: body.id,
    name: 'Nusantara Umrah',
    contactEmail: 'office@nusantara.example',
    status: 'active',
    walletBalance: '0.00',
    creditLimit: '0.00',
    createdAt: '2027-01-08T06:00:00.000Z',
  });
});

test('a create request cannot set walletBalance', async () => {
  const { body } = await postAgency({ name: 'Sahara Trails', walletBalance: '9000.00' });

  assert.equal(body.walletBalance, '0.00');
});

for (const markupPercent of ['12.50', '0.00']) {
  test(`markupPercent ${markupPercent} creates an open-ended global rule`, async () => {
    const { body: agency } = await postAgency({ name: `Markup ${markupPercent}`, markupPercent });

    const { body } = await adminClient.get('/pricing-rules', { agencyId: agency.id });
    assert.deepEqual(body.items, [
      {
        id: body.items[0].id,
        agencyId: agency.id,
        hotelId: null,
        hotelName: null,
        type: 'percentMarkup',
        value: markupPercent,
        validFrom: '2027-01-08',
        validTo: null,
      },
    ]);
  });
}

test('an agency created without markupPercent has no rule', async () => {
  const { body: agency } = await postAgency({ name: 'Indus Pilgrim Services' });

  const { body } = await adminClient.get('/pricing-rules', { agencyId: agency.id });
  assert.deepEqual(body.items, []);
});

test('the markup of a new agency appears only in the pricing event', async () => {
  const { body: agency } = await postAgency({ name: 'Atlas Voyages', markupPercent: '12.5' });

  assert.deepEqual(await findAgencyEvents(db, agency.id), [
    { type: 'agency.created', summary: 'Added Atlas Voyages', changes: [] },
    {
      type: 'pricing.created',
      summary: 'Added the pricing rule of +12.5% at all hotels',
      changes: [],
    },
  ]);
});

test('a duplicate name is refused whatever its case and accents', async () => {
  await createAgency({ name: 'Şahin Turizm' });

  const { status, body } = await postAgency({ name: 'sahin turizm' });

  assert.equal(status, 400);
  assert.deepEqual(body.fieldErrors, { name: 'An agency with this name already exists' });
});

test('concurrent requests with one name create one agency', async () => {
  await Promise.all(Array.from({ length: 5 }, () => postAgency({ name: 'Bosphorus Tours' })));

  assert.deepEqual(await searchAgencyNames('Bosphorus'), ['Bosphorus Tours']);
});

for (const [fieldName, value, expectedMessage] of [
  ['name', ' ', 'Enter the agency’s name'],
  ['name', 'Invalid\u0000Tours', 'Remove the unreadable characters'],
  ['contactEmail', 'office', 'Enter an email address such as name@agency.com'],
  ['creditLimit', '-0.01', 'Enter at least 0.00'],
  ['creditLimit', '100000000.01', 'Enter at most 100,000,000.00'],
  ['markupPercent', '1000.01', 'Enter at most 1,000.00'],
  ['status', 'closed', 'Choose active or suspended'],
]) {
  test(`${fieldName} ${JSON.stringify(value)} creates no agency`, async () => {
    const { body } = await postAgency({ name: 'Invalid Tours', [fieldName]: value });

    assert.deepEqual(body.fieldErrors, { [fieldName]: expectedMessage });
    assert.deepEqual(await searchAgencyNames('Invalid'), []);
  });
}

test('an update keeps the fields that it omits', async () => {
  const agency = await createAgency({ creditLimit: '500.00', status: 'suspended' });

  const { body } = await adminClient.patch(`/agencies/${agency.id}`, {
    contactEmail: 'accounts@agency.example',
  });

  assert.deepEqual(
    [body.name, body.contactEmail, body.creditLimit, body.status],
    ['Rihlat Al Salam Travel', 'accounts@agency.example', '500.00', 'suspended'],
  );
});

test('an update cannot set walletBalance', async () => {
  const agency = await createAgency({ walletBalance: '100.00' });

  const { body } = await adminClient.patch(`/agencies/${agency.id}`, { walletBalance: '9000.00' });

  assert.equal(body.walletBalance, '100.00');
});

test('search finds a renamed agency by its new name only', async () => {
  const agency = await createAgency({ name: 'Oasis Holidays' });

  await adminClient.patch(`/agencies/${agency.id}`, { name: 'Médina Évasion' });

  assert.deepEqual(await searchAgencyNames('medina'), ['Médina Évasion']);
  assert.deepEqual(await searchAgencyNames('oasis'), []);
});

test('an agency cannot take the name of another', async () => {
  await createAgency({ name: 'Kano Hajj Link' });
  const agency = await createAgency();

  const { body } = await adminClient.patch(`/agencies/${agency.id}`, { name: 'Kano Hajj Link' });

  assert.deepEqual(body.fieldErrors, { name: 'An agency with this name already exists' });
});

test('an update can change only the case of the name', async () => {
  const agency = await createAgency({ name: 'nile valley' });

  const { body } = await adminClient.patch(`/agencies/${agency.id}`, { name: 'Nile Valley' });

  assert.equal(body.name, 'Nile Valley');
});

test('an update records the old and new values', async () => {
  const agency = await createAgency({ creditLimit: '500.00' });

  await adminClient.patch(`/agencies/${agency.id}`, { creditLimit: '10,000' });

  assert.deepEqual(await findAgencyEvents(db, agency.id), [
    {
      type: 'agency.updated',
      summary: 'Edited Rihlat Al Salam Travel',
      changes: [{ label: 'Credit limit', oldValue: 'SAR 500.00', newValue: 'SAR 10,000.00' }],
    },
  ]);
});

test('an update that changes nothing records no event', async () => {
  const agency = await createAgency({ creditLimit: '500.00' });

  await adminClient.patch(`/agencies/${agency.id}`, { creditLimit: '500', status: 'active' });

  assert.deepEqual(await findAgencyEvents(db, agency.id), []);
});

test('each status change records an event', async () => {
  const agency = await createAgency();

  await adminClient.patch(`/agencies/${agency.id}`, { status: 'suspended' });
  await adminClient.patch(`/agencies/${agency.id}`, { status: 'active' });

  assert.deepEqual(await findAgencyEvents(db, agency.id), [
    { type: 'agency.suspended', summary: 'Suspended Rihlat Al Salam Travel', changes: [] },
    { type: 'agency.reactivated', summary: 'Reactivated Rihlat Al Salam Travel', changes: [] },
  ]);
});

test('an update of an unknown agency returns 404', async () => {
  const { status } = await adminClient.patch('/agencies/999999', { status: 'suspended' });

  assert.equal(status, 404);
});

for (const role of ['reservations', 'finance', 'agencyAdmin']) {
  test(`${role} cannot change a credit limit`, async () => {
    const agency = await createAgency();
    const client = await createClientForRole(role, agency.id);

    const { status } = await client.patch(`/agencies/${agency.id}`, { creditLimit: '9000.00' });

    assert.equal(status, 403);
  });
}

for (const [description, ruleFields, expectedValue] of [
  ['an open-ended global rule that starts today', { validFrom: '2027-01-08' }, true],
  ['a scheduled rule', { validFrom: '2027-01-09' }, false],
  ['a rule with an end date', { validTo: '2030-12-31' }, false],
  ['a rule for one hotel', { hotelId: hotel.id }, false],
]) {
  test(`hasDefaultPricingRule is ${expectedValue} with ${description}`, async () => {
    const agency = await createAgency();
    await createPricingRule({ agencyId: agency.id, ...ruleFields });

    const { body } = await adminClient.get(`/agencies/${agency.id}`);

    assert.equal(body.hasDefaultPricingRule, expectedValue);
  });
}

test('an agency role is not told whether it has a pricing rule', async () => {
  const agency = await createAgency();
  const client = await createClientForRole('agencyAdmin', agency.id);

  const { body } = await client.get(`/agencies/${agency.id}`);

  assert.equal(body.id, agency.id);
  assert.equal(body.hasDefaultPricingRule, undefined);
});

test('an agency role lists only its own agency', async () => {
  const agency = await createAgency();
  await createAgency();
  const client = await createClientForRole('agencyAgent', agency.id);

  const { body } = await client.get('/agencies');

  assert.deepEqual(
    body.items.map(({ id }) => id),
    [agency.id],
  );
});
