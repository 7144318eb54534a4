import { Piscina } from 'piscina';
import { ApiError } from '../errors.js';

const MAX_PENDING_COUNTS = { booking: 100, report: 8 };
const RETRY_AFTER_SECONDS = 5;

/** One worker thread, which starts with the first task and then keeps its fonts loaded. */
function createWorkerPool() {
  return new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
  });
}

/**
 * Renders PDFs off the main thread. Each template has its own pool, so a booking never waits for a
 * report. A render rejects with SERVICE_UNAVAILABLE while its template's queue is full.
 */
export function createPdfRenderer() {
  const pools = { booking: createWorkerPool(), report: createWorkerPool() };
  const pendingCounts = { booking: 0, report: 0 };

  async function renderPdf(templateName, { now, config }, subject) {
    if (pendingCounts[templateName] >= MAX_PENDING_COUNTS[templateName]) {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        `The ${templateName} PDF queue is full (${pendingCounts[templateName]} pending)`,
        { retryAfterSeconds: RETRY_AFTER_SECONDS },
      );
    }
    // All threads share Typst's layout cache, and evicting it makes a running report start over.
    const shouldEvictCache = templateName === 'report' || pendingCounts.report === 0;
    const task = {
      templateName,
      subject,
      now,
      timeZone: config.businessTimeZone,
      shouldEvictCache,
    };
    pendingCounts[templateName] += 1;
    try {
      return Buffer.from(await pools[templateName].run(task));
    } finally {
      pendingCounts[templateName] -= 1;
    }
  }

  return {
    renderBooking: (context, booking) => renderPdf('booking', context, booking),
    /** `report` is `{ filter, rows }`. */
    renderReport: (context, report) => renderPdf('report', context, report),
    async closePools() {
      await Promise.all(Object.values(pools).map((pool) => pool.close()));
    },
  };
}
