import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createApiClient } from '@wakala/dev/testing/apiClient';
import { startServerProcess } from '@wakala/dev/testing/serverProcess';
import { setUpTestServer } from '@wakala/dev/testing/setUpTestServer';
import { runBookingLoad } from '../testing/bookingLoad.js';
import { createFaultFixtures } from '../testing/faultFixtures.js';
import { waitUntil } from '../testing/waitUntil.js';

const {
  processEnvironment,
  createProcessBookingFixture,
  startBlockedWrite,
  terminateServerConnections,
  getAgencyTotals,
  getBookingStatuses,
} = createFaultFixtures(await setUpTestServer());

const TOTALS_WITHOUT_BOOKINGS = {
  walletBalance: '5000.00',
  transactionSum: '5000.00',
  bookingCount: 0,
  guestCount: 0,
  cancellationCount: 0,
  eventCount: 0,
};
const TOTALS_AFTER_ONE_CONFIRM = {
  walletBalance: '3380.00',
  transactionSum: '3380.00',
  bookingCount: 1,
  guestCount: 2,
  cancellationCount: 0,
  eventCount: 1,
};
/** 200,000.00 less 32 × 1,620.00. */
const TOTALS_AFTER_LOAD = {
  walletBalance: '148160.00',
  transactionSum: '148160.00',
  bookingCount: 64,
  guestCount: 128,
  cancellationCount: 32,
  eventCount: 96,
};

async function startProcess(testContext) {
  const serverProcess = await startServerProcess(processEnvironment);
  testContext.after(() => serverProcess.stopProcess('SIGKILL'));
  return serverProcess;
}

/** Every call sends the same idempotency key, so a second call is a retry. */
function sendConfirm({ baseUrl }, { accessToken, confirmInput }) {
  const headers = { 'idempotency-key': 'same-key' };
  return createApiClient(baseUrl, accessToken).post('/bookings/confirm', confirmInput, headers);
}

function isRefusingConnections({ baseUrl }) {
  return fetch(`${baseUrl}/health`).then(
    () => false,
    () => true,
  );
}

describe('SIGKILL', () => {
  test('a confirm that is interrupted after its debit writes nothing', async (testContext) => {
    const server = await startProcess(testContext);
    const fixture = await createProcessBookingFixture();
    const write = await startBlockedWrite(() => sendConfirm(server, fixture));

    await Promise.allSettled([server.stopProcess('SIGKILL'), write.responsePromise]);
    await write.unblockWrite();

    assert.deepEqual(await getAgencyTotals(fixture.agency.id), TOTALS_WITHOUT_BOOKINGS);
  });

  test('each acknowledged write exists once when one of two processes is killed', async (testContext) => {
    const servers = await Promise.all([startProcess(testContext), startProcess(testContext)]);
    const fixture = await createProcessBookingFixture({ walletBalance: '200000.00' });

    const { acknowledgedStatuses, failures } = await runBookingLoad(fixture, {
      baseUrls: servers.map((server) => server.baseUrl),
      onAcknowledged: (requestCount) => requestCount === 30 && servers[0].stopProcess('SIGKILL'),
    });

    assert.deepEqual(failures, ['NO_RESPONSE']);
    assert.deepEqual(await getBookingStatuses(fixture.agency.id), acknowledgedStatuses);
    assert.deepEqual(await getAgencyTotals(fixture.agency.id), TOTALS_AFTER_LOAD);
  });
});

describe('terminated database connections', () => {
  test('a confirm that is interrupted after its debit gets 503 and writes nothing', async (testContext) => {
    const server = await startProcess(testContext);
    const fixture = await createProcessBookingFixture();
    const write = await startBlockedWrite(() => sendConfirm(server, fixture));

    await terminateServerConnections();
    const { status } = await write.responsePromise;
    await write.unblockWrite();

    assert.equal(status, 503);
    assert.deepEqual(await getAgencyTotals(fixture.agency.id), TOTALS_WITHOUT_BOOKINGS);
  });

  test('the server recovers under load, and each acknowledged write exists once', async (testContext) => {
    const server = await startProcess(testContext);
    const fixture = await createProcessBookingFixture({ walletBalance: '200000.00' });

    const { acknowledgedStatuses, failures } = await runBookingLoad(fixture, {
      baseUrls: [server.baseUrl],
      onAcknowledged: (requestCount) => requestCount % 15 === 0 && terminateServerConnections(),
    });

    assert.deepEqual(failures, ['SERVICE_UNAVAILABLE']);
    assert.deepEqual(await getBookingStatuses(fixture.agency.id), acknowledgedStatuses);
    assert.deepEqual(await getAgencyTotals(fixture.agency.id), TOTALS_AFTER_LOAD);
  });
});

// The timeout is below the 72 seconds for which an idle keep-alive connection would delay the exit.
describe('SIGTERM', { timeout: 60_000 }, () => {
  test('a running confirm finishes before the process exits', async (testContext) => {
    const server = await startProcess(testContext);
    const fixture = await createProcessBookingFixture();
    const write = await startBlockedWrite(() => sendConfirm(server, fixture));

    const exitCodePromise = server.stopProcess('SIGTERM');
    await waitUntil(() => isRefusingConnections(server));
    await write.unblockWrite();

    assert.equal((await write.responsePromise).status, 201);
    assert.equal(await exitCodePromise, 0);
    assert.deepEqual(await getAgencyTotals(fixture.agency.id), TOTALS_AFTER_ONE_CONFIRM);
  });
});
