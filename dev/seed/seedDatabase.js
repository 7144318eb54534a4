import { runInTransaction } from '@wakala/server/context';
import Chance from 'chance';
import sql from 'sql-template-tag';
import { scheduleRandomBookings } from './randomBookings.js';
import { addInitialRecords } from './records.js';
import { scheduleScenarios } from './scenarios.js';
import { FIRST_DAY_OFFSET, createTimeline } from './timeline.js';

const RANDOM_SEED = 1;

async function isDatabaseEmpty(db) {
  const { hasRecord } = await db.queryRow(sql`
    SELECT EXISTS (SELECT FROM users) OR EXISTS (SELECT FROM invites)
      OR EXISTS (SELECT FROM agencies) OR EXISTS (SELECT FROM hotels) AS has_record`);
  return !hasRecord;
}

/**
 * Fills an empty database by running 180 days of business, up to `context.now`, through the
 * server's services and jobs. It is one transaction. Returns false if the database was not empty.
 */
export function seedDatabaseIfEmpty(context) {
  return runInTransaction(context, async ({ db: transaction }) => {
    if (!(await isDatabaseEmpty(transaction))) return false;

    // A service that opens a transaction joins this one.
    const db = { ...transaction, runTransaction: (operation) => operation(transaction) };
    // The first argument of the seed's functions. `staff` holds one user for each staff role.
    const simulation = {
      ...createTimeline({ ...context, db }),
      random: new Chance(RANDOM_SEED),
      staff: {},
      agenciesByName: {},
      hotelsByName: {},
    };
    simulation.scheduleAction(FIRST_DAY_OFFSET, () => addInitialRecords(simulation));
    scheduleScenarios(simulation);
    scheduleRandomBookings(simulation);
    await simulation.runAllDays();
    return true;
  });
}
