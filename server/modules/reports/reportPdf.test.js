import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { copyBooking, extractPdfPages, extractPdfText } from '@wakala/dev/testing/exportFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const REPORT_QUERY_DURATION_MS = 100;

const {
  db,
  cancelBooking,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createPendingBooking,
} = await setUpTestServer();

function downloadPdf(client, filter) {
  return client.get('/reports/bookings', { format: 'pdf', ...filter });
}

async function downloadPdfText(client, filter) {
  return extractPdfText((await downloadPdf(client, filter)).body);
}

describe('a report of 60 bookings', async () => {
  const fixture = await createBookingFixture({ role: 'agencyAdmin' });
  await copyBooking(db, (await createConfirmedBooking(fixture)).id, 59);
  const pages = await extractPdfPages((await downloadPdf(fixture.client)).body);

  test('numbers its pages', () => {
    const pageNumbers = pages.map((page) => page.match(/Page \d+ of \d+/)[0]);

    assert.deepEqual(pageNumbers, ['Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3']);
  });

  test('repeats its header row', () => {
    const headerRow =
      'Reference Hotel Lead guest Check-in Status Room Add-ons Grand total Refund Net charged';

    assert.equal(pages.filter((page) => page.includes(headerRow)).length, 3);
  });

  test('ends with the totals', () => {
    assert.match(
      pages[2],
      /Total of 60 bookings 79,200\.00 18,000\.00 97,200\.00 0\.00 97,200\.00/,
    );
  });

  test('says that it is not a tax invoice', () => {
    assert.match(pages[0], /This document is not a tax invoice/);
  });
});

test('the heading states the filter', async () => {
  const client = await createClientForRole('agencyAdmin');

  const text = await downloadPdfText(client, {
    status: 'pending',
    dateField: 'createdAt',
    startDate: '2027-01-01',
    endDate: '2027-01-31',
  });

  assert.match(
    text,
    /^Wakala Bookings report Booked 1 – 31 Jan 2027 Rihlat Al Salam Travel · Pending/,
  );
});

test('a report of all agencies names the agency in each row', async () => {
  const guests = [{ fullName: '<b>#x', nationality: 'SA', type: 'adult' }];
  await createConfirmedBooking(await createBookingFixture(), { guests });

  const text = await downloadPdfText(await createClientForRole('finance'), { search: '<b>' });

  assert.match(text, /\d{4} Rihlat Al Salam Travel Al Noor Towers <b>#x 20 Jan 2027 Confirmed/);
});

test('the date beside an Arabic name stays after it', async () => {
  const fixture = await createBookingFixture({ role: 'agencyAdmin' });
  await createConfirmedBooking(fixture, {
    guests: [{ fullName: 'محمد عبد الله', nationality: 'SA', type: 'adult' }],
  });

  assert.match(await downloadPdfText(fixture.client), /Towers [\p{Script=Arabic} ]+ 20 Jan 2027/u);
});

test('a name that ends in a stray joiner does not fail the report', async () => {
  const fixture = await createBookingFixture({ role: 'agencyAdmin' });
  await createConfirmedBooking(fixture, {
    guests: [{ fullName: '\ufbc0\ufe2b\u200c', nationality: 'SA', type: 'adult' }],
  });

  const { status } = await downloadPdf(fixture.client);

  assert.equal(status, 200);
});

test('a refund that staff have yet to set is shown as awaited', async () => {
  const fixture = await createBookingFixture({ role: 'agencyAdmin', cancellationPolicy: null });
  await cancelBooking(fixture, await createConfirmedBooking(fixture));

  assert.match(
    await downloadPdfText(fixture.client),
    /Cancelled 1,320\.00 300\.00 1,620\.00 Awaited 1,620\.00/,
  );
});

test('a note explains the part of the grand total that was never charged', async () => {
  const fixture = await createBookingFixture({ role: 'agencyAdmin' });
  await cancelBooking(fixture, await createConfirmedBooking(fixture));
  await createPendingBooking(fixture, { addOns: [] });

  assert.match(await downloadPdfText(fixture.client), /includes 1,320\.00 that was never charged/);
});

test('an empty report says so', async () => {
  const client = await createClientForRole('agencyAdmin');

  assert.match(await downloadPdfText(client), /No bookings match this report/);
});

test('a booking PDF does not wait for an earlier report', async () => {
  const fixture = await createBookingFixture({ role: 'agencyAdmin' });
  const { id } = await createConfirmedBooking(fixture);
  await copyBooking(db, id, 2000);
  const downloadBooking = () => fixture.client.get(`/bookings/${id}/pdf`);
  await downloadBooking();
  const completionOrder = [];

  const report = downloadPdf(fixture.client).then(() => completionOrder.push('report'));
  await setTimeout(REPORT_QUERY_DURATION_MS);
  await downloadBooking().then(() => completionOrder.push('booking'));
  await report;

  assert.deepEqual(completionOrder, ['booking', 'report']);
});

test('a report of 5,001 bookings is refused', async () => {
  const fixture = await createBookingFixture({ role: 'agencyAdmin' });
  await copyBooking(db, (await createConfirmedBooking(fixture)).id, 5000);

  const { status, body } = await downloadPdf(fixture.client);

  assert.equal(status, 422);
  assert.equal(body.code, 'REPORT_TOO_LARGE');
});
