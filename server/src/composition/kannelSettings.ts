import { smsTemplates } from '@ghatline/domain/notifications/smsTemplates';
import { z } from 'zod';
import type { KannelSettings } from '../adapters/kannel/smsSender';
import { type Environment, parseEnvironment } from './environment';
import { createListSchema, httpUrlSchema } from './settings';

const templateIdsSchema = createListSchema(
  z.string().regex(/^\w+=\d+$/, 'must list pairs such as signInCode=1107160000000000001'),
).transform((pairs) =>
  Object.fromEntries(pairs.map((pair) => pair.split('=') as [key: string, id: string])),
);

const kannelSettingsSchema = z
  .object({
    kannelUrl: httpUrlSchema.transform((url) => url.replace(/\/cgi-bin\/sendsms$/, '')),
    kannelUsername: z.string(),
    kannelPassword: z.string(),
    smsSenderId: z.string().max(16),
    dltEntityId: z.string().regex(/^\d+$/, 'must have only digits').optional(),
    dltTemplateIds: templateIdsSchema.default({}),
  })
  .superRefine(({ dltEntityId, dltTemplateIds }, context) => {
    // A carrier drops a message without its ids silently, so a partial set is refused at start-up.
    if (!dltEntityId && Object.keys(dltTemplateIds).length > 0) {
      context.addIssue({ code: 'custom', path: ['dltEntityId'], message: 'is required' });
    }
    const missingKeys = Object.keys(smsTemplates).filter((key) => !dltTemplateIds[key]);
    if (dltEntityId && missingKeys.length > 0) {
      const message = `has no id for ${missingKeys.join(', ')}`;
      context.addIssue({ code: 'custom', path: ['dltTemplateIds'], message });
    }
  });

export function parseKannelSettings(environment: Environment): KannelSettings {
  return parseEnvironment(kannelSettingsSchema, environment);
}
