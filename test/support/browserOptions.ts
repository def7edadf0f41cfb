import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell has no browser interface to start for each context, so it is faster. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findChromium() {
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((directory) => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH || candidatePaths.find((path) => existsSync(path));
}

const executablePath = findChromium();

const DISABLED_FEATURES = [
  // Each starts another renderer process for every context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own, so it repeats the entries that affect input or the network.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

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
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  },
};
