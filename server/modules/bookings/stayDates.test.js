import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';

const { clock, createBookingFixture, createConfirmedBooking } = await setUpTestServer();

/** It is still 9 March in UTC and in New York. */
const AFTER_MIDNIGHT_IN_RIYADH = '2027-03-10T00:30:00+03:00';

for (const timeZone of ['America/New_York', 'Asia/Jakarta']) {
  test(`a server in ${timeZone} stores 10 March as 10 March`, async () => {
    process.env.TZ = timeZone;
    clock.setTime(AFTER_MIDNIGHT_IN_RIYADH);
    const stay = { checkIn: '2027-03-10', checkOut: '2027-03-15' };

    const { checkIn, checkOut, nights } = await createConfirmedBooking(
      await createBookingFixture(),
      stay,
    );

    assert.deepEqual([checkIn, checkOut, nights], ['2027-03-10', '2027-03-15', 5]);
  });

  test(`a server in ${timeZone} refuses a check-in that has passed in Riyadh`, async () => {
    process.env.TZ = timeZone;
    clock.setTime(AFTER_MIDNIGHT_IN_RIYADH);
    const { client, bookingInput } = await createBookingFixture();
    const stay = { checkIn: '2027-03-09', checkOut: '2027-03-15' };

    const { body } = await client.post('/bookings/quote', { ...bookingInput, ...stay });

    assert.deepEqual(body.fieldErrors, { checkIn: 'Check-in cannot be in the past' });
  });
}
