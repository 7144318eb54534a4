import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { after, mock, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createPdfRenderer } from './renderer.js';

const CONTEXT = { now: new Date('2027-01-08'), config: { businessTimeZone: 'Asia/Riyadh' } };
const DISPATCH_DURATION_MS = 50;

const renderer = createPdfRenderer({
  templateName: 'report',
  maxQueueSize: 2,
  log: { warn: mock.fn() },
});
after(renderer.stopWorker);

let workerProcess;
subscribe('child_process', (message) => {
  workerProcess = message.process;
});

async function renderFileSignature() {
  const pdfBytes = await renderer.renderPdf(CONTEXT, { filter: {}, rows: [] });
  return pdfBytes.toString('ascii', 0, 4);
}

test('a document is refused while maxQueueSize others wait behind the running one', async () => {
  const acceptedRenders = Array.from({ length: 3 }, renderFileSignature);

  await assert.rejects(renderFileSignature(), { code: 'SERVICE_UNAVAILABLE' });

  assert.deepEqual(await Promise.all(acceptedRenders), ['%PDF', '%PDF', '%PDF']);
});

test('a worker crash fails only the running document', async () => {
  await renderFileSignature();
  workerProcess.kill('SIGSTOP');
  const [runningRender, waitingRender] = [renderFileSignature(), renderFileSignature()];
  await setTimeout(DISPATCH_DURATION_MS);

  workerProcess.kill('SIGKILL');

  await assert.rejects(runningRender, { message: 'Worker exited unexpectedly' });
  assert.equal(await waitingRender, '%PDF');
});

test('a worker that exits while idle is replaced', async () => {
  await renderFileSignature();

  workerProcess.ref();
  workerProcess.kill('SIGKILL');
  await once(workerProcess, 'error');

  assert.equal(await renderFileSignature(), '%PDF');
});
