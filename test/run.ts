import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { runProgram } from '@ghatline/server/composition/program';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';
import { runCommand } from './support/runCommand';
import { buildTestApp } from './support/testApp';
import { runWithTemplateDatabase } from './support/testDatabase';

const NODE_TEST_DIRECTORIES = ['test', 'domain/src', 'server/src', 'client/src'];

/** Each test file's server holds a pool, and PostgreSQL allows 100 connections by default. */
const MAX_TEST_CONCURRENCY = 4;

function runNodeTests() {
  const filePaths = NODE_TEST_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.test.ts'))
      .map((fileName) => join(directory, fileName)),
  );
  return runCommand(process.execPath, [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${Math.min(availableParallelism(), MAX_TEST_CONCURRENCY)}`,
    ...filePaths,
  ]);
}

const summaryLines: string[] = [];

async function runStage(name: string, run: () => Promise<boolean | void>) {
  const startedAtMs = performance.now();
  const result = await run().catch((error: Error) => {
    console.error(error.message);
    return false;
  });
  const isPassed = result !== false;
  const durationSeconds = Math.round((performance.now() - startedAtMs) / 1000);
  summaryLines.push(`${isPassed ? 'passed' : 'FAILED'}  ${name} (${durationSeconds} s)`);
  if (!isPassed) process.exitCode = 1;
  return isPassed;
}

await runProgram(async () => {
  await runWithTemplateDatabase(async () => {
    const appBuild = runStage('app build', buildTestApp);
    await runStage('unit and API tests', runNodeTests);
    await runStage('component tests', () => runCommand('npm', ['test', '--workspace', 'client']));
    if (await appBuild) await runStage('browser tests', () => runCommand('playwright', ['test']));
  });
  console.log(`\n${summaryLines.join('\n')}`);
});
