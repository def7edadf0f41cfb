import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { StartupError } from '../../core/common/StartupError';
import { createBuildConfig, ROAD_SPEEDS } from './config';

const VALHALLA_CLI_URL = new URL('../../../../node_modules/.bin/valhalla', import.meta.url);
/** Each thread holds tiles of its own, so memory grows with the thread count. */
export const BUILD_THREAD_COUNT = Math.min(4, availableParallelism());

/** The log line that opens each stage of a build, and the stage's description. */
const BUILD_STAGES = [
  ['Parsing files for ways', 'reading roads'],
  ['Creating graph edges', 'joining roads'],
  ['Enhancing local graph', 'assigning speeds'],
  ['Validating', 'validating'],
] as const;

export interface BuildOptions {
  signal?: AbortSignal;
  reportProgress?: (message: string) => void;
}

/** The CLI reports success for a build that a signal killed, so the builder is run directly. */
export function getTileBuilderPath(): string {
  const cliArguments = [fileURLToPath(VALHALLA_CLI_URL), 'print_bin_path'];
  const directory = execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }).trim();
  return join(directory, 'valhalla_build_tiles');
}

/** Builds the routing graph of the roads in `pbfPath` inside `datasetDirectory`. */
export async function buildRoutingTiles(
  pbfPath: string,
  datasetDirectory: string,
  { signal, reportProgress }: BuildOptions = {},
): Promise<void> {
  const speedsPath = join(datasetDirectory, 'speeds.json');
  await writeFile(speedsPath, JSON.stringify(ROAD_SPEEDS));
  const config = JSON.stringify(createBuildConfig(datasetDirectory, speedsPath));
  const threadCount = String(BUILD_THREAD_COUNT);
  const builderArguments = ['--inline-config', config, '--concurrency', threadCount, pbfPath];
  const builder = spawn(getTileBuilderPath(), builderArguments, { signal });

  const pendingStages = new Map<string, string>(BUILD_STAGES);
  createInterface(builder.stdout).on('line', (line) => {
    for (const [marker, description] of pendingStages) {
      if (!line.includes(marker)) continue;
      pendingStages.delete(marker);
      reportProgress?.(`Building the routing graph: ${description}`);
    }
  });

  const [errorOutput] = await Promise.all([text(builder.stderr), once(builder, 'close')]);
  if (builder.exitCode !== 0) {
    const status = builder.signalCode ?? `exit code ${builder.exitCode}`;
    throw new StartupError(`valhalla_build_tiles failed with ${status}. ${errorOutput}`.trim());
  }
}
