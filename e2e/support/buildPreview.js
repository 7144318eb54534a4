import { join } from 'node:path';
import { PREVIEW_DIRECTORY, runExpoCommand } from '@wakala/dev/expoCli';

export const PREVIEW_BUILD_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');

export default async function buildPreview() {
  await runExpoCommand(PREVIEW_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
}
