import { documentEndpoints } from '@ghatline/domain/documents/endpoints';
import { connectTestLocker } from '../support/documents';
import { defineScene, defineScreen } from './support/scenes';
import { tapButtons } from './support/steps';

async function getConnectedPath(context) {
  await connectTestLocker(context);
  return '/documents';
}

function createLockerScene(...buttonNames) {
  return { path: getConnectedPath, prepare: tapButtons(...buttonNames) };
}

defineScreen('documents', createLockerScene(), ['loading', 'error', 'offline']);
defineScene('documents-empty', { login: 'emptyRider', path: '/documents' });
defineScene('documents-expired', {
  expectsHttpError: true,
  async path(context) {
    const path = await getConnectedPath(context);
    const { lockerClient } = context.server;
    await lockerClient.revokeToken(lockerClient.issuedTokens.at(-1));
    return path;
  },
});
defineScene('documents-empty-locker', {
  path(context) {
    context.server.lockerClient.list = () => Promise.resolve([]);
    return getConnectedPath(context);
  },
});
defineScene('documents-unavailable', {
  async path({ server }) {
    server.dependencies.lockerClient = undefined;
    return '/documents';
  },
});
defineScene('documents-callback-expired', {
  login: null,
  path: '/sign-in',
  expectsHttpError: true,
  prepare: ({ page }) => page.goto(documentEndpoints.handleLockerCallback.path),
});
defineScene('documents-options', createLockerScene('Locker options'));
defineScene('documents-disconnect', createLockerScene('Locker options', 'Disconnect locker'));

const viewerScene = createLockerScene('licence', 'Authenticate');
defineScene('documents-viewer', {
  ...viewerScene,
  async prepare({ page }) {
    await viewerScene.prepare({ page });
    // The first document starts the server's file worker, which can exceed the idle timeout.
    await page.getByText('Never saved').waitFor({ timeout: 60_000 });
  },
});
for (const state of ['loading', 'error']) {
  defineScene(`documents-viewer-${state}`, {
    ...viewerScene,
    state,
    endpointName: 'getDocumentPages',
  });
}
defineScene('documents-viewer-locked', createLockerScene('licence'));
