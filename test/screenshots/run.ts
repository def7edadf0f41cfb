import { parseArgs } from 'node:util';
import { runProgram } from '@ghatline/server/composition/program';
import { loadDemoData } from '../../dev/demo/demoData';
import { createAdjustableTimeSource } from '../../dev/fakes/timeSource';
import { runCommand } from '../support/runCommand';
import { buildTestApp } from '../support/testApp';
import { runWithTemplateDatabase } from '../support/testDatabase';

await runProgram(async () => {
  const { values, positionals: namePatterns } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string', multiple: true, default: ['390', '320', '1280'] },
      scale: { type: 'string', default: '1' },
      'no-build': { type: 'boolean' },
    },
  });
  if (!values['no-build']) await buildTestApp();

  const timeSource = createAdjustableTimeSource();
  const isPassed = await runWithTemplateDatabase(
    () =>
      runCommand('playwright', ['test', '--config', 'test/screenshots/playwright.config.ts'], {
        SCENE_PATTERN: namePatterns.join('|'),
        SCENE_WIDTHS: values.width.join(),
        SCENE_SCALE: values.scale,
      }),
    {
      timeSource,
      prepareData: (dependencies) =>
        loadDemoData(dependencies, timeSource, dependencies.settings.databaseUrl),
    },
  );
  if (!isPassed) process.exitCode = 1;
});
