import { handleShutdownSignals, runProgram } from '@ghatline/server/composition/program';
import { startDevServer } from './devServer';
import { getDevSettings } from './settings';

await runProgram(async () => {
  const server = await startDevServer(getDevSettings());
  handleShutdownSignals(() => server.stop());
});
