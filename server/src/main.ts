import { createDigiLockerClient } from './adapters/digilocker/lockerClient';
import { createKannelSmsSender } from './adapters/kannel/smsSender';
import { createLogger } from './adapters/system/logger';
import { systemTimeSource } from './adapters/system/timeSource';
import { createSocketPushSender } from './adapters/websocket/pushSender';
import { createServer } from './composition/createServer';
import { parseDigiLockerSettings } from './composition/digiLockerSettings';
import { parseSettingGroups } from './composition/environment';
import { parseKannelSettings } from './composition/kannelSettings';
import { handleShutdownSignals, runProgram } from './composition/program';
import { parseSettings } from './composition/settings';
import { generateRandomSignInCode } from './core/auth/secrets';

await runProgram(async () => {
  const [settings, kannelSettings, digiLockerSettings] = parseSettingGroups(
    process.env,
    parseSettings,
    parseKannelSettings,
    parseDigiLockerSettings,
  );
  const logger = createLogger(settings.logLevel);
  const server = await createServer({
    settings,
    logger,
    timeSource: systemTimeSource,
    smsSender: createKannelSmsSender(kannelSettings),
    lockerClient: digiLockerSettings && createDigiLockerClient(digiLockerSettings),
    createPushSender: createSocketPushSender,
    generateSignInCode: generateRandomSignInCode,
  });
  handleShutdownSignals(() => server.stop());
  logger.info({ host: settings.host, port: server.port }, 'server is listening');
});
