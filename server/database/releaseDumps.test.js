import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createTemporaryDatabase } from '@wakala/dev/databases';
import { startTestServer } from '@wakala/dev/testing/testServer';
import { createPool } from './pool.js';

/** Restores the dump, migrates it, and returns a staff admin's client of a server on it. */
async function restoreRelease(testContext) {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.databaseUrl);
  await pool.query(await readFile(new URL('releaseDumps/1.0.0.sql', import.meta.url), 'utf8'));
  await pool.end();
  const testServer = await startTestServer({}, database);
  testContext.after(() => testServer.stopServer());
  return testServer.createClientForRole('staffAdmin');
}

test('the bookings of release 1.0.0 are read back', async (testContext) => {
  const client = await restoreRelease(testContext);

  const { body } = await client.get('/bookings');

  assert.deepEqual(
    body.items.map((booking) => [
      booking.reference,
      booking.status,
      booking.grandTotal,
      booking.refundAmount,
    ]),
    [
      ['BK-270108-0003', 'pending', '1620.00', null],
      ['BK-270108-0002', 'cancelled', '1620.00', '810.00'],
      ['BK-270108-0001', 'confirmed', '1620.00', null],
    ],
  );
});

test('a booking of release 1.0.0 keeps its guests and add-ons', async (testContext) => {
  const client = await restoreRelease(testContext);

  const { body } = await client.get('/bookings/1');

  assert.deepEqual(
    body.guests.map((guest) => guest.fullName),
    ['أحمد عبد الله', 'Elif Şahin'],
  );
  assert.deepEqual(
    body.addOns.map((addOn) => addOn.lineTotal),
    ['300.00'],
  );
});

test('the wallet of release 1.0.0 is read back', async (testContext) => {
  const client = await restoreRelease(testContext);

  const agency = await client.get('/agencies/1');
  const transactions = await client.get('/agencies/1/wallet-transactions');

  assert.equal(agency.body.walletBalance, '7545.00');
  assert.deepEqual(
    transactions.body.items.map(({ amount }) => amount),
    ['-25.00', '810.00', '-1620.00', '-1620.00', '10000.00'],
  );
});

test('a booking of release 1.0.0 can be cancelled for its refund', async (testContext) => {
  const client = await restoreRelease(testContext);

  await client.post('/bookings/1/cancel', { version: 1, expectedRefundAmount: '1620.00' });

  assert.equal((await client.get('/agencies/1')).body.walletBalance, '9165.00');
});
