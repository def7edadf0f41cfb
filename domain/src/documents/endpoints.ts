import { z } from 'zod';
import { createPageSchema } from '../common/paging';
import { createTextSchema, idSchema } from '../common/schemas';
import { emptySchema, type EndpointMap, fileOutputSchema } from '../contract/endpoint';
import { documentPagesSchema, documentSchema, returnTargetSchema } from './schemas';

const authorizationResponseSchema = z.object({
  state: createTextSchema(100),
  code: createTextSchema(2000),
});
const documentPathSchema = z.object({ documentId: idSchema });

export const documentEndpoints = {
  getLockerConnection: {
    method: 'GET',
    path: '/documents/connection',
    summary: 'Get whether the server has a locker, and whether the caller has connected theirs.',
    input: emptySchema,
    output: z.object({ status: z.enum(['unavailable', 'disconnected', 'connected']) }),
  },
  startLockerConnection: {
    method: 'POST',
    path: '/documents/connection',
    summary: 'Get the locker’s consent page. The link lasts 15 minutes and replaces earlier ones.',
    input: z.object({ returnTo: returnTargetSchema.default('browser') }),
    output: z.object({ authorizationUrl: z.string() }),
  },
  handleLockerCallback: {
    method: 'GET',
    path: '/documents/callback',
    summary:
      'The OAuth redirect URI. It passes the locker’s answer to the app and changes nothing.',
    isPublic: true,
    input: authorizationResponseSchema.partial(),
    output: fileOutputSchema,
  },
  completeLockerConnection: {
    method: 'PUT',
    path: '/documents/connection',
    summary: 'Complete a connection that the caller started, with the locker’s answer.',
    input: authorizationResponseSchema,
    output: emptySchema,
  },
  disconnectLocker: {
    method: 'DELETE',
    path: '/documents/connection',
    summary: 'Revoke the caller’s locker connection and delete their document references.',
    input: emptySchema,
    output: emptySchema,
  },
  listDocuments: {
    method: 'GET',
    path: '/documents',
    summary: 'List the licences, registrations and insurance policies in the caller’s locker.',
    input: emptySchema,
    output: createPageSchema(documentSchema).extend({ fetchedAt: z.string() }),
  },
  getDocumentFile: {
    method: 'GET',
    path: '/documents/:documentId/file',
    summary: 'Get a document’s PDF or image from the locker.',
    input: documentPathSchema,
    output: fileOutputSchema,
  },
  getDocumentPages: {
    method: 'GET',
    path: '/documents/:documentId/pages',
    summary: 'Get the first 10 pages of a document as images.',
    input: documentPathSchema,
    output: documentPagesSchema,
  },
} satisfies EndpointMap;
