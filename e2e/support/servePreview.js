import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { PREVIEW_BUILD_DIRECTORY } from './buildPreview.js';

/** Serves the built preview on a free loopback port. */
export async function servePreview() {
  const server = createServer(sirv(PREVIEW_BUILD_DIRECTORY, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    previewUrl: `http://127.0.0.1:${server.address().port}`,
    stopPreview: () => server.close(),
  };
}
