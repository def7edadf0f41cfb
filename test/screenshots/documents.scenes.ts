import { getButton } from '../e2e/support/app';
import { connectTestLocker } from '../support/documents';
import { defineScene, defineStateScenes } from './support/scenes';

async function getConnectedPath(context) {
  await connectTestLocker(context);
  return '/documents';
}

defineScene('documents-connect', { login: 'emptyRider', path: '/documents' });
defineScene('documents', { path: getConnectedPath });
defineStateScenes('documents', { path: getConnectedPath });

defineScene('documents-expired', {
  async path(context) {
    const path = await getConnectedPath(context);
    const { lockerClient } = context.server;
    await lockerClient.revokeToken(lockerClient.issuedTokens.at(-1));
    return path;
  },
});

defineScene('documents-prompt', {
  path: getConnectedPath,
  prepare: ({ page }) => getButton(page, 'View Driving licence').click(),
});

for (const name of ['licence', 'registration', 'insurance']) {
  defineScene(`documents-${name}`, {
    path: getConnectedPath,
    async prepare({ page }) {
      await getButton(page, name).click();
      await getButton(page, 'Authenticate').click();
      await page.getByRole('img', { name: 'page 1' }).waitFor();
    },
  });
}
