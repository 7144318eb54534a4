import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { copyBooking, parseCsv } from '@wakala/dev/testing/exportFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const {
  baseUrl,
  db,
  pool,
  cancelBooking,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createPendingBooking,
} = await setUpTestServer({ LOG_LEVEL: 'silent' });

function createAdminFixture(options) {
  return createBookingFixture({ role: 'agencyAdmin', ...options });
}

function downloadCsv(client, filter) {
  return client.get('/reports/bookings', { format: 'csv', ...filter });
}

async function downloadColumn(client, columnName, filter) {
  return parseCsv((await downloadCsv(client, filter)).body).map((row) => row[columnName]);
}

function bookGuest(fixture, fullName) {
  return createConfirmedBooking(fixture, {
    guests: [{ fullName, nationality: 'SA', type: 'adult' }],
  });
}

describe('content', () => {
  test('a row has the totals, the refund and the net amount charged', async () => {
    const cancellationPolicy = { freeUntilDaysBefore: 30, penaltyPercent: '25.00' };
    const fixture = await createAdminFixture({ cancellationPolicy });
    const booking = await cancelBooking(fixture, await createConfirmedBooking(fixture));

    const { body } = await downloadCsv(fixture.client);

    assert.deepEqual(parseCsv(body), [
      {
        Reference: booking.reference,
        'Booked on': '2027-01-08',
        Status: 'Cancelled',
        Agency: 'Rihlat Al Salam Travel',
        Hotel: 'Al Noor Towers',
        'Room type': 'Deluxe Twin',
        'Lead guest': 'Yusuf Rahman',
        Guests: '2',
        'Check-in': '2027-01-20',
        'Check-out': '2027-01-23',
        Nights: '3',
        Rooms: '1',
        'Room total (SAR)': '1320.00',
        'Add-on total (SAR)': '300.00',
        'Grand total (SAR)': '1620.00',
        'Refund (SAR)': '1215.00',
        'Net charged (SAR)': '405.00',
      },
    ]);
  });

  test('the refund is empty only while it is awaited', async () => {
    const fixture = await createAdminFixture({ cancellationPolicy: null });
    await createConfirmedBooking(fixture);
    await cancelBooking(fixture, await createConfirmedBooking(fixture));

    assert.deepEqual(await downloadColumn(fixture.client, 'Refund (SAR)'), ['', '0.00']);
  });

  test('an Arabic name is UTF-8, after a byte order mark', async () => {
    const fixture = await createAdminFixture();
    await bookGuest(fixture, 'محمد عبد الله');

    const { body } = await downloadCsv(fixture.client);

    assert.equal(body.toString('hex', 0, 3), 'efbbbf');
    assert.match(body.toString('utf8'), /,محمد عبد الله,/);
  });

  for (const [fullName, expectedValue] of [
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Rahman, "Yusuf"', 'Rahman, "Yusuf"'],
  ]) {
    test(`the name ${fullName} stays text`, async () => {
      const fixture = await createAdminFixture();
      await bookGuest(fixture, fullName);

      assert.deepEqual(await downloadColumn(fixture.client, 'Lead guest'), [expectedValue]);
    });
  }

  test('an empty report has only its header row', async () => {
    const { body } = await downloadCsv(await createClientForRole('agencyAdmin'));

    assert.match(body.toString(), /^\ufeffReference,.*,Net charged \(SAR\)\r\n$/);
  });

  test('the attachment is named after its filter', async () => {
    const client = await createClientForRole('agencyAdmin');

    const { headers } = await downloadCsv(client, { startDate: '2027-01-01' });

    assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
    assert.equal(
      headers.get('content-disposition'),
      'attachment; filename="wakala-bookings-rihlat-al-salam-travel-check-in-from-2027-01-01.csv"',
    );
  });
});

describe('filters', () => {
  for (const filter of [
    { status: 'pending' },
    { search: 'sahin' },
    { startDate: '2027-02-01', endDate: '2027-02-01' },
  ]) {
    test(`${new URLSearchParams(filter)} selects the matching booking`, async () => {
      const fixture = await createAdminFixture();
      await createConfirmedBooking(fixture);
      await createPendingBooking(fixture, {
        checkIn: '2027-02-01',
        checkOut: '2027-02-02',
        guests: [{ fullName: 'Elif Şahin', nationality: 'TR', type: 'adult' }],
      });

      assert.deepEqual(await downloadColumn(fixture.client, 'Lead guest', filter), ['Elif Şahin']);
    });
  }

  test('an agency admin cannot name another agency', async () => {
    const { agency } = await createAdminFixture();

    const { body } = await downloadCsv(await createClientForRole('agencyAdmin'), {
      agencyId: agency.id,
    });

    assert.equal(body.code, 'NOT_PERMITTED');
  });

  for (const [query, expectedField] of [
    [{ format: 'xlsx' }, 'format'],
    [{ startDate: '2027-01-02', endDate: '2027-01-01' }, 'endDate'],
  ]) {
    test(`${new URLSearchParams(query)} is refused for its ${expectedField}`, async () => {
      const { body } = await downloadCsv(await createClientForRole('finance'), query);

      assert.deepEqual(Object.keys(body.fieldErrors), [expectedField]);
    });
  }
});

describe('a report of 10,000 bookings', () => {
  let client;

  // Long names make the file larger than the socket buffers, so an unread download stalls.
  before(async () => {
    const fixture = await createAdminFixture({ name: '店'.repeat(120) });
    const booking = await bookGuest(fixture, '马'.repeat(120));
    await copyBooking(db, booking.id, 9999);
    client = fixture.client;
  });

  function failQueries(testContext, statementPattern) {
    const runQuery = pool.query.bind(pool);
    testContext.mock.method(pool, 'query', (statement) =>
      statementPattern.test(statement.text)
        ? Promise.reject(new Error('Connection terminated'))
        : runQuery(statement),
    );
  }

  test('lists each booking once', async () => {
    const references = await downloadColumn(client, 'Reference');

    assert.equal(references.length, 10_000);
    assert.equal(new Set(references).size, 10_000);
  });

  test('more stalled downloads than the pool has connections do not block a request', async (testContext) => {
    const headers = { authorization: `Bearer ${client.accessToken}` };
    const downloads = await Promise.all(
      Array.from({ length: pool.options.max + 1 }, () =>
        fetch(`${baseUrl}/reports/bookings?format=csv`, { headers }),
      ),
    );
    testContext.after(() => Promise.all(downloads.map((download) => download.body.cancel())));

    const { status } = await client.get('/bookings');

    assert.equal(status, 200);
  });

  test('a database failure before the first row returns 503', async (testContext) => {
    failQueries(testContext, /FROM bookings/);

    const { status, headers } = await downloadCsv(client);

    assert.equal(status, 503);
    assert.equal(headers.get('content-disposition'), null);
  });

  test('a database failure in a later batch aborts the response', async (testContext) => {
    failQueries(testContext, /\(created_on, id\) </);

    await assert.rejects(downloadCsv(client), {
      name: 'TypeError',
      message: /terminated|fetch failed/,
    });
  });
});
