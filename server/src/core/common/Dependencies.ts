import type { Database } from '../../ports/Database';
import type { EventBus } from '../../ports/EventBus';
import type { FileProcessor } from '../../ports/FileProcessor';
import type { Geography } from '../../ports/Geography';
import type { ImageProcessor } from '../../ports/ImageProcessor';
import type { LockerClient } from '../../ports/LockerClient';
import type { Logger } from '../../ports/Logger';
import type { MapData } from '../../ports/MapData';
import type { PushSender } from '../../ports/PushSender';
import type { RateLimiter } from '../../ports/RateLimiter';
import type { SmsSender } from '../../ports/SmsSender';
import type { SocketRegistry } from '../../ports/SocketRegistry';
import type { TimeSource } from '../../ports/TimeSource';
import type { PushRelay } from '../notifications/pushRelay';
import type { PingRelay } from '../tracking/relay/pingRelay';

/** The settings that use cases read. `.env.example` describes each. */
interface CoreSettings {
  secretKey: string;
  publicUrl: string;
  appUrl: string;
  allowedCountryCodes: string[];
  ipRateLimitPerHour: number;
}

export interface Dependencies {
  settings: CoreSettings;
  logger: Logger;
  timeSource: TimeSource;
  database: Database;
  eventBus: EventBus;
  sockets: SocketRegistry;
  pingRelay: PingRelay;
  pushRelay: PushRelay;
  rateLimiter: RateLimiter;
  imageProcessor: ImageProcessor;
  mapData: MapData;
  geography: Geography;
  fileProcessor: FileProcessor;
  /** Absent when the server has no credentials for a locker. */
  lockerClient?: LockerClient;
  smsSender: SmsSender;
  pushSender: PushSender;
  generateSignInCode: (phone: string) => string;
}
