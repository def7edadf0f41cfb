import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { DeviceAuthenticator } from '../ports/DeviceAuthenticator';

export const deviceAuthenticator: DeviceAuthenticator = {
  async authenticateUser(promptText) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noLock';
    const result = await authenticateAsync({ promptMessage: promptText });
    if (result.success) return 'authenticated';
    return result.error.endsWith('_cancel') ? 'cancelled' : 'failed';
  },
};
