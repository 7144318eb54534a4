import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import { ApiError } from '../errors.js';

const WORKER_IDLE_TIMEOUT_MS = 10 * 60_000;
const RETRY_AFTER_SECONDS = 5;

/**
 * Renders `templates/<templateName>.typ`, one document at a time, in a child process that starts on
 * demand. It is not a thread, because a panic in Typst aborts the process. `renderPdf` rejects
 * with SERVICE_UNAVAILABLE while `maxQueueSize` documents are waiting.
 */
export function createPdfRenderer({ templateName, maxQueueSize, log }) {
  // Tinypool's own queue stalls after a worker crashes.
  const runSerially = pLimit(1);
  const pool = new Tinypool({
    filename: new URL('worker.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
  pool.on('error', (error) => log.warn({ err: error, templateName }, 'An idle PDF worker exited'));

  async function renderPdf({ now, config }, subject) {
    if (runSerially.pendingCount >= maxQueueSize) {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        `The ${templateName} PDF queue has reached maxQueueSize (${maxQueueSize})`,
        { retryAfterSeconds: RETRY_AFTER_SECONDS },
      );
    }
    const task = { templateName, subject, now, timeZone: config.businessTimeZone };
    return Buffer.from(await runSerially(() => pool.run(task)));
  }

  return { renderPdf, stopWorker: () => pool.destroy() };
}
