import type { trackingEndpoints } from '@ghatline/domain/tracking/endpoints';
import type { Feature } from '../common/Feature';
import { completeIdleRidesJob } from './autoCompletion';
import { reportDistance } from './reportDistance';
import { sendPing } from './sendPing';
import { beginTracking, finishTracking, getTrackingStatus, setSharing } from './sharing';
import { getRideCompletion, getStats } from './stats';

export const trackingFeature: Feature<typeof trackingEndpoints> = {
  useCases: {
    getTrackingStatus,
    beginTracking,
    finishTracking,
    setSharing,
    sendPing,
    reportDistance,
    getRideCompletion,
    getStats,
  },
  jobs: [completeIdleRidesJob],
  sendInitialState: ({ pingRelay }, socket) => pingRelay.sendLastPositions(socket),
};
