import { formatPhone } from '@ghatline/domain/auth/phone';
import { createLogger } from '@ghatline/server/adapters/system/logger';
import { createSocketPushSender } from '@ghatline/server/adapters/websocket/pushSender';
import { createServer, type RunningServer } from '@ghatline/server/composition/createServer';
import type { Settings } from '@ghatline/server/composition/settings';
import { createFakeSmsSender } from '../test/fakes/smsSender';
import { createDatabase, getDatabaseName, listDatabaseNames } from './database';
import { substituteBundledRoads } from './demo/bundledRoads';
import { loadDemoData } from './demo/demoData';
import { DEMO_CODE, DEMO_LOGINS, generateDevSignInCode } from './demo/logins';
import { type RideSimulation, startRideSimulation } from './demo/rideSimulation';
import { createFakeLockerClient } from './fakes/lockerClient';
import { createFakePushSender } from './fakes/pushSender';
import { createAdjustableTimeSource } from './fakes/timeSource';
import { createLockerRouter } from './lockerRouter';
import { createOutboxRouter } from './outboxRouter';

function printDemoLogins(): void {
  console.log(`Demo logins, all with the code ${DEMO_CODE}:`);
  for (const { phone, description } of Object.values(DEMO_LOGINS)) {
    console.log(`  ${formatPhone(phone)}  ${description}`);
  }
  console.log('The code for any other number is printed here.\n');
}

/** Starts the server with fake senders and demo data, creating its database if it is missing. */
export async function startDevServer(settings: Settings): Promise<RunningServer> {
  const databaseName = getDatabaseName(settings.databaseUrl);
  if (!(await listDatabaseNames()).includes(databaseName)) await createDatabase(databaseName);

  const timeSource = createAdjustableTimeSource();
  const smsSender = createFakeSmsSender();
  const pushSender = createFakePushSender();
  smsSender.onSend = ({ phone, text }) => console.log(`SMS to ${formatPhone(phone)}: ${text}`);
  let rideSimulation: RideSimulation | undefined;

  const server: RunningServer = await createServer({
    settings,
    logger: createLogger(settings.logLevel),
    timeSource,
    smsSender,
    lockerClient: createFakeLockerClient(settings.publicUrl),
    createPushSender(database) {
      const socketPushSender = createSocketPushSender(database);
      pushSender.onSend = ({ userIds, ...message }) => {
        console.log(`Push to ${userIds.length}: ${message.title}`);
        return socketPushSender.send(userIds, message);
      };
      return pushSender;
    },
    generateSignInCode: generateDevSignInCode,
    additionalRouters: [
      createOutboxRouter(smsSender, pushSender),
      createLockerRouter(() => server.dependencies),
    ],
    async prepareData(dependencies) {
      const demoDependencies = await substituteBundledRoads(
        dependencies,
        settings.mapDataDirectory,
      );
      await loadDemoData(demoDependencies, timeSource, settings.databaseUrl);
      rideSimulation = await startRideSimulation(demoDependencies);
    },
  });
  console.log(`\nGhatline API: ${settings.publicUrl}\n`);
  printDemoLogins();
  return {
    ...server,
    async stop() {
      await rideSimulation?.stop();
      await server.stop();
    },
  };
}
