import { connectTestLocker } from '../../support/documents';
import { definePermissionTable } from './permissionTable';

async function startAuthorization({ callers }) {
  const { authorizationUrl } = await callers.owner.api.startLockerConnection({});
  return { state: new URL(authorizationUrl).searchParams.get('state'), code: 'test-code' };
}

const fileRow = {
  getInput: ({ documentId }) => ({ documentId }),
  expected: { owner: 200, disconnectedRider: 403, others: 404 },
};

export const documentTable = definePermissionTable({
  name: 'documents',
  async createScenario(server) {
    const callers = {
      owner: await server.createTestUser(),
      connectedRider: await server.createTestUser(),
      disconnectedRider: await server.createTestUser(),
    };
    await connectTestLocker(callers.connectedRider);
    return { callers, documentId: (await connectTestLocker(callers.owner)).at(-1).id };
  },
  rows: {
    getLockerConnection: { expected: { others: 200 } },
    listDocuments: { expected: { disconnectedRider: 403, others: 200 } },
    getDocumentFile: fileRow,
    getDocumentPages: fileRow,
    handleLockerCallback: { expected: { others: 200 } },
    startLockerConnection: { expected: { others: 200 } },
    completeLockerConnection: {
      getInput: startAuthorization,
      expected: { owner: 200, others: 403 },
    },
    disconnectLocker: { expected: { others: 200 } },
  },
});
