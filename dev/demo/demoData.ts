import { runExclusively } from '@ghatline/server/adapters/postgres/migrations';
import { createQueryRunner } from '@ghatline/server/adapters/postgres/queryRunner';
import type { Dependencies } from '@ghatline/server/core/common/Dependencies';
import { sendPushJob } from '@ghatline/server/core/notifications/notifyUsers';
import { queueFallbackSmsJob, sendRideSmsJob } from '@ghatline/server/core/rides/smsFallback';
import sql from 'sql-template-tag';
import type { AdjustableTimeSource } from '../fakes/timeSource';
import { createDemoClubs } from './clubs';
import { createDemoBikes } from './bikes';
import { createDemoDeals } from './deals';
import type { DemoContext } from './demoContext';
import { createDemoExpenses } from './expenses';
import { createDemoRideHistory } from './rideHistory';
import { createDemoProfiles, loadDemoRiders } from './riders';
import { createDemoRides, renewDemoRides } from './rides';
import { createDemoSafetyData } from './safety';

/** In order. Each runs once per database, so a restart keeps what has been changed since. */
const DEMO_STEPS: ((context: DemoContext) => Promise<void>)[] = [
  createDemoProfiles,
  createDemoClubs,
  createDemoBikes,
  createDemoSafetyData,
  createDemoRideHistory,
  createDemoRides,
  createDemoDeals,
  createDemoExpenses,
];

export function loadDemoData(
  dependencies: Dependencies,
  timeSource: AdjustableTimeSource,
  databaseUrl: string,
): Promise<void> {
  return runExclusively(databaseUrl, 'demo data', async (client) => {
    await client.query('CREATE TABLE IF NOT EXISTS demo_steps (name text PRIMARY KEY)');
    const { rows: completedSteps } = await client.query<{ name: string }>('TABLE demo_steps');
    const context = {
      dependencies,
      timeSource,
      db: createQueryRunner(client),
      riders: await loadDemoRiders(dependencies),
    };
    const [lastJobId] = await context.db.queryValues<number>(
      sql`SELECT coalesce(max(id), 0) FROM graphile_worker.jobs`,
    );
    for (const runStep of DEMO_STEPS) {
      if (completedSteps.some(({ name }) => name === runStep.name)) continue;
      await runStep(context);
      timeSource.resetTime();
      await client.query('INSERT INTO demo_steps VALUES ($1)', [runStep.name]);
    }
    await renewDemoRides(context);
    // The inbox keeps the steps' notifications, and sending them would flood the terminal.
    await client.query(
      `SELECT FROM graphile_worker.complete_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE id > $1
        AND task_identifier = ANY($2)))`,
      [lastJobId, [sendPushJob.name, sendRideSmsJob.name, queueFallbackSmsJob.name]],
    );
  });
}
