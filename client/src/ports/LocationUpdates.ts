import type { Fix } from '@ghatline/domain/tracking/pings';

/** The one stream of fixes. On a phone it continues with the screen locked. */
export interface LocationUpdates {
  /**
   * Call it once, while the bundle loads: the system may start the app, without any screen, only to
   * deliver fixes. They are ordered oldest first.
   */
  setHandler(handleFixes: (fixes: Fix[]) => Promise<void>): void;
  /** Never prompts for permission. Rejects without it, and on Android while in the background. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
