import { z } from 'zod';
import { coordinateSchema, latitudeSchema, longitudeSchema } from '../common/geo';
import { createPageSchema } from '../common/paging';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas';
import { emptySchema, type EndpointMap, fileOutputSchema } from '../contract/endpoint';
import { emergencyContactInputSchema, emergencyContactSchema } from './contacts';
import { sosAlertSchema, sosAudienceSchema } from './schemas';

const contactPathSchema = z.object({ contactId: idSchema });
const alertPathSchema = z.object({ alertId: idSchema });

export const sosEndpoints = {
  listEmergencyContacts: {
    method: 'GET',
    path: '/me/emergency-contacts',
    summary: 'List the rider’s emergency contacts, oldest first.',
    input: emptySchema,
    output: createPageSchema(emergencyContactSchema),
  },
  addEmergencyContact: {
    method: 'POST',
    path: '/me/emergency-contacts',
    summary: 'Add an emergency contact. A rider has up to 5, each with a different number.',
    input: emergencyContactInputSchema,
    output: emergencyContactSchema,
  },
  updateEmergencyContact: {
    method: 'PATCH',
    path: '/me/emergency-contacts/:contactId',
    summary: 'Change the given fields of an emergency contact.',
    input: emergencyContactInputSchema.partial().extend(contactPathSchema.shape),
    output: emergencyContactSchema,
  },
  deleteEmergencyContact: {
    method: 'DELETE',
    path: '/me/emergency-contacts/:contactId',
    summary: 'Delete an emergency contact.',
    input: contactPathSchema,
    output: emptySchema,
  },
  getSosAudience: {
    method: 'GET',
    path: '/me/sos-audience',
    summary: 'Get who an SOS from the rider would go to now.',
    input: emptySchema,
    output: sosAudienceSchema,
  },
  sendSosAlert: {
    method: 'POST',
    path: '/sos',
    summary: 'Send an SOS, with or without a position. A retry with the same `id` returns it.',
    input: z
      .object({
        id: idSchema.optional(),
        lat: latitudeSchema.nullish(),
        lng: longitudeSchema.nullish(),
        fixAt: timestampSchema.nullish(),
      })
      .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
        path: ['lng'],
        error: 'Give both lat and lng, or neither',
      }),
    output: sosAlertSchema,
  },
  listSosAlerts: {
    method: 'GET',
    path: '/sos',
    summary: 'List the active alerts that the rider sent or received, newest first.',
    input: emptySchema,
    output: createPageSchema(sosAlertSchema),
  },
  getSosAlert: {
    method: 'GET',
    path: '/sos/:alertId',
    summary: 'Get an alert. Only its sender gets `recipients` and `group`.',
    input: alertPathSchema,
    output: sosAlertSchema,
  },
  updateSosLocation: {
    method: 'PUT',
    path: '/sos/:alertId/location',
    summary: 'Report the sender’s position. A fix older than the stored one is ignored.',
    input: alertPathSchema.extend({ ...coordinateSchema.shape, fixAt: timestampSchema.nullish() }),
    output: sosAlertSchema,
  },
  resolveSosAlert: {
    method: 'POST',
    path: '/sos/:alertId/resolve',
    summary: 'End an alert because its sender is safe.',
    input: alertPathSchema,
    output: sosAlertSchema,
  },
  cancelSosAlert: {
    method: 'POST',
    path: '/sos/:alertId/cancel',
    summary: 'End an alert as a false alarm.',
    input: alertPathSchema,
    output: sosAlertSchema,
  },
  confirmSosAlert: {
    method: 'POST',
    path: '/sos/:alertId/confirm',
    summary: 'Confirm that the rider’s app has the alert, so that they get no SMS.',
    input: alertPathSchema,
    output: emptySchema,
  },
  respondToSosAlert: {
    method: 'POST',
    path: '/sos/:alertId/respond',
    summary: 'Tell the sender and the group that the rider is on their way.',
    input: alertPathSchema,
    output: sosAlertSchema,
  },
  getSosPage: {
    method: 'GET',
    path: '/s',
    summary: 'Get the live page of an alert. The token `t` is the only credential.',
    isPublic: true,
    input: z.object({ t: createTextSchema(200).default('') }),
    output: fileOutputSchema,
  },
} satisfies EndpointMap;
