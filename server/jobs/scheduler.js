import { createContext } from '../context.js';
import { completePastStays, expirePendingBookings } from './bookingLifecycle.js';
import { deleteExpiredRows } from './expiredRows.js';

const INTERVAL_MS = 60_000;
const JOBS = [completePastStays, expirePendingBookings, deleteExpiredRows];

/** Runs every job now and then once a minute. Returns a function that stops after the current run. */
export function startScheduler(dependencies, log) {
  let timer;
  let currentRun;

  async function runJobs() {
    for (const runJob of JOBS) {
      try {
        await runJob(createContext(dependencies));
      } catch (error) {
        log.error({ err: error }, `Job ${runJob.name} failed`);
      }
    }
    timer = setTimeout(startRun, INTERVAL_MS);
  }

  function startRun() {
    currentRun = runJobs();
  }

  startRun();
  return async function stopScheduler() {
    await currentRun;
    clearTimeout(timer);
  };
}
