import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  countPdfGlyphs,
  extractPdfPages,
  extractPdfText,
} from '@wakala/dev/testing/exportFixtures';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const {
  cancelBooking,
  createAddOn,
  createBookingFixture,
  createClientForRole,
  createConfirmedBooking,
  createPendingBooking,
  updateRecord,
} = await setUpTestServer();

function downloadPdf({ client }, booking) {
  return client.get(`/bookings/${booking.id}/pdf`);
}

async function downloadPdfText(fixture, booking) {
  return extractPdfText((await downloadPdf(fixture, booking)).body);
}

async function downloadPdfWithGuest(fullName) {
  const fixture = await createBookingFixture();
  const guests = [{ fullName, nationality: 'SA', type: 'adult' }];
  return (await downloadPdf(fixture, await createConfirmedBooking(fixture, { guests }))).body;
}

describe('a confirmed booking', async () => {
  const fixture = await createBookingFixture();
  const booking = await createConfirmedBooking(fixture);
  const response = await downloadPdf(fixture, booking);
  const text = await extractPdfText(response.body);

  test('is an attachment named after its reference', () => {
    assert.equal(response.headers.get('content-type'), 'application/pdf');
    assert.equal(
      response.headers.get('content-disposition'),
      'attachment; filename="wakala-BK-270108-0001.pdf"',
    );
  });

  for (const [description, expectedPattern] of [
    ['its reference', /^Wakala Booking details BK-270108-0001 /],
    ['its hotel', /Al Noor Towers ★★★★★ · Ibrahim Al Khalil Road, Makkah/],
    ['its agency and status', /Booked by Rihlat Al Salam Travel Confirmed/],
    ['its dates', /Check-in Wed 20 Jan 2027 Check-out Sat 23 Jan 2027/],
    ['its guests', /Yusuf Rahman Lead guest · Adult · Indonesia Amina Rahman Adult · Indonesia/],
    ['the room line', /Deluxe Twin 3 nights × 1 room 440\.00 3 1 1,320\.00/],
    ['the add-on line', /Extra bed Per room per night 50\.00 3 2 300\.00/],
    ['the totals', /Room total 1,320\.00 Add-on total 300\.00 Grand total SAR 1,620\.00/],
    ['the policy', /Free until 7 days before check-in\. After that, 50% of the total is charged/],
    ['the deadline', /Last day of free cancellation: Wed 13 Jan 2027 \(Riyadh time\)/],
    ['the export time', /Exported 8 Jan 2027, 09:00 Riyadh time/],
    ['that it is not a tax invoice', /This document is not a tax invoice/],
  ]) {
    test(`shows ${description}`, () => {
      assert.match(text, expectedPattern);
    });
  }

  test('shows neither the net rate nor the markup', () => {
    assert.doesNotMatch(text, /400\.00|10%/);
  });

  test('keeps its prices after the add-on is edited', async () => {
    await updateRecord('add_ons', fixture.addOn.id, { name: 'Rollaway bed', unitPrice: '75.00' });

    assert.equal(await downloadPdfText(fixture, booking), text);
  });

  test('is refused to another agency', async () => {
    const client = await createClientForRole('agencyAdmin');

    const { body } = await downloadPdf({ client }, booking);

    assert.equal(body.code, 'NOT_PERMITTED');
  });
});

test('an unknown booking returns 404', async () => {
  const { status } = await downloadPdf(await createBookingFixture(), { id: '999999' });

  assert.equal(status, 404);
});

test('a pending booking says that nothing is held', async () => {
  const fixture = await createBookingFixture();

  const text = await downloadPdfText(fixture, await createPendingBooking(fixture));

  assert.match(text, /Not confirmed The room and the price are not held/);
});

test('40 add-ons continue on later pages, under a repeated header row', async () => {
  const fixture = await createBookingFixture({ walletBalance: '50000.00' });
  const addOns = await Promise.all(
    Array.from({ length: 40 }, () => createAddOn({ hotelId: fixture.hotel.id, name: 'Laundry' })),
  );
  const booking = await createConfirmedBooking(fixture, {
    addOns: addOns.map((addOn) => ({ addOnId: addOn.id, quantity: 1 })),
  });

  const pages = await extractPdfPages((await downloadPdf(fixture, booking)).body);

  assert.equal(pages.join(' ').match(/Laundry Per room per night 50\.00 3 1 150\.00/g).length, 40);
  assert.match(pages[1], /^Item Unit price Units Quantity Line total Laundry/);
});

describe('a cancelled booking', () => {
  test('shows the reason, the penalty and the refund', async () => {
    const cancellationPolicy = { freeUntilDaysBefore: 30, penaltyPercent: '25.00' };
    const fixture = await createBookingFixture({ cancellationPolicy });
    const booking = await createConfirmedBooking(fixture);
    await cancelBooking(fixture, booking, { reason: 'Visa refused' });

    const text = await downloadPdfText(fixture, booking);

    assert.match(text, /Cancelled on 8 Jan 2027, 09:00 Riyadh time Reason: Visa refused/);
    assert.match(text, /Penalty 405\.00 Refund 1,215\.00 Net charged SAR 405\.00/);
  });

  test('says that its refund is awaited', async () => {
    const fixture = await createBookingFixture({ cancellationPolicy: null });
    const booking = await cancelBooking(fixture, await createConfirmedBooking(fixture));

    assert.match(
      await downloadPdfText(fixture, booking),
      /Refund Awaited Net charged SAR 1,620\.00/,
    );
  });

  test('says that nothing was charged if it was pending', async () => {
    const fixture = await createBookingFixture();
    const booking = await cancelBooking(fixture, await createPendingBooking(fixture));

    assert.match(
      await downloadPdfText(fixture, booking),
      /never confirmed, so nothing was charged/,
    );
  });
});

describe('guest names', () => {
  for (const fullName of [
    '<b>#x',
    '#panic("x") *a* $b$ @c \\ ]',
    'Elif Şahin İğdır',
    'Nguyễn Thị Phương',
  ]) {
    test(`${fullName} is printed as typed`, async () => {
      const text = await extractPdfText(await downloadPdfWithGuest(fullName));

      assert.equal(text.match(/1 guest (.*) Lead guest/)[1], fullName);
    });
  }

  test('the words of an Arabic name run from right to left', async () => {
    const text = await extractPdfText(await downloadPdfWithGuest('محمد عبد الله'));

    const wordsFromLeft = text.match(/1 guest (.*) Lead guest/)[1].split(' ');
    assert.equal(wordsFromLeft.reverse().join(' '), 'محمد عبد الله');
  });

  test('Arabic letters are joined: meem has an initial and a medial form', async () => {
    const pdfBytes = await downloadPdfWithGuest('محمد عبد الله');

    assert.equal(await countPdfGlyphs(pdfBytes, 'م'), 2);
  });

  for (const [fullName, expectedFontName] of [
    ['عائشہ صدیقی', 'IBMPlexSansArabic'],
    ['মোহাম্মদ', 'NotoSansBengali'],
    ['मोहम्मद', 'NotoSansDevanagari'],
    ['มูฮัมหมัด', 'NotoSansThai'],
    ['马哈茂德', 'NotoSansSC'],
  ]) {
    test(`${fullName} embeds ${expectedFontName}`, async () => {
      const pdfBytes = await downloadPdfWithGuest(fullName);

      assert.ok(pdfBytes.includes(expectedFontName));
    });
  }
});
