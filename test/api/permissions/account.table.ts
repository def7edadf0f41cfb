import { createTestPhoto } from '../../support/images';
import { generateTestPhone } from '../../support/testInstance';
import { definePermissionTable } from './permissionTable';

const file = await createTestPhoto();

export const accountTable = definePermissionTable({
  name: 'own account',
  createScenario: async (server) => ({ server, callers: { rider: await server.createTestUser() } }),
  rows: {
    checkHealth: { expected: { others: 200 } },
    getOpenApiDocument: { expected: { others: 200 } },
    requestSignInCode: {
      getInput: () => ({ phone: generateTestPhone() }),
      expected: { others: 200 },
    },
    verifySignInCode: {
      async getInput({ server }) {
        const { phone } = await server.api.requestSignInCode({ phone: generateTestPhone() });
        return { phone, code: server.getLatestSignInCode(phone) };
      },
      expected: { others: 200 },
    },
    signOut: { expected: { others: 200 } },
    getCurrentUser: { expected: { others: 200 } },
    updateProfile: { getInput: () => ({ name: 'Meera' }), expected: { others: 200 } },
    setProfilePhoto: { getInput: () => ({ file }), expected: { others: 200 } },
    deleteProfilePhoto: { expected: { others: 200 } },
    getPhoto: {
      async getInput({ callers }) {
        const { photoUrl } = await callers.rider.api.setProfilePhoto({ file });
        return { photoId: photoUrl.split('/').at(-1) };
      },
      expected: { others: 200 },
    },
    requestDeletion: { expected: { others: 200 } },
    listNotifications: { expected: { others: 200 } },
    markNotificationsRead: { expected: { others: 200 } },
  },
});
