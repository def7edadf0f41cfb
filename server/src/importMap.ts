import { resolve } from 'node:path';
import { z } from 'zod';
import { describeCoverage } from './adapters/mapData/describeCoverage';
import { readBundledPlaces } from './adapters/places/bundledPlaces';
import { parseEnvironment } from './composition/environment';
import { importMap } from './composition/importMap';
import { runProgram } from './composition/program';
import { mapDataDirectorySchema } from './composition/settings';
import { StartupError } from './core/common/StartupError';

await runProgram(async () => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || fileArgument.startsWith('-') || extraArguments.length > 0) {
    throw new StartupError('Usage: npm run map:import -- FILE.osm.pbf');
  }
  const settingsSchema = z.object({ mapDataDirectory: mapDataDirectorySchema });
  const abortController = new AbortController();
  const { signal } = abortController;
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => abortController.abort());

  const { bounds } = await importMap({
    ...parseEnvironment(settingsSchema, process.env),
    // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
    filePath: resolve(process.env.INIT_CWD ?? '', fileArgument),
    signal,
    reportProgress: console.log,
  }).catch((error: unknown) => {
    const reason = signal.aborted ? 'The import was interrupted.' : (error as Error).message;
    throw new StartupError(`${reason}\nThe map in use has not changed.`, { cause: error });
  });

  console.log(`\nThe map now covers ${describeCoverage(bounds, readBundledPlaces())}.`);
  console.log('Routes far outside that area are refused. Running servers switch by themselves.');
});
