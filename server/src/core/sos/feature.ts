import type { sosEndpoints } from '@ghatline/domain/sos/endpoints';
import type { Feature } from '../common/Feature';
import { getSosAlert, listSosAlerts } from './alertQueries';
import { confirmSosAlert, respondToSosAlert } from './alertResponses';
import { getSosAudience } from './audience';
import {
  addEmergencyContact,
  deleteEmergencyContact,
  listEmergencyContacts,
  updateEmergencyContact,
} from './contacts';
import { cancelSosAlert, resolveSosAlert } from './endSosAlert';
import {
  addSosInboxEntriesJob,
  broadcastAlert,
  sendLiveAlerts,
  sendSosPushJob,
} from './groupDelivery';
import { updateSosLocation } from './position';
import { sendSosAlert } from './sendSosAlert';
import { queueUnconfirmedRidersJob, sendContactSmsJob, sendRiderSmsJob } from './smsDelivery';
import { getSosPage } from './sosPage';

export const sosFeature: Feature<typeof sosEndpoints> = {
  useCases: {
    listEmergencyContacts,
    addEmergencyContact,
    updateEmergencyContact,
    deleteEmergencyContact,
    getSosAudience,
    sendSosAlert,
    listSosAlerts,
    getSosAlert,
    updateSosLocation,
    resolveSosAlert,
    cancelSosAlert,
    confirmSosAlert,
    respondToSosAlert,
    getSosPage,
  },
  jobs: [
    sendContactSmsJob,
    sendRiderSmsJob,
    queueUnconfirmedRidersJob,
    sendSosPushJob,
    addSosInboxEntriesJob,
  ],
  eventHandlers: { sos_changed: broadcastAlert },
  sendInitialState: sendLiveAlerts,
};
