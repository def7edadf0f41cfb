import { handleShutdownSignals, runProgram } from '@ghatline/server/composition/program';
import { startAppServer } from './appServer';
import { startDevServer } from './devServer';
import { getDevSettings } from './settings';

await runProgram(async () => {
  const settings = getDevSettings();
  const server = await startDevServer(settings);
  handleShutdownSignals(() => server.stop());
  await startAppServer(settings);
});
