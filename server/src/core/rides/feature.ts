import type { rideEndpoints } from '@ghatline/domain/rides/endpoints';
import type { Feature } from '../common/Feature';
import { createRide } from './createRide';
import { joinRide } from './joinRide';
import { leaveRide, removeParticipant } from './leaveRide';
import { setCheckIn, updateParticipation } from './participation';
import { sendRideReminderJob } from './reminders';
import { broadcastParticipantChange, broadcastRideChange } from './rideEvents';
import { exportRideCalendar, exportRideGpx } from './rideFiles';
import { getRide, getRideRoute, listRides } from './rideQueries';
import { approveParticipants, declineParticipants, listRideRequests } from './rideRequests';
import { handOverRide, setParticipantRole, takeOverRide } from './rideRoles';
import { cancelRide, endRide, startRide } from './rideStates';
import { queueFallbackSmsJob, sendRideSmsJob } from './smsFallback';
import { updateRide } from './updateRide';

export const rideFeature: Feature<typeof rideEndpoints> = {
  useCases: {
    createRide,
    listRides,
    getRide,
    updateRide,
    getRideRoute,
    exportRideGpx,
    exportRideCalendar,
    startRide,
    endRide,
    cancelRide,
    handOverRide,
    takeOverRide,
    joinRide,
    leaveRide,
    updateParticipation,
    listRideRequests,
    approveParticipants,
    declineParticipants,
    setParticipantRole,
    removeParticipant,
    setCheckIn,
  },
  jobs: [sendRideReminderJob, queueFallbackSmsJob, sendRideSmsJob],
  eventHandlers: {
    ride_changed: broadcastRideChange,
    ride_state_changed: broadcastRideChange,
    participant_changed: broadcastParticipantChange,
  },
};
