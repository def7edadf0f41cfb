import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';
import { StartupError } from '@ghatline/server/core/common/StartupError';
import { spawnExpo } from '../../dev/expo';

export const TEST_APP_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/client/dist');

/** Exports the dev client for the browser. Expo's output is shown only after a failure. */
export async function buildTestApp() {
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', TEST_APP_DIRECTORY],
    'pipe',
  );
  const [[exitCode], ...output] = await Promise.all([
    once(expo, 'exit'),
    text(expo.stdout!),
    text(expo.stderr!),
  ]);
  if (exitCode !== 0) throw new StartupError(`${output.join('\n')}\nThe app failed to build.`);
}
