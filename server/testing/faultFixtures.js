import { getBusinessDate } from '@wakala/domain/businessDate';
import { addDaysToDate } from '@wakala/domain/dates';
import sql from 'sql-template-tag';
import { waitUntil } from './waitUntil.js';

const SERVER_APPLICATION_NAME = 'wakala_server_process';

/** Fixtures for server processes that share the database of `testServer`. */
export function createFaultFixtures({ db, pool, config, createBookingFixture }) {
  const processEnvironment = {
    DATABASE_URL: config.databaseUrl,
    PGAPPNAME: SERVER_APPLICATION_NAME,
    RATE_LIMIT_PER_MINUTE: '1000000',
  };
  const serverConnections = sql`
    pg_stat_activity
    WHERE datname = current_database() AND application_name = ${SERVER_APPLICATION_NAME}`;

  /** A process reads the system clock, so this fixture's stay begins 30 days after the real date. */
  async function createProcessBookingFixture(fields) {
    const fixture = await createBookingFixture(fields);
    const checkIn = addDaysToDate(getBusinessDate(new Date(), config.businessTimeZone), 30);
    return {
      agency: fixture.agency,
      accessToken: fixture.client.accessToken,
      confirmInput: { ...fixture.confirmInput, checkIn, checkOut: addDaysToDate(checkIn, 3) },
    };
  }

  /**
   * Calls `sendRequest`, and blocks its transaction at the activity event, which follows the
   * booking and the wallet transaction. `unblockWrite` lets it continue.
   */
  async function startBlockedWrite(sendRequest) {
    const lockingClient = await pool.connect();
    await lockingClient.query('BEGIN; LOCK TABLE activity_events IN SHARE MODE');
    const responsePromise = sendRequest();
    await waitUntil(() =>
      db.queryRow(
        sql`SELECT FROM ${serverConnections} AND wait_event_type = 'Lock' AND backend_xid IS NOT NULL`,
      ),
    );
    async function unblockWrite() {
      await lockingClient.query('ROLLBACK');
      lockingClient.release();
    }
    return { responsePromise, unblockWrite };
  }

  function terminateServerConnections() {
    return db.queryRows(sql`SELECT pg_terminate_backend(pid) FROM ${serverConnections}`);
  }

  /** Counts the rows that confirms and cancels write, so that a partial write shows. */
  function getAgencyTotals(agencyId) {
    const bookingIds = sql`SELECT id FROM bookings WHERE agency_id = ${agencyId}`;
    const countRows = (source) => sql`(SELECT count(*)::integer FROM ${source})`;
    return db.queryRow(sql`
      SELECT wallet_balance,
        (SELECT sum(amount) FROM wallet_transactions WHERE agency_id = ${agencyId}) AS transaction_sum,
        ${countRows(sql`bookings WHERE agency_id = ${agencyId}`)} AS booking_count,
        ${countRows(sql`guests WHERE booking_id IN (${bookingIds})`)} AS guest_count,
        ${countRows(sql`cancellations WHERE booking_id IN (${bookingIds})`)} AS cancellation_count,
        ${countRows(sql`activity_events WHERE agency_id = ${agencyId}`)} AS event_count
      FROM agencies WHERE id = ${agencyId}`);
  }

  async function getBookingStatuses(agencyId) {
    const rows = await db.queryRows(
      sql`SELECT reference, status FROM bookings WHERE agency_id = ${agencyId}`,
    );
    return Object.fromEntries(rows.map(({ reference, status }) => [reference, status]));
  }

  return {
    processEnvironment,
    createProcessBookingFixture,
    startBlockedWrite,
    terminateServerConnections,
    getAgencyTotals,
    getBookingStatuses,
  };
}
