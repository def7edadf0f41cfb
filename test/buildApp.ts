import { runProgram } from '@ghatline/server/composition/program';
import { buildTestApp } from './support/testApp';

await runProgram(buildTestApp);
