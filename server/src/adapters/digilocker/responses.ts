import type { DocumentType } from '@ghatline/domain/documents/schemas';
import { z } from 'zod';
import type { LockerDocument, LockerTokens } from '../../ports/LockerClient';

const DOCUMENT_TYPES = new Map<string, DocumentType>([
  ['DRVLC', 'licence'],
  ['RVCER', 'rc'],
  ['TWIPC', 'insurance'],
]);

export const contentTypeSchema = z.enum(['application/pdf', 'image/jpeg', 'image/png']);

export const tokenResponseSchema = z
  .object({
    access_token: z.string().min(1),
    refresh_token: z.string().nullish(),
    expires_in: z.coerce.number().positive().default(3600),
  })
  .transform((response): LockerTokens => ({
    accessToken: response.access_token,
    refreshToken: response.refresh_token || undefined,
    lifetimeSeconds: response.expires_in,
  }));

const issuedItemSchema = z.object({
  name: z.string(),
  uri: z.string(),
  doctype: z.string(),
  issuer: z.string().catch(''),
  /** A string or an array, of which the published examples differ in shape. */
  mime: z.json().transform((mime) => JSON.stringify(mime)),
});

/** Skips the locker's other documents, and those that exist only as XML. */
function toLockerDocuments(item: unknown): LockerDocument[] {
  const { data } = issuedItemSchema.safeParse(item);
  const type = data && DOCUMENT_TYPES.get(data.doctype);
  if (!type || !contentTypeSchema.options.some((option) => data.mime.includes(option))) return [];
  return [{ type, name: data.name, issuer: data.issuer, issuerUri: data.uri }];
}

export const issuedListSchema = z
  .object({ items: z.array(z.unknown()) })
  .transform(({ items }) => items.flatMap(toLockerDocuments));
