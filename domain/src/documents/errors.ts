import type { ErrorDefinitionMap } from '../contract/errorDefinition';

export const documentErrors = {
  LOCKER_RECONNECT: {
    status: 403,
    displayText: 'Your locker connection has expired. Reconnect to see your documents.',
  },
  LOCKER_AUTHORIZATION_INVALID: {
    status: 403,
    displayText: 'That link has expired or was made for another account. Connect your locker here.',
  },
  LOCKER_UNAVAILABLE: {
    status: 503,
    displayText: 'The locker isn’t answering. Try again shortly.',
  },
  DOCUMENT_UNREADABLE: {
    status: 409,
    displayText: 'This document can’t be shown here. Open it in DigiLocker.',
  },
} satisfies ErrorDefinitionMap;
