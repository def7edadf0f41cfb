import type { DeviceAuthenticator } from '@ghatline/client/src/ports/DeviceAuthenticator';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { AuthenticationPrompt } from './AuthenticationPrompt';

/** Like a phone's own prompt, this one is outside the app's component tree. */
export const deviceAuthenticator: DeviceAuthenticator = {
  async authenticateUser(promptText) {
    const root = createRoot(document.createElement('div'));
    const isAuthenticated = await new Promise<boolean>((onAnswer) =>
      root.render(createElement(AuthenticationPrompt, { promptText, onAnswer })),
    );
    root.unmount();
    return isAuthenticated ? 'authenticated' : 'cancelled';
  },
};
