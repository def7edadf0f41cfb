import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { runProgram } from '@ghatline/server/composition/program';
import { PROJECT_DIRECTORY } from '@ghatline/server/composition/settings';
import { runCommand } from './support/runCommand';
import { buildTestApp } from './support/testApp';
import { bundleTestFiles } from './support/testBundles';
import { runWithTemplateDatabase } from './support/testDatabase';

const NODE_TEST_DIRECTORIES = ['test', 'domain/src', 'server/src', 'client/src'];
const REPORT_DIRECTORY = join(PROJECT_DIRECTORY, '.cache/test-reports');

/** A file runs up to two servers of 15 connections each, and PostgreSQL allows 100 by default. */
const NODE_TEST_CONCURRENCY = 3;

interface StageResult {
  isPassed: boolean;
  passedCount: number;
  failedCount: number;
}

async function runNodeTests(reportPath: string): Promise<StageResult> {
  const filePaths = NODE_TEST_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.test.ts'))
      .map((fileName) => join(directory, fileName)),
  );
  const isPassed = await runCommand(process.execPath, [
    '--enable-source-maps',
    '--test',
    `--test-concurrency=${NODE_TEST_CONCURRENCY}`,
    '--test-reporter=spec',
    '--test-reporter-destination=stdout',
    '--test-reporter=tap',
    `--test-reporter-destination=${reportPath}`,
    ...(await bundleTestFiles(filePaths)),
  ]);
  const report = readFileSync(reportPath, 'utf8');
  const readCount = (name: string) => Number(report.match(`\n# ${name} (\\d+)\n`)[1]);
  const failedCount = readCount('fail') + readCount('cancelled');
  return { isPassed, passedCount: readCount('pass'), failedCount };
}

async function runComponentTests(reportPath: string): Promise<StageResult> {
  // One process, because parallel workers with a cold cache each compile all of React Native.
  const jestArguments = ['--runInBand', '--json', `--outputFile=${reportPath}`];
  const isPassed = await runCommand('npm', ['test', '--workspace=client', '--', ...jestArguments]);
  const report = JSON.parse(readFileSync(reportPath, 'utf8'));
  return { isPassed, passedCount: report.numPassedTests, failedCount: report.numFailedTests };
}

async function runBrowserTests(reportPath: string): Promise<StageResult> {
  const isPassed = await runCommand('playwright', ['test', '--reporter=list,json'], {
    PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath,
  });
  const { stats } = JSON.parse(readFileSync(reportPath, 'utf8'));
  return { isPassed, passedCount: stats.expected, failedCount: stats.unexpected };
}

async function runStage(name: string, runTests: (reportPath: string) => Promise<StageResult>) {
  const startedAtMs = performance.now();
  const result = await runTests(join(REPORT_DIRECTORY, name)).catch((error: Error) => {
    console.error(error.message);
    return { isPassed: false, passedCount: 0, failedCount: 0 };
  });
  return {
    name,
    passedCount: result.passedCount,
    // A runner that fails outside any test counts as one failure.
    failedCount: Math.max(result.failedCount, result.isPassed ? 0 : 1),
    durationSeconds: Math.round((performance.now() - startedAtMs) / 1000),
  };
}

/** The two stages that use PostgreSQL run in turn, and the rest fills the time that they wait. */
async function runStages() {
  const appBuild = buildTestApp();
  const componentStage = runStage('component', runComponentTests);
  const nodeStage = runStage('unit and API', runNodeTests);
  await Promise.allSettled([appBuild, nodeStage]);
  const browserStage = runStage('browser', async (reportPath) => {
    await appBuild;
    return runBrowserTests(reportPath);
  });
  return Promise.all([nodeStage, componentStage, browserStage]);
}

await runProgram(async () => {
  rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(REPORT_DIRECTORY, { recursive: true });
  const stages = await runWithTemplateDatabase(runStages);
  const total = { passedCount: 0, failedCount: 0 };
  console.log();
  for (const { name, passedCount, failedCount, durationSeconds } of stages) {
    console.log(
      `${name} tests: ${passedCount} passed, ${failedCount} failed (${durationSeconds} s)`,
    );
    total.passedCount += passedCount;
    total.failedCount += failedCount;
  }
  console.log(`\n${total.passedCount} passed, ${total.failedCount} failed`);
  if (total.failedCount > 0) process.exitCode = 1;
});
