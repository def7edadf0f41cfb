import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const candidatePaths = ['chromium', 'chromium-browser'].flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((directory) => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH || candidatePaths.find((path) => existsSync(path));
}

const executablePath = findChromium();

export const BROWSER_OPTIONS = {
  viewport: { width: 390, height: 844 },
  channel: executablePath ? undefined : 'chrome',
  launchOptions: {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
    ],
  },
};
