import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { createContext } from '../context.js';
import { findBookingDetail } from '../modules/bookings/detailQuery.js';
import { createPdfRenderer } from './renderer.js';

const testServer = await setUpTestServer();
const context = createContext(testServer);
const renderer = createPdfRenderer();
after(renderer.closePools);

function renderReport(rows) {
  return renderer.renderReport(context, { filter: { dateField: 'checkIn' }, rows });
}

test('a booking does not wait for an earlier report', async () => {
  const { id } = await testServer.createConfirmedBooking(await testServer.createBookingFixture());
  const booking = await findBookingDetail(testServer.db, id);
  await renderer.renderBooking(context, booking);
  const completionOrder = [];

  await Promise.all([
    renderReport(Array(1000).fill(booking)).then(() => completionOrder.push('report')),
    renderer.renderBooking(context, booking).then(() => completionOrder.push('booking')),
  ]);

  assert.deepEqual(completionOrder, ['booking', 'report']);
});

test('a report is refused while 8 others are pending', async () => {
  const pendingReports = Array.from({ length: 8 }, () => renderReport([]));

  await assert.rejects(renderReport([]), { code: 'SERVICE_UNAVAILABLE' });

  await Promise.all(pendingReports);
});
