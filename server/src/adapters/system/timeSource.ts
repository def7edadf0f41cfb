import type { TimeSource } from '../../ports/TimeSource';

export const systemTimeSource: TimeSource = { getCurrentTime: () => new Date() };
