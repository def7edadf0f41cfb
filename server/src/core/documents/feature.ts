import type { documentEndpoints } from '@ghatline/domain/documents/endpoints';
import type { Feature } from '../common/Feature';
import {
  completeLockerConnection,
  getLockerConnection,
  startLockerConnection,
} from './connectLocker';
import { getDocumentFile, getDocumentPages, listDocuments } from './documentQueries';
import { handleLockerCallback } from './lockerCallback';
import { disconnectLocker, revokeLockerTokensJob } from './revokeLocker';

export const documentFeature: Feature<typeof documentEndpoints> = {
  useCases: {
    getLockerConnection,
    startLockerConnection,
    handleLockerCallback,
    completeLockerConnection,
    disconnectLocker,
    listDocuments,
    getDocumentFile,
    getDocumentPages,
  },
  jobs: [revokeLockerTokensJob],
};
